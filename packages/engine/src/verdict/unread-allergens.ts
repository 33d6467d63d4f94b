import { skip } from '../grammar/positions';
import { Role } from '../lexicon/roles';
import { nearMisses } from '../lexicon/trie';
import { isUnspaced } from '../text/characters';
import type { Label } from '../words/read-words';
import { rolesAt, type Token } from '../words/token';

const SHORTEST_NAME = 4;
const LONGEST_NAME = 12;
const BETWEEN_NAMES = Role.Comma | Role.Joiner | Role.Linker | Role.Qualifier | Role.Colon;
const STATEMENT_WORD = Role.Allergen | Role.Contains | Role.MayContainAfter;

/** "Mitch" is milk with a letter wrong, and near no gluten word. */
function isUnreadName({ dictionary, text }: Label, { roles, start, end, isAttached }: Token): boolean {
  if (roles !== Role.Unknown || isAttached || isUnspaced(text.codes[start] as number)) return false;
  if (end - start < SHORTEST_NAME || end - start > LONGEST_NAME) return false;
  const near = nearMisses(dictionary.words, text.letters.slice(start, end)).reduce(
    (all, { closed }) => all | (closed?.roles ?? 0),
    0,
  );
  return (near & Role.Term) !== 0 || !(near & STATEMENT_WORD);
}

/** "Contains milk, vvhcal and soy": a name that cannot be read among the allergens may be the grain. */
export function hasUnreadAllergen(label: Label): boolean {
  const { tokens, keywords } = label;
  return keywords.some((cue) => {
    if (!(rolesAt(tokens, cue) & (Role.Contains | Role.MayContainBefore))) return false;
    const index = skip(tokens, cue + 1, 1, BETWEEN_NAMES | Role.Allergen);
    const word = tokens[index];
    if (!word || !isUnreadName(label, word)) return false;
    const namesGoOn = rolesAt(tokens, skip(tokens, index + 1, 1, BETWEEN_NAMES)) & Role.Allergen;
    return Boolean(namesGoOn || rolesAt(tokens, index + 1) & Role.Stop);
  });
}
