import { SHARED_LANGUAGE, type Lexicon, type LexiconLanguage } from './format';
import { createTrie, type TrieNode } from './trie';

/** A lexicon that is ready to be searched. */
export interface Dictionary {
  languages: LexiconLanguage[];
  sharedLanguage: number;
  words: TrieNode;
  fragments: TrieNode;
}

export function openDictionary({ languages, words, fragments }: Lexicon): Dictionary {
  return {
    languages,
    sharedLanguage: languages.findIndex(({ code }) => code === SHARED_LANGUAGE),
    words: createTrie(words),
    fragments: createTrie(fragments),
  };
}
