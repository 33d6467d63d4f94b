import { EDIBLE, PUNCTUATION, Role } from '../lexicon/roles';
import { isGrain, rolesAt, type Token } from '../words/token';

/** No statement on a pack runs longer, and the limit keeps the time linear. */
export const LONGEST_STATEMENT = 100;

export type Direction = 1 | -1;

/** The first index from `from` on, in a direction, whose token has none of the roles. */
export function skip(tokens: Token[], from: number, direction: Direction, roles: number): number {
  let index = from;
  while (tokens[index] && rolesAt(tokens, index) & roles && Math.abs(index - from) < LONGEST_STATEMENT)
    index += direction;
  return index;
}

/** The first index from `from` on whose token has one of the roles. */
export function skipUntil(tokens: Token[], from: number, direction: Direction, roles: number): number {
  let index = from;
  while (tokens[index] && !(rolesAt(tokens, index) & roles) && Math.abs(index - from) < LONGEST_STATEMENT)
    index += direction;
  return index;
}

/** A food that no allergen statement would name, which shows that this is the list itself. */
export function isPlainFood({ roles }: Token): boolean {
  return (
    (roles & EDIBLE) !== 0 &&
    !(roles & (Role.Term | Role.Allergen | Role.Prose | Role.Filler | Role.Qualifier | Role.Linker | Role.Joiner))
  );
}

/** Flour, starch or bread: an ingredient, and not the bare name of an allergen. */
export function isPreparation({ mention }: Token): boolean {
  return mention !== null && !isGrain(mention.kind) && mention.concept !== 'cereal' && mention.kind !== 'claim';
}

/** Nothing edible stands between the start of the sentence or bracket and this token. */
export function opensStatement(tokens: Token[], index: number): boolean {
  for (let at = index - 1; at > index - LONGEST_STATEMENT; at--) {
    const token = tokens[at];
    if (!token || token.roles & (Role.Stop | Role.Open)) return true;
    if (token.roles & (Role.Heading | Role.Term | Role.Allergen) || isPlainFood(token)) return false;
  }
  return false;
}

export function endsItem(tokens: Token[], index: number): boolean {
  return (rolesAt(tokens, index) & (PUNCTUATION | Role.Joiner | Role.Heading)) !== 0;
}

/** The first token of the word that this one is part of. */
export function wordStart(tokens: Token[], index: number): number {
  let first = index;
  while (tokens[first]?.isAttached && index - first < LONGEST_STATEMENT) first--;
  return first;
}

/** The index after a bracketed share such as "(12%)", or the same index where none starts. */
export function skipShare(tokens: Token[], index: number): number {
  const isShare =
    rolesAt(tokens, index) & Role.Open &&
    rolesAt(tokens, index + 1) & Role.Number &&
    rolesAt(tokens, index + 2) & Role.Close;
  return isShare ? index + 3 : index;
}
