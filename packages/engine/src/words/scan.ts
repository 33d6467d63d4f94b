import type { Dictionary } from '../lexicon/dictionary';
import { isUnspaced } from '../text/characters';
import { Gap, type FoldedText } from '../text/fold';
import type { Span } from '../types';
import { findWordParts } from './compounds';
import { collectHits, type Hit } from './hits';

export interface ScannedText {
  /** By start, and the longest first. */
  hits: Hit[];
  /** Words that the lexicon does not wholly explain, so they may be damaged. */
  strangeWords: Span[];
}

const LAST_ASCII_NON_LETTER = 0x3f;
/** No word is longer. Past this, only the patterns that may start anywhere are looked for. */
const LONGEST_COMPOUND = 60;

function byStartThenLongest(a: Hit, b: Hit): number {
  return a.start - b.start || b.end - a.end;
}

/** Finds every pattern of every language, overlaps included. */
export function scan(dictionary: Dictionary, text: FoldedText): ScannedText {
  const { codes, gaps } = text;
  const hits: Hit[] = [];
  const strangeWords: Span[] = [];
  let explainedTo = 0;

  for (let start = 0, end = 1; start < text.letters.length; start = end++) {
    while (gaps[end] === Gap.None) end++;
    const first = codes[start] as number;
    const found: Hit[] = [];
    collectHits(dictionary.words, text, start, found);
    for (const hit of found) {
      if (hit.end > explainedTo && gaps[hit.end] !== Gap.None && hit.split < Gap.Space) explainedTo = hit.end;
    }
    if (first > LAST_ASCII_NON_LETTER) {
      for (let at = start + 1; at < end; at++) collectHits(dictionary.fragments, text, at, found);
    }

    if (explainedTo < end && first > LAST_ASCII_NON_LETTER && !isUnspaced(first)) {
      const word = { start, end };
      const parts = end - start <= LONGEST_COMPOUND ? findWordParts(dictionary.words, text, word, found) : null;
      if (parts) found.push(...parts.hits);
      if (!parts?.isWhole) strangeWords.push(word);
    }
    if (found.length > 1) found.sort(byStartThenLongest);
    for (const hit of found) hits.push(hit);
  }
  return { hits, strangeWords };
}
