import { FREE_FROM, MAY_CONTAIN, Role } from '../lexicon/roles';
import { forEachKeyword, type Label } from '../words/read-words';
import { isAsserted, rolesAt, widen, type Token } from '../words/token';
import { isPlainFood, isPreparation, LONGEST_STATEMENT, opensStatement, skip, type Direction } from './positions';

const NAME = Role.Term | Role.Allergen;

/** The tokens that a cue can reach, parted at the commas. */
interface Reach {
  items: Token[][];
  /** It ran to the edge of its sentence or bracket, and not into a heading or a "contains". */
  isBounded: boolean;
}

/** "u.a.", "evtl." */
function isAbbreviationStop(tokens: Token[], index: number): boolean {
  const word = tokens[index - 1];
  if (!word || word.roles & (NAME | Role.Number | Role.Close) || isPlainFood(word)) return false;
  return word.end - word.start <= 2 || (word.roles & Role.Qualifier) !== 0;
}

/** "cereals that contain gluten" names an allergen, and starts no new statement. */
function describesCereals(tokens: Token[], contains: number): boolean {
  const before = skip(
    tokens,
    contains - 1,
    -1,
    Role.Prose | Role.Filler | Role.Linker | Role.Qualifier | Role.Comma | Role.Unknown,
  );
  if (tokens[before]?.mention?.concept === 'cereal') return true;
  const isRelative = rolesAt(tokens, contains - 1) & (Role.Prose | Role.Filler | Role.Linker) && contains - before <= 3;
  return Boolean(isRelative) && tokens[contains + 1]?.mention?.concept === 'gluten';
}

function reachOf(tokens: Token[], cue: number, direction: Direction): Reach {
  const [inward, outward] = direction === 1 ? [Role.Open, Role.Close] : [Role.Close, Role.Open];
  let item: Token[] = [];
  const items = [item];
  let depth = 0;
  let hasName = false;
  for (let index = cue + direction; Math.abs(index - cue) < LONGEST_STATEMENT; index += direction) {
    const token = tokens[index];
    if (!token) return { items, isBounded: true };
    const { roles } = token;
    if (roles & Role.Stop && !(!hasName && isAbbreviationStop(tokens, index))) return { items, isBounded: true };
    if (roles & outward && depth-- === 0) return { items, isBounded: true };
    if (roles & inward) depth++;
    if (roles & Role.Heading && (hasName || direction === -1 || index > cue + 2)) break;
    if (depth === 0 && hasName) {
      if (roles & Role.Contains && !(roles & MAY_CONTAIN) && !describesCereals(tokens, index)) break;
      if (roles & FREE_FROM) break;
      // "…nuts Dough: wheat flour": a colon after the names starts another part of the product.
      if (direction === 1 && roles & Role.Colon && item.some(isPlainFood)) break;
    }
    if (roles & Role.Comma && depth === 0) {
      if (hasName || item.some(isPlainFood)) items.push((item = []));
    } else item.push(token);
    hasName ||= (roles & NAME) !== 0;
  }
  return { items, isBounded: direction === 1 };
}

function isIngredient(item: Token[]): boolean {
  return item.some(isPlainFood) && !item.some(({ roles }) => roles & NAME);
}

/** An item up to where the list takes over, as in "bones wheat flour" when a full stop was lost. */
function namesIn(item: Token[]): Token[] {
  const firstPreparation = item.findIndex(isPreparation);
  if (firstPreparation < 0) return item;
  const before = item.slice(0, Math.max(0, firstPreparation - 1));
  const follows = before.some((token) => token.roles & Role.Allergen || isPlainFood(token));
  const isJoined = item.slice(0, firstPreparation).some(({ roles }) => roles & (Role.Joiner | Role.Open));
  return follows && !isJoined ? before : item;
}

/**
 * The whole run is a warning when it reads as allergen names to its end. Where the ingredients seem to carry on, only
 * the first name is, or the names up to a closing "and": a reach that is too long would hide real wheat.
 */
function warnedAfter(tokens: Token[], cue: number): Token[] {
  const { items } = reachOf(tokens, cue, 1);
  const [first = [], ...rest] = items;
  // "trace minerals, wheat": within a list, a cue that names no allergen first is about something else.
  if (isIngredient(first) && !opensStatement(tokens, cue)) return first;
  const ingredients = rest.filter(isIngredient).length;
  const hasPreparation = rest.some((item) => item.some(isPreparation));
  const allowed = opensStatement(tokens, cue) ? (hasPreparation ? 0 : 2) : hasPreparation ? -1 : 1;
  if (ingredients <= allowed) return items.flatMap(namesIn);

  const listResumes = rest.findIndex((item) => isIngredient(item) || item.some(isPreparation));
  const names = rest.slice(0, listResumes);
  const closing = names.findIndex((item) => item.some(({ roles }) => roles & Role.Joiner));
  const bareGluten = names.filter((item) => item.every(({ mention }) => !mention || mention.concept === 'gluten'));
  return [namesIn(first), ...names.slice(0, closing + 1), ...bareGluten].flat();
}

/** "Wheat and barley may be present." Only a sentence of its own can be a warning from its start. */
function warnedBefore(tokens: Token[], cue: number): Token[] {
  const { items, isBounded } = reachOf(tokens, cue, -1);
  const isList = items.some((item) => item.some(isPreparation)) || items.filter(isIngredient).length > 1;
  if (isBounded && !isList) return items.flat();
  const nearest = items[0] ?? [];
  const isDeclared = !isBounded && items.length === 1;
  return nearest.some(isPreparation) || isDeclared ? [] : nearest;
}

/** Turns what a precautionary statement names into traces. Returns every token of those statements. */
export function applyPrecautions(label: Label): Set<Token> {
  const { tokens } = label;
  const inStatement = new Set<Token>();
  forEachKeyword(label, (cue, index) => {
    if (!(cue.roles & MAY_CONTAIN)) return;
    let warned = cue.roles & Role.MayContainBefore ? warnedAfter(tokens, index) : [];
    if (cue.roles & Role.MayContainAfter && !warned.some(({ roles }) => roles & NAME)) {
      warned = warnedBefore(tokens, index);
    }
    for (const token of warned) {
      inStatement.add(token);
      const { mention } = token;
      if (!mention || !isAsserted(mention)) continue;
      mention.status = 'trace';
      widen(mention, cue);
    }
  });
  return inStatement;
}
