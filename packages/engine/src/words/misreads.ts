import type { Dictionary } from '../lexicon/dictionary';
import type { LexiconLanguage } from '../lexicon/format';
import { Gap, type FoldedText } from '../text/fold';
import type { Span } from '../types';
import { lengthOf, type Hit } from './hits';
import { isPlausible, type LanguageMap } from './language-support';
import { misspellingsAt, stemIndexOf, type Misspelling, type StemIndex } from './misspellings';
import type { ScannedText } from './scan';
import { createTerm, type Term } from './token';

const LONGEST_SCRAP = 8;

function isPunctuation(code: number): boolean {
  return code < 0x30 || code === 0x3a;
}

function joinsAt({ gaps, codes }: FoldedText, at: number): boolean {
  const gap = gaps[at];
  return !gap || (gap === Gap.Soft && !isPunctuation(codes[at] as number) && !isPunctuation(codes[at - 1] as number));
}

/** "b1é" and "wei-⏎zem" are each one word to the eye. */
function acrossSoftGaps(text: FoldedText, word: Span): Span {
  let { start, end } = word;
  while (start > 0 && word.start - start < LONGEST_SCRAP && joinsAt(text, start)) start--;
  while (end < text.letters.length && end - word.end < LONGEST_SCRAP && joinsAt(text, end)) end++;
  return { start, end };
}

/** It has the word edges that its stem needs, and no known word explains it better. */
function fitsWord({ gaps }: FoldedText, { start, end, stem, isKnownConfusion }: Misspelling, known: Hit[]): boolean {
  if (gaps[start] === Gap.None && !stem.openStart) return false;
  // "Herste|llung" is no damaged "Gerste": after a short stem comes an ending or a known word.
  const hasEnding = stem.letters.length >= 5 && (gaps[end + 1] !== Gap.None || gaps[end + 2] !== Gap.None);
  const isFollowed = known.some((hit) => hit.start === end || (hit.start === end + 1 && lengthOf(hit) > 3));
  const mayRunOn = stem.openEnd && (stem.letters.length >= (isKnownConfusion ? 5 : 7) || hasEnding || isFollowed);
  if (gaps[end] === Gap.None && !mayRunOn) return false;
  return !known.some((hit) => hit.start <= start && hit.end >= end - 1 && lengthOf(hit) >= Math.min(5, end - start));
}

interface SpokenLanguage {
  language: number;
  stems: StemIndex;
}

function firstThatFits(text: FoldedText, candidates: Misspelling[], known: Hit[]): Misspelling | undefined {
  return candidates.find((candidate) => fitsWord(text, candidate, known));
}

/** A misread grain starts its word, or follows a known part of it: "Hartwelzen". */
function misreadIn(
  text: FoldedText,
  word: Span,
  known: Hit[],
  spoken: SpokenLanguage[],
  languages: LanguageMap,
): Term | null {
  for (let start = word.start; start <= word.end - 3; start++) {
    if (!text.gaps[start] && (known.length === 0 || !endsAt(known, start))) continue;
    for (let index = 0; index < spoken.length; index++) {
      const { language, stems } = spoken[index] as SpokenLanguage;
      const candidates = misspellingsAt(stems, text, start, word);
      const found = candidates.length > 0 && firstThatFits(text, candidates, known);
      if (found && isPlausible(languages.near(word), language)) {
        return createTerm(found, found.stem.concept, language, 'misread');
      }
    }
  }
  return null;
}

function endsAt(hits: Hit[], position: number): boolean {
  for (let index = 0; index < hits.length; index++) if ((hits[index] as Hit).end === position) return true;
  return false;
}

/** Looks for damaged grain words among the words that the lexicon cannot explain. */
export function findMisreads(
  dictionary: Dictionary,
  text: FoldedText,
  scanned: ScannedText,
  languages: LanguageMap,
): Term[] {
  const { hits, strangeWords } = scanned;
  if (strangeWords.length === 0) return [];
  const spoken = languages.inUse.map((language) => ({
    language,
    stems: stemIndexOf(dictionary.languages[language] as LexiconLanguage),
  }));
  const misreads: Term[] = [];
  let nextHit = 0;
  let searchedTo = 0;
  for (const strange of strangeWords) {
    if (strange.end <= searchedTo) continue;
    const word = acrossSoftGaps(text, strange);
    word.start = Math.max(word.start, searchedTo);
    searchedTo = word.end;
    const known: Hit[] = [];
    for (let hit = hits[nextHit]; hit && hit.start < word.end; hit = hits[++nextHit]) {
      if (hit.start >= word.start && hit.split < Gap.Space) known.push(hit);
    }
    const misread = misreadIn(text, word, known, spoken, languages);
    if (misread) misreads.push(misread);
  }
  return misreads;
}
