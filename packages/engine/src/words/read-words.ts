import type { Dictionary } from '../lexicon/dictionary';
import { fold, Gap, type FoldedText } from '../text/fold';
import type { Span } from '../types';
import { isPlausible, mapLanguages, type LanguageMap } from './language-support';
import { findMisreads } from './misreads';
import { scan } from './scan';
import { resolveTerms } from './terms';
import { isGrain, type Term, type Token } from './token';
import { tokenise } from './tokenise';

export interface Label {
  dictionary: Dictionary;
  text: FoldedText;
  tokens: Token[];
}

/** Damaged words are compared with the grains of the languages in use around them. */
function languagesAround(dictionary: Dictionary, languages: LanguageMap, word: Span): number[] {
  const support = languages.near(word);
  const inUse: number[] = [];
  for (let language = 0; language < dictionary.languages.length; language++) {
    if (language !== dictionary.sharedLanguage && support.of(language) > 0 && isPlausible(support, language)) {
      inUse.push(language);
    }
  }
  return inUse;
}

/** A misread grain displaces a milder term, and gives way to a grain that was read exactly. */
function withMisreads(terms: Term[], misreads: Term[]): Term[] {
  if (misreads.length === 0) return terms;
  const merged: Term[] = [];
  const rank = ({ mention }: Term): number =>
    mention.status === 'misread' ? 1 : isGrain(mention.kind) || mention.kind !== 'derivative' ? 2 : 0;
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
  const { hits, strangeWords } = scan(dictionary, text);
  const languages = mapLanguages(text, hits, dictionary.sharedLanguage);
  const unsplitHits = hits.filter((hit) => hit.split < Gap.Space);
  const misreads = findMisreads(dictionary, text, strangeWords, unsplitHits, (word) =>
    languagesAround(dictionary, languages, word),
  );
  const terms = withMisreads(resolveTerms(text, hits, languages), misreads);
  return { dictionary, text, tokens: tokenise(text, hits, terms, languages) };
}
