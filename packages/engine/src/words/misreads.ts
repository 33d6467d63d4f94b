import { CONCEPT_KINDS, type Concept } from '../concepts';
import type { Dictionary } from '../lexicon/dictionary';
import type { LexiconLanguage } from '../lexicon/format';
import { LOST_LETTER } from '../text/characters';
import { Gap, type FoldedText } from '../text/fold';
import type { Span } from '../types';
import { lengthOf, type Hit } from './hits';
import { createTerm, isGrain, type Term } from './token';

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

interface GrainStem {
  letters: string;
  concept: Concept;
  openStart: boolean;
  openEnd: boolean;
}

interface Probes {
  /** Whole stems with one letter mistaken. */
  confused: [spelling: string, stem: GrainStem][];
  /** One edit leaves one half of a stem intact. */
  halves: [half: string, offset: number, stem: GrainStem][];
}

/** These also match at one edit, but only as a whole word that keeps its first and last letters: "wheet", "trgo". */
function isFiveLetterGrain({ letters, concept }: GrainStem): boolean {
  return letters.length === SHORTEST_FOR_ANY_EDIT - 1 && isGrain(CONCEPT_KINDS[concept]);
}

const probesByLanguage = new WeakMap<LexiconLanguage, Probes>();

function probesFor(language: LexiconLanguage): Probes {
  let probes = probesByLanguage.get(language);
  if (probes) return probes;
  probes = { confused: [], halves: [] };
  for (const [pattern, concept] of language.grainStems) {
    const letters = pattern.replace(/\*/g, '');
    const stem = { letters, concept, openStart: pattern.startsWith('*'), openEnd: pattern.endsWith('*') };
    const anyEdit = letters.length >= SHORTEST_FOR_ANY_EDIT;
    for (let at = 0; at < letters.length; at++) {
      const mistakes = [...(CONFUSIONS[letters.charAt(at)] ?? []), LOST_LETTER, LOST_LETTER + LOST_LETTER];
      for (const mistake of mistakes) {
        if (anyEdit && mistake.length === 1) continue;
        probes.confused.push([letters.slice(0, at) + mistake + letters.slice(at + 1), stem]);
      }
    }
    const middle = letters.length >> 1;
    if (anyEdit || isFiveLetterGrain(stem))
      probes.halves.push([letters.slice(0, middle), 0, stem], [letters.slice(middle), middle, stem]);
  }
  probesByLanguage.set(language, probes);
  return probes;
}

/** One letter changed, added or lost, or two neighbours swapped. */
function isOneEditApart(a: string, b: string): boolean {
  let head = 0;
  while (head < a.length && a[head] === b[head]) head++;
  const [restA, restB] = [a.slice(head), b.slice(head)];
  if (a.length !== b.length) return restA.slice(1) === restB || restB.slice(1) === restA;
  const isSwap = restA[0] === restB[1] && restA[1] === restB[0] && restA.slice(2) === restB.slice(2);
  return head < a.length && (restA.slice(1) === restB.slice(1) || isSwap);
}

/** "b1é" and "wei-⏎zem" are each one word to the eye. */
function acrossSoftGaps({ gaps, letters }: FoldedText, word: Span): Span {
  const joins = (at: number): boolean =>
    gaps[at] === Gap.None || (gaps[at] === Gap.Soft && !/[,.:()&-]/.test(letters.slice(at - 1, at + 1)));
  let { start, end } = word;
  while (start > 0 && word.start - start < 8 && joins(start)) start--;
  while (end < letters.length && end - word.end < 8 && joins(end)) end++;
  return { start, end };
}

function findIn(
  text: FoldedText,
  word: Span,
  probes: Probes,
  fits: (span: Span, stem: GrainStem) => boolean,
): [Span, GrainStem] | null {
  const letters = text.letters.slice(word.start, word.end);
  for (const [spelling, stem] of probes.confused) {
    const at = letters.indexOf(spelling);
    if (at < 0) continue;
    const span = { start: word.start + at, end: word.start + at + spelling.length };
    if (fits(span, stem)) return [span, stem];
  }
  for (const [half, offset, stem] of probes.halves) {
    const at = letters.indexOf(half);
    if (at < 0) continue;
    for (const change of [0, 1, -1]) {
      const start = offset === 0 ? at : at - offset - change;
      const end = start + stem.letters.length + change;
      if (start < 0 || end > letters.length || !isOneEditApart(letters.slice(start, end), stem.letters)) continue;
      const keepsItsEnds = letters[0] === stem.letters[0] && letters.endsWith(stem.letters.slice(-1));
      if (isFiveLetterGrain(stem) && !(end - start === letters.length && keepsItsEnds)) continue;
      const span = { start: word.start + start, end: word.start + end };
      if (fits(span, stem)) return [span, stem];
    }
  }
  return null;
}

/** Looks for damaged grain words among the words that the lexicon cannot explain. */
export function findMisreads(
  dictionary: Dictionary,
  text: FoldedText,
  strangeWords: Span[],
  hits: Hit[],
  languagesAround: (word: Span) => number[],
): Term[] {
  const misreads: Term[] = [];
  let firstHit = 0;
  for (const strange of strangeWords) {
    const word = acrossSoftGaps(text, strange);
    if (lengthOf(word) < 3 || word.start < (misreads[misreads.length - 1]?.end ?? 0)) continue;
    while (firstHit < hits.length && (hits[firstHit] as Hit).start < word.start) firstHit++;
    const inside: Hit[] = [];
    for (let at = firstHit; at < hits.length && (hits[at] as Hit).start < word.end; at++) inside.push(hits[at] as Hit);

    const fits = (span: Span, stem: GrainStem): boolean => {
      const isShort = stem.letters.length < 5;
      const startsWell =
        text.gaps[span.start] !== Gap.None || (stem.openStart && inside.some((hit) => hit.end === span.start));
      const endsWell =
        text.gaps[span.end] !== Gap.None ||
        (stem.openEnd && (!isShort || inside.some((hit) => hit.start === span.end)));
      return (
        startsWell &&
        endsWell &&
        !inside.some((hit) => hit.start <= span.start && hit.end >= span.end - 1 && lengthOf(hit) >= lengthOf(span))
      );
    };
    for (const language of languagesAround(word)) {
      const found = findIn(text, word, probesFor(dictionary.languages[language] as LexiconLanguage), fits);
      if (!found) continue;
      misreads.push(createTerm(found[0], found[1].concept, language, 'misread'));
      break;
    }
  }
  return misreads;
}
