import { MAY_CONTAIN, PLAIN_SOURCE, Role } from '../lexicon/roles';
import { forEachKeyword, type Label } from '../words/read-words';
import { isAsserted, isGrain, rolesAt, type Mention, type Token } from '../words/token';
import { LONGEST_STATEMENT, skipShare } from './positions';

/** "biscuit pieces with cocoa 12% (" */
const LONGEST_NAME_TAIL = 8;

/** What stands in the brackets, or after the colon, that follow a name. */
function subListOf(tokens: Token[], name: number): Token[] {
  let start = name + 1;
  while (!(rolesAt(tokens, start) & (Role.Open | Role.Colon))) {
    const roles = rolesAt(tokens, start);
    const isAnotherFood =
      tokens[start]?.mention?.status === 'present' && !tokens[start]?.isAttached && start > name + 1;
    if (roles & (Role.Comma | Role.Stop | Role.Close | Role.Heading) || isAnotherFood) return [];
    if (++start > name + LONGEST_NAME_TAIL) return [];
  }
  // "biscuits (12%) (rice flour, …)"
  const afterShare = skipShare(tokens, start);
  if (rolesAt(tokens, afterShare) & (Role.Open | Role.Colon)) start = afterShare;

  let depth = 0;
  let end = start + 1;
  for (; end < start + LONGEST_STATEMENT; end++) {
    const roles = rolesAt(tokens, end);
    if (roles & (Role.Stop | MAY_CONTAIN) || (roles & Role.Close && depth-- === 0)) break;
    if (roles & Role.Open) depth++;
  }
  return tokens.slice(start + 1, end);
}

/** The sub-list names what the food is made of, so that is judged in its place. */
function isSpelledOut({ dictionary }: Label, food: Mention, subList: Token[]): boolean {
  const mentions = subList.flatMap(({ mention }) => mention ?? []);
  const isList = subList.some(({ roles }) => roles & (Role.Comma | Role.Joiner));
  if (mentions.some(({ concept, language }) => concept === food.concept && language !== dictionary.sharedLanguage))
    return true;
  if (food.kind === 'derivative') return false;
  if (mentions.some(({ kind, status }) => isGrain(kind) && status === 'present' && (kind === 'grain' || isList)))
    return true;
  if (!isList) return false;
  if (food.concept === 'soySauce') return subList.some(({ roles }) => roles & PLAIN_SOURCE);
  const hasSourcedBase = mentions.some(
    ({ concept, status }) =>
      status === 'harmless' && (concept === 'flour' || concept === 'starch' || concept === 'semolina'),
  );
  // "corn syrup" is no base.
  const isBareStaple = ({ roles }: Token, index: number): boolean =>
    (roles & Role.Staple) !== 0 && (food.concept === 'cereal' || !(rolesAt(subList, index + 1) & Role.Food));
  return hasSourcedBase || subList.some(isBareStaple);
}

/** "modified maize starch (E1422)": the number only repeats the name before it. */
function repeatsName({ dictionary, tokens }: Label, index: number, mention: Mention): boolean {
  if (mention.language !== dictionary.sharedLanguage) return false;
  for (let at = index - 1; at >= 0 && at > index - LONGEST_NAME_TAIL; at--) {
    const earlier = (tokens[at] as Token).mention;
    if (earlier?.concept === mention.concept) return true;
    const continuesNumbers = tokens[at - 1]?.mention?.language === dictionary.sharedLanguage;
    if (rolesAt(tokens, at) & (Role.Comma | Role.Stop) && !continuesNumbers) return false;
  }
  return false;
}

/** A food with a list of its own is judged by that list: "pasta (maize flour, water)". */
export function applySubLists(label: Label): void {
  forEachKeyword(label, ({ mention }, index) => {
    if (!mention || !isAsserted(mention) || isGrain(mention.kind) || mention.kind === 'warning') return;
    if (mention.concept === 'malt' || mention.concept === 'brewersYeast') return;
    if (repeatsName(label, index, mention) || isSpelledOut(label, mention, subListOf(label.tokens, index))) {
      mention.status = 'harmless';
    }
  });
}
