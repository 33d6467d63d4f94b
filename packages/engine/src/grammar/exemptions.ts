import { FREE_FROM, PUNCTUATION, Role } from '../lexicon/roles';
import { forEachKeyword, type Label } from '../words/read-words';
import { rolesAt, type Mention, type Token } from '../words/token';
import { endsItem, skip, type Direction } from './positions';
import type { Preparations } from './sources';

/** "gluten-free organic wholegrain rolled oats" */
const CLAIM_REACH = 6;

function isRefined(token: Token): boolean {
  return token.mention ? token.mention.concept === 'glucoseSyrup' : (token.roles & Role.Refined) !== 0;
}

function isStarch(token: Token): boolean {
  return token.mention?.concept === 'starch';
}

/** The mentions in the same item as a claim, on one side of it. */
function mentionsBeside(tokens: Token[], claim: number, direction: Direction): Mention[] {
  const mentions: Mention[] = [];
  let index = skip(tokens, claim + direction, direction, FREE_FROM);
  if (direction === -1) index = skip(tokens, index, -1, Role.Open | Role.Qualifier);
  for (const last = index + direction * CLAIM_REACH; index !== last && !endsItem(tokens, index); index += direction) {
    const { mention } = tokens[index] as Token;
    if (mention) mentions.push(mention);
  }
  return mentions;
}

/** A claim describes the name that follows it, or else the name before it: "gluten-free oats", "pain sans gluten". */
function describedBy({ dictionary, tokens }: Label, claim: number, language: number): Mention[] {
  const next = skip(tokens, claim + 1, 1, FREE_FROM | Role.Qualifier | Role.Number);
  const followsName = dictionary.languages[language]?.sourceSide !== 'before';
  const standsFirst = (rolesAt(tokens, skip(tokens, claim - 1, -1, FREE_FROM)) & (PUNCTUATION | Role.Joiner)) !== 0;
  const isLast = endsItem(tokens, next) && (standsFirst || !(rolesAt(tokens, next) & Role.Joiner) || followsName);
  if (isLast || (followsName && !standsFirst)) return mentionsBeside(tokens, claim, -1);
  return mentionsBeside(tokens, claim, 1);
}

function applyClaim(claim: Mention, mention: Mention, preparations: Preparations): void {
  if (mention.status !== 'present') return;
  if (claim.concept === 'wheat') {
    if (mention.concept === 'soySauce') mention.status = 'harmless';
  } else if (mention.kind === 'oats' || mention.kind === 'grainProduct') mention.status = 'declaredFree';
  else if (mention.kind === 'food' || mention.kind === 'usuallyGluten' || mention.kind === 'derivative') {
    mention.status = 'harmless';
  } else if (mention.concept === 'wheat' && preparations.get(mention)?.every(isStarch)) mention.status = 'declaredFree';
}

/** The US footnote covers the pack's wheat starch and its "Contains: wheat", but never wheat flour. */
function applyProcessedWheat(tokens: Token[], preparations: Preparations): void {
  tokens.forEach(({ mention }, index) => {
    if (mention?.concept !== 'wheat' || mention.status !== 'present') return;
    const isBareName = endsItem(tokens, index + 1) || (rolesAt(tokens, index + 1) & Role.ProcessedWheat) !== 0;
    if (preparations.get(mention)?.every(isStarch) ?? isBareName) mention.status = 'declaredFree';
  });
}

/** Softens grains that were refined until the gluten is gone, and foods that the label calls gluten-free. */
export function applyExemptions(label: Label, preparations: Preparations): void {
  const { tokens, keywords } = label;
  for (const [grain, madeInto] of preparations) {
    const isExemptGrain = grain.concept === 'wheat' || grain.concept === 'barley';
    if (grain.status === 'present' && isExemptGrain && madeInto.every(isRefined)) grain.status = 'exempt';
  }
  forEachKeyword(label, ({ mention: claim }, index) => {
    if (claim?.status !== 'absent') return;
    if (claim.kind !== 'claim' && claim.concept !== 'gluten' && claim.concept !== 'wheat') return;
    for (const mention of describedBy(label, index, claim.language)) applyClaim(claim, mention, preparations);
  });
  if (keywords.some((index) => rolesAt(tokens, index) & Role.ProcessedWheat)) applyProcessedWheat(tokens, preparations);
}
