import { FREE_FROM, MAY_CONTAIN, PUNCTUATION, Role } from '../lexicon/roles';
import { Gap } from '../text/fold';
import { forEachKeyword, type Label } from '../words/read-words';
import { isGrain, rolesAt, widen, type Mention, type Token } from '../words/token';
import { isNegated } from './negation';
import {
  endsItem,
  isPlainFood,
  isPreparation,
  LONGEST_STATEMENT,
  opensStatement,
  skip,
  skipUntil,
  wordStart,
} from './positions';

/** A nutrition table's line: "gluten 0 g", "gluten < 20 ppm". */
const MEASURED = /^[\s:(]{0,4}(?:0(?:[.,]0+)?\s?m?g\b|[<≤]?\s?(\d{1,3})(?:[.,]\d+)?\s?(?:ppm|mg\s?\/\s?kg))/i;
const GLUTEN_FREE_PPM = 20;

/** The tokens that a claim denies. */
type Denied = Token[];

/** "sans farine de blé", "no wheat flour": a name of several tokens. Returns the index after it. */
function endOfName(tokens: Token[], first: number): number {
  const head = tokens[first];
  let end = first + 1;
  while (tokens[end]?.isAttached) end++;
  if (!head?.mention) return end;
  const next = skip(tokens, end, 1, Role.Linker);
  const second = tokens[next];
  if (!second?.mention) return end;
  const isPair = isGrain(head.mention.kind)
    ? head.mention.concept !== 'gluten' && isPreparation(second) && next === end
    : isGrain(second.mention.kind) && (next > end || head.mention.concept === 'cereal');
  return isPair ? next + 1 : end;
}

/** "Non-GMO wheat" is wheat, so a claim looks past a qualifier only for gluten itself: "no added gluten". */
function startOfName(tokens: Token[], from: number): number {
  const pastQualifiers = skip(tokens, from, 1, Role.Linker | Role.Qualifier);
  return tokens[pastQualifiers]?.mention?.concept === 'gluten' ? pastQualifiers : skip(tokens, from, 1, Role.Linker);
}

/** "Free from artificial colours, preservatives and gluten.": whatever stands between, the closing name is denied. */
function closingGluten(tokens: Token[], cue: number): Denied {
  const last = skipUntil(
    tokens,
    cue + 1,
    1,
    Role.Term | Role.Stop | Role.Heading | Role.Contains | Role.Open | MAY_CONTAIN,
  );
  const closes = rolesAt(tokens, last - 1) & Role.Joiner && rolesAt(tokens, last + 1) & Role.Stop;
  return closes && tokens[last]?.mention?.concept === 'gluten' ? tokens.slice(last, last + 1) : [];
}

/** "Free from wheat, gluten and dairy." Mid-list, "sin gluten, avena" denies only the gluten. */
function deniedAfter(tokens: Token[], cue: number): Denied {
  const hasColon = (rolesAt(tokens, cue + 1) & Role.Colon) !== 0 && cue + 1 < tokens.length;
  const isStatement = opensStatement(tokens, cue);
  if (hasColon && !isStatement) return [];
  let index = startOfName(tokens, cue + (hasColon ? 2 : 1));
  if (endsItem(tokens, index)) return [];
  let end = endOfName(tokens, index);
  const certain = tokens.slice(index, end).concat(isStatement ? closingGluten(tokens, cue) : []);
  const run = certain.slice();
  let isEnumeration = hasColon;

  while (end - cue < LONGEST_STATEMENT) {
    const separator = skip(tokens, end, 1, Role.Comma | Role.Joiner);
    if (separator === end) break;
    const isJoined = (rolesAt(tokens, separator - 1) & Role.Joiner) !== 0;
    index = startOfName(tokens, separator);
    if (endsItem(tokens, index)) break;
    if (rolesAt(tokens, index) & FREE_FROM) return isStatement && isEnumeration ? run : certain;
    end = endOfName(tokens, index);
    const name = tokens.slice(index, end);
    const isBareGluten = name.length === 1 && name[0]?.mention?.concept === 'gluten' && endsItem(tokens, end);
    if (isJoined && isBareGluten && run.length === certain.length) certain.push(...name);
    if (name.some(isPreparation) || (!isJoined && !isEnumeration && name.some(isPlainFood))) return certain;
    run.push(...name);
    isEnumeration ||= isJoined;
  }
  const endsCleanly = (rolesAt(tokens, end) & (Role.Stop | Role.Close | Role.Heading)) !== 0;
  return isStatement && isEnumeration && endsCleanly ? run : certain;
}

/** "gluten-free", "gluten- und laktosefrei", "Wheat, gluten and dairy free." */
function deniedBefore({ text, tokens }: Label, cue: number): Denied {
  const isDash = text.letters[tokens[cue - 1]?.start ?? -1] === '-';
  let index = cue - (isDash ? 2 : 1);
  const nearest = tokens[index];
  if (!nearest || nearest.roles & PUNCTUATION) return [];
  const certain = [nearest];
  const run = [nearest];
  let isJoined = false;
  // In "Weizenglutenfrei" the whole word is denied, but glued words may hide a lost comma.
  index = nearest.mention ? index : wordStart(tokens, index);

  while (cue - index < LONGEST_STATEMENT) {
    const before = skip(tokens, index - 1, -1, Role.Comma | Role.Joiner);
    const name = tokens[before];
    if (before === index - 1 || !name || name.roles & (PUNCTUATION | Role.Heading)) break;
    isJoined ||= (rolesAt(tokens, index - 1) & Role.Joiner) !== 0;
    const isSuspended = text.gaps[name.end] === Gap.Hyphen || text.letters[name.end] === '-';
    const isBareGluten = name.mention?.concept === 'gluten' && (rolesAt(tokens, before + 1) & Role.Joiner) !== 0;
    const standsAlone = !name.isAttached && !(rolesAt(tokens, before - 1) & (Role.Term | Role.Contains));
    if (isJoined && standsAlone && run.length === certain.length && (isSuspended || isBareGluten)) certain.push(name);
    else if (isPlainFood(name) || isPreparation(name)) return certain;
    run.push(name);
    index = before;
  }
  const startsCleanly =
    opensStatement(tokens, index) && !(rolesAt(tokens, index - 1) & (Role.Contains | Role.Colon | MAY_CONTAIN));
  const endsCleanly = (rolesAt(tokens, cue + 1) & (Role.Stop | Role.Close | Role.Heading | Role.Prose)) !== 0;
  return isJoined && startsCleanly && endsCleanly ? run : certain;
}

function applyMeasurement({ text }: Label, token: Token): void {
  const end = text.ends[token.end - 1] ?? 0;
  const measured = MEASURED.exec(text.source.slice(end, end + 24).normalize('NFKC'));
  if (!measured || !token.mention) return;
  token.mention.status = Number(measured[1] ?? 0) <= GLUTEN_FREE_PPM ? 'absent' : 'trace';
}

/** Two or three letters of another language deny nothing: "No Weizenmehl 405". All languages share "gluten". */
function isStrayCue({ start, end, languages }: Token, { concept, language }: Mention): boolean {
  return end - start <= 3 && concept !== 'gluten' && !languages.includes(language);
}

/** Marks what the label says it is free from. A negated claim is a warning. */
export function applyClaims(label: Label): void {
  const { tokens } = label;
  forEachKeyword(label, (token, index) => {
    if (token.mention?.kind === 'claim') token.mention.status = isNegated(tokens, index, index) ? 'trace' : 'absent';
    else if (
      token.mention?.concept === 'gluten' &&
      rolesAt(tokens, index + 1) & (Role.Number | Role.Colon | Role.Open)
    ) {
      if (token.mention.status === 'present' && !tokens[index - 1]?.mention) applyMeasurement(label, token);
    }
    if (!(token.roles & FREE_FROM)) return;

    const after = token.roles & Role.FreeFromBefore ? deniedAfter(tokens, index) : [];
    const looksBack =
      token.roles & Role.FreeFromAfter && !after.some(({ roles }) => roles & (Role.Term | Role.Allergen));
    const denied = looksBack ? deniedBefore(label, index) : after;
    const negated = isNegated(tokens, looksBack ? index - 1 : index, looksBack ? index : index + 1);
    for (const { mention } of denied) {
      if (!mention || mention.kind === 'warning' || mention.kind === 'claim' || isStrayCue(token, mention)) continue;
      mention.status = negated ? 'trace' : isGrain(mention.kind) ? 'absent' : 'harmless';
      widen(mention, token);
    }
  });
}
