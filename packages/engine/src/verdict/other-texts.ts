// Texts that are full of food words, and are no ingredient list.
import type { ParsedLabel } from '../grammar/parse-label';
import type { Sentence } from '../grammar/sentences';
import { EDIBLE, PUNCTUATION, Role } from '../lexicon/roles';
import type { Token } from '../words/token';
import { isStrangeWord, type Item } from './legibility';

/** An item of a real list is seldom longer. */
const WORDS_IN_AN_ITEM = 6;
const MASS_UNIT = /^(?:m|mc|μ)?g$|^м?г$/;
const PRICE = /[€$£¥₺₽]\s?\d|\d(?:\s?(?:[€$£¥₺₽円元]|(?:kr|zł|kč|eur|chf|lei|ft)(?![a-z]))|[.,](?:\d\d|-)[ \t]*$)/gim;

function countRole(section: Sentence[], role: number): number {
  return section.reduce(
    (count, { tokens, roles }) => count + (roles & role ? tokens.filter((token) => token.roles & role).length : 0),
    0,
  );
}

function countCommas(section: Sentence[]): number {
  return section.reduce((count, { commas }) => count + commas, 0);
}

export function looksLikeMenu({ text }: ParsedLabel, section: Sentence[]): boolean {
  const commas = countCommas(section);
  const prices = text.source.normalize('NFKC').match(PRICE)?.length ?? 0;
  const namesDishes = countRole(section, Role.Dish) * 3 > commas;
  return (prices > 0 && commas < 3) || countRole(section, Role.Menu) + prices >= 2 || namesDishes;
}

/** "chicken tikka, lamb rogan josh, onion bhaji": bare names, and in most of them a strange word beside the food. */
export function namesUnknownDishes(section: Sentence[], items: Item[]): boolean {
  if (section.length > 1 || countRole(section, Role.Open | Role.Number | Role.Colon) > 0) return false;
  const dishes = items.filter(({ namesFood, hasStrangeWord }) => namesFood && hasStrangeWord).length;
  return dishes >= 3 && dishes >= 0.75 * items.length;
}

/** Advertising copy names foods too, but in long clauses that are mostly other words. */
export function readsAsProse(listTokens: Token[], items: Item[], foods: number): boolean {
  const isOtherWord = (token: Token): boolean =>
    isStrangeWord(token) || (token.roles & (Role.Prose | Role.Linker | Role.Joiner | EDIBLE)) === Role.Prose;
  const otherWords = listTokens.filter(isOtherWord).length;
  const words = listTokens.filter(({ roles }) => !(roles & (PUNCTUATION | Role.Number))).length;
  return words > WORDS_IN_AN_ITEM * items.length && otherWords >= 6 && otherWords > 0.7 * foods;
}

/** "Fat 3 g, sugars 12 g, salt 0.4 g" is a nutrition table that lost its title. */
function listsAmounts({ text }: ParsedLabel, section: Sentence[], tokens: Token[]): boolean {
  let amounts = 0;
  for (let index = 1; index < tokens.length; index++) {
    const figure = tokens[index - 1] as Token;
    if (figure.roles & Role.Number && MASS_UNIT.test(text.letters.slice(figure.end, tokens[index]?.end))) amounts++;
  }
  return amounts >= 3 && amounts * 2 > countRole(section, EDIBLE);
}

/** A table's first column, read without its figures. */
function listsNutrients(section: Sentence[]): boolean {
  return countCommas(section) < 2 && countRole(section, Role.Nutrition) >= 2;
}

export function looksLikeNutritionTable(label: ParsedLabel, section: Sentence[], tokens: Token[]): boolean {
  return listsAmounts(label, section, tokens) || listsNutrients(section);
}
