import { CONCEPT_KINDS, type Concept } from '../concepts';
import type { LexiconLanguage } from '../lexicon/format';
import { LOST_LETTER } from '../text/characters';
import type { FoldedText } from '../text/fold';
import type { Span } from '../types';
import { isGrain } from './token';

/** Shorter grain words have too many one-edit neighbours among foods: malt and salt, farro and ferro. */
const SHORTEST_FOR_ANY_EDIT = 6;

/** What text recognition mistakes each letter for. */
const CONFUSIONS: Record<string, string[]> = {
  a: ['4'],
  b: ['6', '8', 'h'],
  e: ['c', '3', '6'],
  g: ['q', '9'],
  h: ['n', 'li'],
  i: ['l', '1'],
  l: ['i', '1', 't'],
  m: ['rn', 'nn'],
  o: ['0'],
  r: ['f'],
  s: ['5'],
  t: ['l', 'f', '1', '7'],
  v: ['y'],
  w: ['vv', 'v'],
  y: ['v'],
};

export interface GrainStem {
  letters: string;
  concept: Concept;
  openStart: boolean;
  openEnd: boolean;
}

export interface Misspelling extends Span {
  /** A mistake that text recognition is known for, and not just any edit. */
  isKnownConfusion: boolean;
  stem: GrainStem;
}

/** A stem is looked up by a pair of its letters. An edit spares either the first pair or the one at this offset. */
const SECOND_PAIR = 3;

interface Probe {
  stem: GrainStem;
  /** The stem's letters, which match at any one edit, or a spelling with a known confusion, which matches exactly. */
  codes: number[];
  isConfusion: boolean;
}

/** By `pairKey`. */
type ProbeTable = (Probe[] | undefined)[];

export interface StemIndex {
  byFirstPair: ProbeTable;
  bySecondPair: ProbeTable;
}

const PAIR_KEYS = 1024;
const indexes = new WeakMap<LexiconLanguage, StemIndex>();

/** Five bits tell a script's letters apart well enough, since each probe is then checked. */
function pairKey(codes: ArrayLike<number>, at: number): number {
  return (((codes[at] as number) & 31) << 5) | ((codes[at + 1] as number) & 31);
}

function file(table: ProbeTable, pairAt: number, stem: GrainStem, spelling: string): void {
  const codes = spelling.split('').map((letter) => letter.charCodeAt(0));
  (table[pairKey(codes, pairAt)] ??= []).push({ stem, codes, isConfusion: spelling !== stem.letters });
}

/** These also match at one edit, but only as a whole word that keeps its first and last letters: "wheet", "trgo". */
function isFiveLetterGrain({ letters, concept }: GrainStem): boolean {
  return letters.length === SHORTEST_FOR_ANY_EDIT - 1 && isGrain(CONCEPT_KINDS[concept]);
}

function addStem({ byFirstPair, bySecondPair }: StemIndex, stem: GrainStem): void {
  const { letters } = stem;
  const takesAnyEdit = letters.length >= SHORTEST_FOR_ANY_EDIT;
  for (let at = 0; at < letters.length; at++) {
    const mistakes = CONFUSIONS[letters.charAt(at)] ?? [];
    for (const mistake of takesAnyEdit ? mistakes : mistakes.concat(LOST_LETTER, LOST_LETTER + LOST_LETTER)) {
      if (takesAnyEdit && mistake.length === 1) continue;
      file(byFirstPair, 0, stem, letters.slice(0, at) + mistake + letters.slice(at + 1));
    }
  }
  if (!takesAnyEdit && !isFiveLetterGrain(stem)) return;
  file(byFirstPair, 0, stem, letters);
  file(bySecondPair, SECOND_PAIR, stem, letters);
}

export function stemIndexOf(language: LexiconLanguage): StemIndex {
  let index = indexes.get(language);
  if (index) return index;
  index = { byFirstPair: new Array(PAIR_KEYS), bySecondPair: new Array(PAIR_KEYS) };
  for (const [pattern, concept] of language.grainStems) {
    const letters = pattern.replace(/\*/g, '');
    addStem(index, { letters, concept, openStart: pattern.startsWith('*'), openEnd: pattern.endsWith('*') });
  }
  indexes.set(language, index);
  return index;
}

/** How many of a spelling's letters, from an offset on, stand at a place in the text. */
function agreeing(spelling: number[], offset: number, codes: Uint16Array, at: number): number {
  let count = 0;
  while (offset + count < spelling.length && spelling[offset + count] === codes[at + count]) count++;
  return count;
}

/** One letter changed, added or lost, or two neighbours swapped. The first `head` letters are known to agree. */
function isOneEditAway(spelling: number[], head: number, codes: Uint16Array, start: number, end: number): boolean {
  const added = end - start - spelling.length;
  if (head >= Math.min(spelling.length, end - start)) return added !== 0;
  const at = start + head;
  const isSwap =
    added === 0 && head + 1 < spelling.length && codes[at] === spelling[head + 1] && codes[at + 1] === spelling[head];
  const tail = head + (isSwap ? 2 : added > 0 ? 0 : 1);
  return tail + agreeing(spelling, tail, codes, start + tail + added) === spelling.length;
}

function tryProbes(probes: Probe[], codes: Uint16Array, start: number, word: Span, found: Misspelling[]): void {
  const room = word.end - start;
  for (let index = 0; index < probes.length; index++) {
    const { stem, codes: spelling, isConfusion } = probes[index] as Probe;
    const { length } = spelling;
    if (length > room + 1) continue;
    const head = agreeing(spelling, 0, codes, start);
    if (isConfusion) {
      if (head === length && length <= room) found.push({ start, end: start + length, stem, isKnownConfusion: true });
      continue;
    }
    // Whatever the edit, the letter two past it stands at most one place from its own.
    const later = spelling[head + 2];
    const at = start + head + 2;
    if (later !== undefined && later !== codes[at - 1] && later !== codes[at] && later !== codes[at + 1]) continue;

    for (let end = Math.min(word.end, start + length + 1); end >= start + length - 1; end--) {
      if (!isOneEditAway(spelling, head, codes, start, end)) continue;
      const keepsItsEnds = head > 0 && codes[end - 1] === spelling[length - 1];
      const isWholeWord = start === word.start && end === word.end;
      // "saláta" is no damaged "maláta": only a grain's own name is known without its first letter.
      const keepsItsStart = head > 0 || CONCEPT_KINDS[stem.concept] === 'grain';
      if (length >= SHORTEST_FOR_ANY_EDIT ? keepsItsStart : keepsItsEnds && isWholeWord)
        found.push({ start, end, stem, isKnownConfusion: false });
    }
  }
}

/** The misspelt grain words of one language that start at one place in a word. */
export function misspellingsAt(
  { byFirstPair, bySecondPair }: StemIndex,
  { codes }: FoldedText,
  start: number,
  word: Span,
): Misspelling[] {
  const found: Misspelling[] = [];
  let probes = byFirstPair[pairKey(codes, start)];
  if (probes) tryProbes(probes, codes, start, word, found);
  for (let at = start + SECOND_PAIR - 1; at <= start + SECOND_PAIR + 1 && at + 2 <= word.end; at++) {
    probes = bySecondPair[pairKey(codes, at)];
    if (probes) tryProbes(probes, codes, start, word, found);
  }
  return found;
}
