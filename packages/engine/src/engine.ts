import { openDictionary } from './lexicon/dictionary';
import { SHARED_LANGUAGE, type Lexicon } from './lexicon/format';
import { checkMenu } from './menu';
import { profile } from './profile';
import type { Engine } from './types';
import { analyse } from './verdict/analyse';

export function createEngine(lexicon: Lexicon): Engine {
  const dictionary = openDictionary(lexicon);
  return {
    dictionaryVersion: lexicon.version,
    languages: lexicon.languages.map(({ code }) => code).filter((code) => code !== SHARED_LANGUAGE),
    analyse: (evidence, mode) => analyse(dictionary, evidence, mode),
    profile: (text) => profile(dictionary, text),
    checkMenu: (text) => checkMenu(dictionary, text),
  };
}
