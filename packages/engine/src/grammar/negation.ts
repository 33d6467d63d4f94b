import { FREE_FROM, PUNCTUATION, Role } from '../lexicon/roles';
import { rolesAt, type Token } from '../words/token';
import { isPlainFood, opensStatement, skipUntil } from './positions';

/** "not certified as suitable for a gluten-free diet" */
const CLAUSE_REACH = 7;
/** "not suitable for people who, for their health, keep to a gluten-free diet" */
const SENTENCE_REACH = 14;
/** "gluten-free status cannot be guaranteed" */
const TRAILING_REACH = 4;
const ANOTHER_CLAIM = Role.Term | Role.Allergen | FREE_FROM;

function isNegatedInClause(tokens: Token[], first: number): boolean {
  for (let at = first - 1; at >= first - CLAUSE_REACH; at--) {
    const token = tokens[at];
    if (!token || token.roles & (PUNCTUATION | ANOTHER_CLAIM) || isPlainFood(token)) break;
    if (token.roles & Role.Negation) return true;
  }
  return false;
}

/** A sentence that opens with a negation holds it past commas and nouns, unless the claim starts an item of its own. */
function isInNegativeSentence(tokens: Token[], first: number): boolean {
  if (rolesAt(tokens, first - 1) & PUNCTUATION) return false;
  const negation = skipUntil(
    tokens,
    first - 1,
    -1,
    Role.Negation | ANOTHER_CLAIM | Role.Heading | (PUNCTUATION & ~Role.Comma),
  );
  const roles = rolesAt(tokens, negation);
  if (!(roles & Role.Negation) || first - negation > SENTENCE_REACH || !opensStatement(tokens, negation)) return false;
  // "not from concentrate gluten free" is two badges.
  const between = tokens.slice(negation + 1, first);
  return (roles & Role.MayContainBefore) !== 0 || between.some((word) => word.roles & (Role.Prose | Role.Unknown));
}

/** "glutensiz değildir", "voor een glutenvrij dieet niet geschikt" */
function isNegatedLater(tokens: Token[], last: number): boolean {
  const negation = skipUntil(tokens, last + 1, 1, Role.Negation | PUNCTUATION | Role.Joiner | ANOTHER_CLAIM);
  if (!(rolesAt(tokens, negation) & Role.Negation) || negation - last > TRAILING_REACH) return false;
  const endsAt = (index: number): boolean => (rolesAt(tokens, index) & Role.Stop) !== 0;
  return endsAt(negation + 1) || (negation > last + 1 && endsAt(negation + 2));
}

/** A table's row: "Gluten free: no". */
function isAnsweredNo(tokens: Token[], last: number): boolean {
  return (
    (rolesAt(tokens, last + 1) & (Role.Colon | Role.Stop)) !== 0 &&
    (rolesAt(tokens, last + 2) & (Role.Negation | Role.FreeFromBefore)) !== 0 &&
    (rolesAt(tokens, last + 3) & (Role.Stop | Role.Comma)) !== 0
  );
}

/** Whether the label takes back the claim that these tokens make. */
export function isNegated(tokens: Token[], first: number, last: number): boolean {
  return (
    isNegatedInClause(tokens, first) ||
    isInNegativeSentence(tokens, first) ||
    isNegatedLater(tokens, last) ||
    isAnsweredNo(tokens, last)
  );
}
