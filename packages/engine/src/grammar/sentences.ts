import { EDIBLE, MAY_CONTAIN, Role } from '../lexicon/roles';
import type { Token } from '../words/token';

export interface Sentence {
  tokens: Token[];
  hasHeading: boolean;
  /** `other` is storage advice, an address, a warning or a serving suggestion. */
  kind: 'list' | 'nutrition' | 'other';
  /** Foods that are not part of an allergen statement. */
  foods: number;
  commas: number;
  /** The roles of all its tokens together. */
  roles: number;
}

const WORDY = Role.Prose | Role.Serving | Role.Negation | Role.Menu;
const GRAMMATICAL = Role.Linker | Role.Joiner | Role.Qualifier | Role.Filler;
const NOT_ONLY_FOOD = GRAMMATICAL | Role.Prose;
const ALLERGEN_CUE = Role.Contains | MAY_CONTAIN;
const COUNTED = Role.Comma | Role.Nutrition | ALLERGEN_CUE | EDIBLE | WORDY;
const BOUNDARY = Role.Heading | Role.Stop | Role.Nutrition;

export function tokensOf(sentences: Sentence[]): Token[] {
  return ([] as Token[]).concat(...sentences.map(({ tokens }) => tokens));
}

function opensWithDenial(tokens: Token[]): boolean {
  const firstFood = tokens.findIndex(({ roles }) => roles & EDIBLE && !(roles & Role.Prose));
  const isDenied = ((tokens[firstFood - 1]?.roles ?? 0) & Role.FreeFromBefore) !== 0 && !tokens[firstFood]?.mention;
  return isDenied && !tokens.some(({ roles }) => roles & (Role.Colon | Role.Heading));
}

function describe(tokens: Token[], warned: Set<Token>): Sentence {
  const hasHeading = ((tokens[0]?.roles ?? 0) & Role.Heading) !== 0;
  let foods = 0;
  let prose = 0;
  let commas = 0;
  let nutrients = 0;
  let isAllergenStatement = false;
  let isSuggestion = false;
  let allRoles = 0;
  // "No artificial colours, flavours or preservatives" names what is not there.
  const isDenial = opensWithDenial(tokens);
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] as Token;
    const { roles } = token;
    allRoles |= roles;
    if (!(roles & COUNTED)) continue;
    if (roles & Role.Comma) commas++;
    else if (roles & Role.Nutrition) nutrients++;
    else if (roles & ALLERGEN_CUE) isAllergenStatement ||= foods === 0 && !hasHeading;
    else if (roles & EDIBLE && !(roles & NOT_ONLY_FOOD)) {
      const isAllergenName = warned.has(token) || (isAllergenStatement && roles & Role.Allergen);
      if (!isAllergenName && !isDenial && token.mention?.status !== 'absent') foods++;
    } else if (roles & WORDY && !(roles & (GRAMMATICAL | EDIBLE))) prose++;
    if (roles & Role.Serving && foods <= 1 && !hasHeading) isSuggestion = true;
  }
  const isTable = (tokens[0]?.roles ?? 0) & Role.Nutrition && nutrients > 1;
  const isList =
    foods > 0 &&
    ((hasHeading && (foods >= 3 || foods * 2 > prose)) ||
      (foods > prose && !isSuggestion) ||
      (foods >= 4 && commas >= 3 && (!isSuggestion || foods > 2 * prose)));
  return {
    tokens,
    hasHeading,
    kind: isTable ? 'nutrition' : isList ? 'list' : 'other',
    foods,
    commas,
    roles: allRoles,
  };
}

/** Full stops get lost, so a heading or a nutrition table also starts a sentence. */
export function splitSentences(tokens: Token[], warned: Set<Token>): Sentence[] {
  const sentences: Sentence[] = [];
  let start = 0;
  let isInTable = false;
  const endAt = (end: number): void => {
    if (end > start) sentences.push(describe(tokens.slice(start, end), warned));
    start = end;
    isInTable = false;
  };
  for (let index = 0; index < tokens.length; index++) {
    const { roles } = tokens[index] as Token;
    if (!(roles & BOUNDARY)) continue;
    if (roles & Role.Heading) endAt(index);
    else if (roles & Role.Stop && !(index === start + 1 && (tokens[start] as Token).roles & Role.Heading))
      endAt(index + 1);
    else if (roles & Role.Nutrition && !isInTable && startsTable(tokens, index)) {
      endAt(index);
      isInTable = true;
    }
  }
  endAt(tokens.length);
  return sentences;
}

const TABLE_REACH = 14;

function startsTable(tokens: Token[], index: number): boolean {
  const ahead = tokens.slice(index + 1, index + TABLE_REACH);
  return ahead.some(({ roles }) => roles & Role.Nutrition) && ahead.some(({ roles }) => roles & Role.Number);
}
