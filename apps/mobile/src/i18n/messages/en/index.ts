import '@formatjs/intl-pluralrules/locale-data/en';
import { common } from './common';
import { languageNames } from './language-names';
import { verdicts } from './verdicts';

export const messages = {
  common,
  languageNames,
  verdicts,
};
