import type { Dictionary } from '../lexicon/dictionary';
import type { TrieNode } from '../lexicon/trie';
import { isUnspaced } from '../text/characters';
import { Gap, type FoldedText } from '../text/fold';
import type { Span } from '../types';
import { collectWordParts } from './compounds';
import { collectHits, positionBit, type Hit } from './hits';

export interface ScannedText {
  /** By start, and the longest first. */
  hits: Hit[];
  /** Words that the lexicon does not wholly explain, so they may be damaged. */
  strangeWords: Span[];
}

const LAST_ASCII_NON_LETTER = 0x3f;
/** No word is longer. Past this, only the patterns that may start anywhere are looked for. */
const LONGEST_COMPOUND = 60;

/** The lexicon notes a fragment that runs out of a word from this many letters on. */
export const SHORTEST_FRAGMENT_START = 3;

/** Puts the hits from an index on in order. They are few and nearly in order, which suits insertion. */
function sortFrom(hits: Hit[], first: number): void {
  for (let index = first + 1; index < hits.length; index++) {
    const hit = hits[index] as Hit;
    let place = index;
    for (; place > first; place--) {
      const before = hits[place - 1] as Hit;
      if (before.start < hit.start || (before.start === hit.start && before.end >= hit.end)) break;
      hits[place] = before;
    }
    hits[place] = hit;
  }
}

/** `known` is the longest pattern that the word starts with, and says where in it a fragment can start. */
function collectFragments(
  fragments: TrieNode,
  text: FoldedText,
  word: Span,
  known: TrieNode | null,
  hits: Hit[],
): void {
  const { start, end } = word;
  const knownTo = start + (known?.depth ?? 0);
  // The last letters of a whole known word are not the start of a word that a space has split.
  const isWhole = knownTo >= end && (text.gaps[end] as Gap) > Gap.Hyphen;
  const unmarkedFrom = isWhole ? end : Math.max(start + 1, knownTo - SHORTEST_FRAGMENT_START + 1);
  const marks = known?.fragmentStarts ?? 0;
  for (let at = marks ? start + 1 : unmarkedFrom; at < end; at++) {
    if (at >= unmarkedFrom || marks & positionBit(at - start)) collectHits(fragments, text, at, hits);
  }
}

/** Finds every pattern of every language, overlaps included. */
export function scan({ words, fragments }: Dictionary, text: FoldedText): ScannedText {
  const { codes, gaps } = text;
  const hits: Hit[] = [];
  const strangeWords: Span[] = [];
  let explainedTo = 0;

  for (let start = 0, end = 1, size = text.letters.length; start < size; start = end++) {
    while (!gaps[end]) end++;
    const firstHit = hits.length;
    const known = collectHits(words, text, start, hits);
    for (let index = firstHit; index < hits.length; index++) {
      const hit = hits[index] as Hit;
      if (hit.end > explainedTo && gaps[hit.end] && hit.split < Gap.Space) explainedTo = hit.end;
    }

    const first = codes[start] as number;
    if (first > LAST_ASCII_NON_LETTER) {
      const word = { start, end };
      collectFragments(fragments, text, word, known, hits);
      if (explainedTo < end && !isUnspaced(first)) {
        const isWhole = end - start <= LONGEST_COMPOUND && collectWordParts(words, text, word, hits);
        if (!isWhole) strangeWords.push(word);
      }
    }
    if (hits.length > firstHit + 1) sortFrom(hits, firstHit);
  }
  return { hits, strangeWords };
}
