import { parseLabel } from './grammar/parse-label';
import type { Dictionary } from './lexicon/dictionary';
import { PUNCTUATION, Role } from './lexicon/roles';
import { sourceSpan } from './text/fold';
import { MAX_TEXT_LENGTH, type MenuDish } from './types';
import { claimsGlutenFree, matchesOf } from './verdict/matches';

function checkDish(dictionary: Dictionary, line: string, offset: number): MenuDish | null {
  const label = parseLabel(dictionary, line);
  const isWord = ({ roles, start, end }: (typeof label.tokens)[number]): boolean =>
    !(roles & (PUNCTUATION | Role.Number | Role.Menu | Role.Joiner)) && end - start > 1;
  if (!label.tokens.some(isWord)) return null;

  const found = matchesOf(label, 'standard');
  const alarms = found.filter(({ severity }) => severity !== 'safe');
  const dishes = label.tokens
    .filter(({ roles }) => roles & Role.Dish)
    .map((token) => sourceSpan(label.text, token))
    .filter((dish) => !found.some(({ start, end }) => start < dish.end && dish.start < end))
    .map((dish) => ({ ...dish, concept: 'dish' as const }));
  const matches = [...alarms, ...dishes]
    .sort((a, b) => a.start - b.start)
    .map(({ start, end, concept }) => ({
      start: offset + start,
      end: offset + end,
      term: line.slice(start, end),
      concept,
    }));
  const namesGluten = alarms.some(({ severity }) => severity === 'gluten');
  return {
    start: offset,
    end: offset + line.length,
    outcome: namesGluten ? 'namesGluten' : matches.length > 0 ? 'usuallyGluten' : 'ask',
    matches,
    claimsGlutenFree: found.some(claimsGlutenFree),
  };
}

export function checkMenu(dictionary: Dictionary, text: string): MenuDish[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  return Array.from(text.matchAll(/\S(?:.*\S)?/g)).flatMap((line) => checkDish(dictionary, line[0], line.index) ?? []);
}
