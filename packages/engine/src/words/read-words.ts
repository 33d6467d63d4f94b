import type { Dictionary } from '../lexicon/dictionary';
import { CUE, Role } from '../lexicon/roles';
import { fold, type FoldedText } from '../text/fold';
import { mapLanguages } from './language-support';
import { findMisreads } from './misreads';
import { scan } from './scan';
import { findStrayStops } from './stray-stops';
import { resolveTerms } from './terms';
import { type Term, type Token } from './token';
import { tokenise } from './tokenise';

const KEYWORD = Role.Term | Role.Refined | CUE;

export interface Label {
  dictionary: Dictionary;
  text: FoldedText;
  tokens: Token[];
  /** The indexes of terms, cues and refined foods: the few tokens that the grammar starts from. */
  keywords: number[];
}

/** A misread grain displaces a milder term, and gives way to a grain that was read exactly. */
function withMisreads(terms: Term[], misreads: Term[]): Term[] {
  if (misreads.length === 0) return terms;
  const merged: Term[] = [];
  const rank = ({ mention }: Term): number =>
    mention.status === 'misread' ? 1 : mention.kind !== 'derivative' ? 2 : 0;
  for (const term of terms.concat(misreads).sort((a, b) => a.start - b.start)) {
    const previous = merged[merged.length - 1];
    if (!previous || previous.end <= term.start) merged.push(term);
    else if (rank(term) > rank(previous)) merged[merged.length - 1] = term;
  }
  return merged;
}

/** Turns text into tokens, in all languages at once. */
export function readWords(dictionary: Dictionary, source: string): Label {
  const text = fold(source);
  const scanned = scan(dictionary, text);
  const { hits } = scanned;
  const languages = mapLanguages(dictionary, text, hits);
  const misreads = findMisreads(dictionary, text, scanned, languages).concat(
    findStrayStops(dictionary, text, languages),
  );
  const terms = withMisreads(resolveTerms(text, hits, languages), misreads);
  const tokens = tokenise(text, hits, terms, languages);
  const keywords: number[] = [];
  for (let index = 0; index < tokens.length; index++)
    if ((tokens[index] as Token).roles & KEYWORD) keywords.push(index);
  return { dictionary, text, tokens, keywords };
}

export function forEachKeyword({ tokens, keywords }: Label, visit: (token: Token, index: number) => void): void {
  for (const index of keywords) visit(tokens[index] as Token, index);
}
