import { CONCEPT_KINDS } from '../concepts';
import { parseLabel } from '../grammar/parse-label';
import type { Dictionary } from '../lexicon/dictionary';
import type { Evidence, Match, Mode, Warning } from '../types';
import { isGrain } from '../words/token';
import { matchesOf } from './matches';

function asPrecaution(match: Match): Match {
  return { ...match, status: 'trace', rule: 'precaution', severity: 'caution' };
}

function namesGrain({ concept }: Match): boolean {
  const kind = CONCEPT_KINDS[concept];
  return isGrain(kind) || kind === 'warning' || kind === 'grainProduct' || kind === 'claim';
}

/** Catalogues tag oats and exempt wheat syrups as `en:gluten`, so beside those the tag says nothing new. */
function isExplainedTag(allergens: string, tag: Match, listed: Match[]): boolean {
  const explains = ({ concept, rule }: Match): boolean =>
    rule === 'exemptDerivative' || (concept === 'oats' && rule !== 'precaution' && rule !== 'claim');
  return tag.concept === 'gluten' && allergens.slice(0, tag.start).endsWith('en:') && listed.some(explains);
}

/** Findings outside the ingredient text. They can raise a verdict and never lower one. */
export function findWarnings(
  dictionary: Dictionary,
  evidence: Evidence<string>,
  listed: Match[],
  mode: Mode,
): Warning[] {
  const alarmsIn = (text: string | undefined): Match[] =>
    text ? matchesOf(parseLabel(dictionary, text), mode).filter(({ severity }) => severity !== 'safe') : [];
  const from = (origin: Warning['origin'], matches: Match[]): Warning[] =>
    matches.map((match) => ({ ...match, origin }));

  const declared = alarmsIn(evidence.allergens).filter((tag) => !isExplainedTag(evidence.allergens ?? '', tag, listed));
  return [
    ...from('allergens', declared),
    ...from('traces', alarmsIn(evidence.traces).map(asPrecaution)),
    ...from('surroundingText', alarmsIn(evidence.surroundingText).filter(namesGrain).map(asPrecaution)),
  ];
}
