import { SHARED_LANGUAGE, type Lexicon, type LexiconLanguage } from './format';
import { createTrie, type TrieNode } from './trie';

/** A lexicon that is ready to be searched. */
export interface Dictionary {
  languages: LexiconLanguage[];
  sharedLanguage: number;
  /** A zero for each language. Hermes copies it much faster than it fills a new one. */
  noVotes: readonly number[];
  words: TrieNode;
  fragments: TrieNode;
}

export function openDictionary({ languages, words, fragments }: Lexicon): Dictionary {
  return {
    languages,
    sharedLanguage: languages.findIndex(({ code }) => code === SHARED_LANGUAGE),
    noVotes: languages.map(() => 0),
    words: createTrie(words),
    fragments: createTrie(fragments),
  };
}
