import { CONCEPT_KINDS, type Concept } from '../concepts';

/** Where a language names the source of a flour or starch: "rice flour", "farine de riz", or both. */
export const SOURCE_SIDES = ['before', 'after', 'either'] as const;
export type SourceSide = (typeof SOURCE_SIDES)[number];

/** The language of words that belong to all: E numbers and botanical names. */
export const SHARED_LANGUAGE = 'mul';

export interface LexiconLanguage {
  code: string;
  sourceSide: SourceSide;
  /** Folded grain words to look for in damaged text, with `*` on an open edge. */
  grainStems: [stem: string, concept: Concept][];
}

/** The compiled dictionary. Its tables are sorted lines that are searched in place, so loading costs nothing. */
export interface Lexicon {
  version: string;
  languages: LexiconLanguage[];
  /** Every pattern, to be looked for where a word starts. */
  words: string;
  /** Patterns that may start inside a word. */
  fragments: string;
}

/** One language's reading of a pattern. */
export interface Sense {
  /** An index into `Lexicon.languages`. */
  language: number;
  role: number;
  concept: Concept | null;
  /** The word may run on after the pattern. */
  openEnd: boolean;
}

export interface Entry {
  senses: Sense[];
  /** Bit n is set where the pattern has a space before its nth letter. */
  spaces: number;
  /** Bit n is set where a fragment may start at its nth letter. The scan need not look at the others. */
  fragmentStarts: number;
}

export const KEY_END = '\t';
export const LINE_END = '\n';
const RADIX = 36;
const CONCEPTS = Object.keys(CONCEPT_KINDS) as Concept[];
/** A sense's meaning is a role's bit number, or this plus a concept's index. */
const FIRST_CONCEPT = 32;
const PRINTABLE = 0x30;

function packSense({ language, role, concept, openEnd }: Sense): string {
  const meaning = concept ? FIRST_CONCEPT + CONCEPTS.indexOf(concept) : Math.log2(role);
  return String.fromCharCode(PRINTABLE + language * 2 + Number(openEnd), PRINTABLE + meaning);
}

export function packTable(entries: Map<string, Entry>): string {
  return [...entries]
    .map(([key, { senses, spaces, fragmentStarts }]) => {
      const packed = [...new Set(senses.map(packSense))].join('');
      const fields = `${packed} ${spaces.toString(RADIX)} ${fragmentStarts.toString(RADIX)}`.replace(/( 0)+$/, '');
      return `${key}${KEY_END}${fields}${LINE_END}`;
    })
    .sort()
    .join('');
}

/** Reads what follows the key on a table's line. */
export function unpackEntry(line: string): Entry {
  const [packed = '', spaces = '0', fragmentStarts = '0'] = line.split(' ');
  const senses: Sense[] = [];
  for (let at = 0; at < packed.length; at += 2) {
    const languageAndEdge = packed.charCodeAt(at) - PRINTABLE;
    const meaning = packed.charCodeAt(at + 1) - PRINTABLE;
    const concept = CONCEPTS[meaning - FIRST_CONCEPT] ?? null;
    senses.push({
      language: languageAndEdge >> 1,
      role: concept ? 1 : 1 << meaning,
      concept,
      openEnd: (languageAndEdge & 1) === 1,
    });
  }
  return { senses, spaces: parseInt(spaces, RADIX), fragmentStarts: parseInt(fragmentStarts, RADIX) };
}
