// Texts that are full of food words, and are no ingredient list.
import type { ParsedLabel } from '../grammar/parse-label';
import { EDIBLE, Role } from '../lexicon/roles';
import type { Token } from '../words/token';

const MASS_UNIT = /^(?:m|mc|μ)?g$|^м?г$/;
const PRICE = /[€$£¥₺₽]\s?\d|\d\s?(?:[€$£¥₺₽円元]|(?:kr|zł|kč|eur|chf|lei|ft)(?![a-z]))|\d[.,](?:\d\d|-)[ \t]*$/gim;

function countRole(tokens: Token[], role: number): number {
  return tokens.filter(({ roles }) => roles & role).length;
}

export function looksLikeMenu({ text }: ParsedLabel, tokens: Token[]): boolean {
  const count = (role: number): number => countRole(tokens, role);
  const prices = text.source.normalize('NFKC').match(PRICE)?.length ?? 0;
  const namesDishes = count(Role.Dish) > 0 && count(Role.Dish) * 3 > count(Role.Comma);
  return prices >= 2 || (prices > 0 && count(Role.Comma) < 3) || count(Role.Menu) + prices >= 2 || namesDishes;
}

/** "Fat 3 g, sugars 12 g, salt 0.4 g" is a nutrition table that lost its title. */
function listsAmounts({ text }: ParsedLabel, tokens: Token[]): boolean {
  const amounts = tokens.filter(
    ({ roles, end }, index) =>
      roles & Role.Number && MASS_UNIT.test(text.letters.slice(end, tokens[index + 1]?.end ?? end)),
  ).length;
  return amounts >= 3 && amounts * 2 > countRole(tokens, EDIBLE);
}

/** A table's first column, read without its figures. */
function listsNutrients(tokens: Token[]): boolean {
  return countRole(tokens, Role.Nutrition) >= 2 && countRole(tokens, Role.Comma) < 2;
}

export function looksLikeNutritionTable(label: ParsedLabel, tokens: Token[]): boolean {
  return listsAmounts(label, tokens) || listsNutrients(tokens);
}
