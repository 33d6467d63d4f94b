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
const NOT_BY_ITSELF = Role.Term | Role.Lookalike | CUE | Role.Joiner | Role.Linker;

/** For each offset in a word, the languages whose words lead to it without a gap from one of its ends. */
type Reach = (readonly number[] | undefined)[];

function reachable(pieces: Hit[], word: Span, isForwards: boolean): Reach {
  const reach: Reach = [];
  const origin = isForwards ? word.start : word.end;
  for (let index = 0; index < pieces.length; index++) {
    const { start, end, meaning } = pieces[isForwards ? index : pieces.length - 1 - index] as Hit;
    const from = isForwards ? start : end;
    const languages = from === origin ? meaning.languages : shared(meaning.languages, reach[from - word.start]);
    const to = (isForwards ? end : start) - word.start;
    if (languages) reach[to] = reach[to]?.concat(languages) ?? languages;
  }
  return reach;
}

function shared(languages: readonly number[], others: readonly number[] | undefined): number[] | null {
  const both = others ? languages.filter((language) => others.includes(language)) : null;
  return both?.length ? both : null;
}

/** What a piece means where known words of its language fill the rest of the word. */
function asPart({ start, end, meaning }: Hit, word: Span, fromStart: Reach, fromEnd: Reach): Meaning | null {
  const before = start === word.start ? meaning.languages : fromStart[start - word.start];
  const after = end === word.end ? meaning.languages : fromEnd[end - word.start];
  if (!before || !after) return null;
  // Words such as "pan" and "beer" turn up inside too many others to count as parts.
  return narrow(
    meaning,
    ({ language, concept }) =>
      before.includes(language) && after.includes(language) && (concept === null || CONCEPT_KINDS[concept] !== 'food'),
  );
}

/** What a piece means amid letters that nothing explains. */
function asStem({ start, end, meaning }: Hit, word: Span): Meaning | null {
  const shortest = start === word.start || end === word.end ? SHORTEST_STEM : SHORTEST_STEM + 1;
  const counts = end - start >= shortest && (start === word.start || meaning.roles & EDIBLE);
  return counts ? withoutRoles(meaning, NOT_BY_ITSELF) : null;
}

/** A claim never starts inside a word, where a prefix may negate it: "nie|odpowiednie dla osób z celiakią". */
function isAlarm({ meaning }: Hit): boolean {
  return meaning.senses.some(({ concept }) => concept !== null && CONCEPT_KINDS[concept] !== 'claim');
}

/**
 * Takes apart a word that the lexicon lacks: an inflection, a compound ("Sonnenblumenkerne") or words that lost their
 * spaces ("farinedeble"). Returns whether known words of one language make up all of it.
 */
export function collectWordParts(words: TrieNode, text: FoldedText, word: Span, hits: Hit[]): boolean {
  const candidates: Hit[] = [];
  for (let at = word.start; at < word.end; at++) collectHits(words, text, at, candidates, candidates);
  const pieces: Hit[] = [];
  const runningOn: Hit[] = [];
  let hasLastPiece = false;
  for (let index = 0; index < candidates.length; index++) {
    const piece = candidates[index] as Hit;
    if (piece.end > word.end) {
      // "saltsoy sauce": a term of two words may start in this one.
      if (isAlarm(piece) && piece.start > word.start && !piece.split && text.gaps[piece.end]) runningOn.push(piece);
      continue;
    }
    if (piece.end - piece.start < SHORTEST_PART && !(piece.meaning.roles & Role.Linker)) continue;
    pieces.push(piece);
    hasLastPiece ||= piece.end === word.end;
  }
  const fromStart =
    (hasLastPiece || runningOn.length > 0) && pieces[0]?.start === word.start ? reachable(pieces, word, true) : null;
  const fromEnd = fromStart?.[lengthOf(word)] ? reachable(pieces, word, false) : null;

  for (let index = 0; index < pieces.length; index++) {
    const piece = pieces[index] as Hit;
    const meaning = (fromStart && fromEnd && asPart(piece, word, fromStart, fromEnd)) || asStem(piece, word);
    if (!meaning) continue;
    piece.meaning = meaning;
    hits.push(piece);
  }
  for (const term of runningOn) {
    if (shared(term.meaning.languages, fromStart?.[term.start - word.start])) hits.push(term);
  }
  return fromEnd !== null;
}
