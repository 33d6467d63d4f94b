import { skip } from '../grammar/positions';
import { Role } from '../lexicon/roles';
import { nearMisses } from '../lexicon/trie';
import { isUnspaced } from '../text/characters';
import type { Label } from '../words/read-words';
import { rolesAt, type Token } from '../words/token';

const SHORTEST_NAME = 4;
const SHORTEST_STEM = 5;
const LONGEST_NAME = 12;
const BETWEEN_NAMES = Role.Comma | Role.Joiner | Role.Linker | Role.Qualifier | Role.Colon;
const STATEMENT_WORD = Role.Allergen | Role.Contains | Role.MayContainAfter;

function isUnreadName({ text }: Label, { roles, start, end, isAttached }: Token): boolean {
  if (roles !== Role.Unknown || isAttached || isUnspaced(text.codes[start] as number)) return false;
  return end - start >= SHORTEST_NAME && end - start <= LONGEST_NAME;
}

/** The roles of the words that are one letter away. */
function rolesNear({ dictionary, text }: Label, { start, end }: Token): number {
  const near = nearMisses(dictionary.words, text.letters.slice(start, end));
  return near.reduce((roles, { closed }) => roles | (closed?.roles ?? 0), 0);
}

/** "Erdnisse" starts one letter away from the stem of "Erdnüsse". */
function opensNearAllergen({ dictionary, text }: Label, { start, end }: Token): boolean {
  for (let stemEnd = start + SHORTEST_STEM; stemEnd <= end; stemEnd++) {
    const near = nearMisses(dictionary.words, text.letters.slice(start, stemEnd));
    if (near.some(({ open, depth }) => depth >= SHORTEST_STEM && (open?.roles ?? 0) & Role.Allergen)) return true;
  }
  return false;
}

/** "Contains milk, vvhcal and soy": a name that cannot be read among the allergens may be the grain. */
export function hasUnreadAllergen(label: Label): boolean {
  const { tokens, keywords } = label;
  return keywords.some((cue) => {
    if (!(rolesAt(tokens, cue) & (Role.Contains | Role.MayContainBefore))) return false;
    const index = skip(tokens, cue + 1, 1, BETWEEN_NAMES | Role.Allergen);
    const word = tokens[index];
    if (!word || !isUnreadName(label, word) || rolesAt(tokens, index + 1) & Role.Colon) return false;
    const namesGoOn = (rolesAt(tokens, skip(tokens, index + 1, 1, BETWEEN_NAMES)) & Role.Allergen) !== 0;
    if (!namesGoOn && !(rolesAt(tokens, index + 1) & Role.Stop)) return false;
    const near = rolesNear(label, word);
    if (near & Role.Term) return true;
    // "Mitch" is milk with a letter wrong, and "may contain bones" names no allergen at all.
    const isAmongNames = namesGoOn || tokens.slice(cue + 1, index).some(({ roles }) => roles & Role.Allergen);
    return isAmongNames && !(near & STATEMENT_WORD) && !opensNearAllergen(label, word);
  });
}
