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
  /** A spelling with a known confusion, to be matched exactly. Null stands for any one edit. */
  confused: string | null;
}

interface StemIndex {
  byFirstPair: Map<number, Probe[]>;
  bySecondPair: Map<number, Probe[]>;
}

const indexes = new WeakMap<LexiconLanguage, StemIndex>();

function pairAt(letters: string, at: number): number {
  return (letters.charCodeAt(at) << 14) ^ letters.charCodeAt(at + 1);
}

function file(probes: Map<number, Probe[]>, pair: number, probe: Probe): void {
  const list = probes.get(pair);
  if (list) list.push(probe);
  else probes.set(pair, [probe]);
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
      const confused = letters.slice(0, at) + mistake + letters.slice(at + 1);
      file(byFirstPair, pairAt(confused, 0), { stem, confused });
    }
  }
  if (!takesAnyEdit && !isFiveLetterGrain(stem)) return;
  file(byFirstPair, pairAt(letters, 0), { stem, confused: null });
  file(bySecondPair, pairAt(letters, SECOND_PAIR), { stem, confused: null });
}

function indexOf(language: LexiconLanguage): StemIndex {
  let index = indexes.get(language);
  if (index) return index;
  index = { byFirstPair: new Map(), bySecondPair: new Map() };
  for (const [pattern, concept] of language.grainStems) {
    const letters = pattern.replace(/\*/g, '');
    addStem(index, { letters, concept, openStart: pattern.startsWith('*'), openEnd: pattern.endsWith('*') });
  }
  indexes.set(language, index);
  return index;
}

/** One letter changed, added or lost, or two neighbours swapped. */
function isOneEditApart(a: string, b: string): boolean {
  let head = 0;
  while (head < a.length && a[head] === b[head]) head++;
  if (a.length > b.length) return a.slice(head + 1) === b.slice(head);
  if (a.length < b.length) return a.slice(head) === b.slice(head + 1);
  const isSwap = a[head] === b[head + 1] && a[head + 1] === b[head];
  const tail = head + (isSwap ? 2 : 1);
  return head < a.length && a.slice(tail) === b.slice(tail);
}

function tryProbes(
  probes: Probe[] | undefined,
  letters: string,
  start: number,
  word: Span,
  found: Misspelling[],
): void {
  if (!probes) return;
  for (let index = 0; index < probes.length; index++) {
    const { stem, confused } = probes[index] as Probe;
    if (confused !== null) {
      const end = start + confused.length;
      if (end <= word.end && letters.startsWith(confused, start))
        found.push({ start, end, stem, isKnownConfusion: true });
      continue;
    }
    const length = stem.letters.length;
    for (let end = Math.min(word.end, start + length + 1); end >= start + length - 1; end--) {
      if (!isOneEditApart(letters.slice(start, end), stem.letters)) continue;
      const keepsItsEnds = letters[start] === stem.letters[0] && letters[end - 1] === stem.letters[length - 1];
      const isWholeWord = start === word.start && end === word.end;
      // "saláta" is no damaged "maláta": only a grain's own name is known without its first letter.
      const keepsItsStart = letters[start] === stem.letters[0] || CONCEPT_KINDS[stem.concept] === 'grain';
      if (length >= SHORTEST_FOR_ANY_EDIT ? keepsItsStart : keepsItsEnds && isWholeWord)
        found.push({ start, end, stem, isKnownConfusion: false });
    }
  }
}

/** The misspelt grain words of one language that start at one place in a word. */
export function misspellingsAt(
  language: LexiconLanguage,
  { letters }: FoldedText,
  start: number,
  word: Span,
): Misspelling[] {
  const { byFirstPair, bySecondPair } = indexOf(language);
  const found: Misspelling[] = [];
  tryProbes(byFirstPair.get(pairAt(letters, start)), letters, start, word, found);
  for (let at = start + SECOND_PAIR - 1; at <= start + SECOND_PAIR + 1 && at + 2 <= word.end; at++) {
    tryProbes(bySecondPair.get(pairAt(letters, at)), letters, start, word, found);
  }
  return found;
}
