// How much of a list was understood.
import type { ParsedLabel } from '../grammar/parse-label';
import { EDIBLE, PUNCTUATION, Role } from '../lexicon/roles';
import { isUnspaced } from '../text/characters';
import type { Token } from '../words/token';

const NO_WORD = PUNCTUATION | Role.Number | Role.Heading;
const ITEM_END = Role.Comma | Role.Stop;

export function isStrangeWord({ start, end, roles }: Token): boolean {
  return (roles & Role.Unknown) !== 0 && end - start > 2;
}

/** Words count as known only in the languages that the text is really in, or any text would be known by chance. */
export function knownShare({ dictionary, text }: ParsedLabel, tokens: Token[], votes: number[]): number {
  const inUse = Math.min(Math.max(...votes) * 0.5, 25);
  const isInUse = (language: number): boolean =>
    (votes[language] as number) >= inUse || language === dictionary.sharedLanguage;
  let known = 0;
  let all = 0;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] as Token;
    if (token.roles & NO_WORD) continue;
    const { start, end, roles, languages } = token;
    const letters = end - start;
    if (letters <= 2 && !(roles & EDIBLE) && !isUnspaced(text.codes[start] as number)) continue;
    all += letters;
    if (languages.some(isInUse)) known += letters;
  }
  return all === 0 ? 0 : known / all;
}

export interface Item {
  namesFood: boolean;
  hasStrangeWord: boolean;
}

/** What stands between commas and full stops. Items of nothing but numbers and scraps are left out. */
export function splitItems(tokens: Token[]): Item[] {
  const items: Item[] = [];
  let item: Item | null = null;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] as Token;
    const isFood = token.roles & EDIBLE;
    if (token.roles & ITEM_END) item = null;
    else if (isFood || isStrangeWord(token)) {
      if (!item) items.push((item = { namesFood: false, hasStrangeWord: false }));
      item[isFood ? 'namesFood' : 'hasStrangeWord'] = true;
    }
  }
  return items;
}
