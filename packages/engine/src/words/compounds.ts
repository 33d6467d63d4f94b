import { CONCEPT_KINDS } from '../concepts';
import { narrow, withoutRoles, type Meaning } from '../lexicon/meaning';
import { CUE, EDIBLE, Role } from '../lexicon/roles';
import type { TrieNode } from '../lexicon/trie';
import type { FoldedText } from '../text/fold';
import type { Span } from '../types';
import { collectHits, lengthOf, type Hit } from './hits';

const SHORTEST_PART = 3;
/** A known word this long is recognised at either end of an unknown one, and a letter longer anywhere in it. */
const SHORTEST_STEM = 4;

export interface WordParts {
  hits: Hit[];
  /** Known words of one language make up all of it. */
  isWhole: boolean;
}

/** For each position, the languages whose words lead to it without a gap from one end of the word. */
function reachable(pieces: Hit[], origin: number, from: 'start' | 'end'): Map<number, number[]> {
  const to = from === 'start' ? 'end' : 'start';
  const reached = new Map<number, number[]>();
  for (const piece of pieces) {
    const before = reached.get(piece[from]);
    if (piece[from] !== origin && !before) continue;
    const languages = piece.meaning.languages.filter((language) => before?.includes(language) ?? true);
    if (languages.length > 0) reached.set(piece[to], languages.concat(reached.get(piece[to]) ?? []));
  }
  return reached;
}

/** Words such as "pan" and "beer" turn up inside too many others to count as parts. */
function asPart(meaning: Meaning, isJoined: (language: number) => boolean): Meaning | null {
  return narrow(
    meaning,
    ({ language, concept }) => isJoined(language) && (concept === null || CONCEPT_KINDS[concept] !== 'food'),
  );
}

/**
 * Takes apart a word that the lexicon lacks: an inflection, a compound ("Sonnenblumenkerne") or words that lost their
 * spaces ("farinedeble"). A term or a cue counts only where known words of its language fill the rest.
 */
export function findWordParts(words: TrieNode, text: FoldedText, word: Span, found: Hit[]): WordParts {
  const candidates: Hit[] = [];
  for (let at = word.start; at < word.end; at++) collectHits(words, text, at, candidates, candidates);
  const pieces = candidates
    .concat(found)
    .filter((piece) => piece.end <= word.end && (lengthOf(piece) >= SHORTEST_PART || piece.meaning.roles & Role.Linker))
    .sort((a, b) => a.start - b.start);
  const fromStart = reachable(pieces, word.start, 'start');
  const isWhole = fromStart.has(word.end);
  const fromEnd = isWhole ? reachable(pieces.slice().reverse(), word.end, 'end') : null;

  const hits: Hit[] = [];
  for (const piece of pieces) {
    if (found.includes(piece)) continue;
    const { start, end } = piece;
    const isJoined = (language: number): boolean =>
      (start === word.start || (fromStart.get(start)?.includes(language) ?? false)) &&
      (end === word.end || (fromEnd?.get(end)?.includes(language) ?? false));
    let meaning = isWhole ? asPart(piece.meaning, isJoined) : null;
    const shortest = start === word.start || end === word.end ? SHORTEST_STEM : SHORTEST_STEM + 1;
    if (!meaning && lengthOf(piece) >= shortest && (start === word.start || piece.meaning.roles & EDIBLE)) {
      meaning = withoutRoles(piece.meaning, Role.Term | Role.Lookalike | CUE | Role.Joiner | Role.Linker);
    }
    if (meaning) hits.push({ ...piece, meaning });
  }
  return { hits, isWhole };
}
