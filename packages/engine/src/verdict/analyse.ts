import { CONCEPT_KINDS } from '../concepts';
import { flagDishes } from '../grammar/dishes';
import { parseLabel } from '../grammar/parse-label';
import { excuseProse } from '../grammar/prose';
import type { Dictionary } from '../lexicon/dictionary';
import { MAX_TEXT_LENGTH, type Analysis, type Evidence, type Match, type Mode, type Warning } from '../types';
import { detectLanguage } from '../words/language-votes';
import { findTextDoubt } from './list-evidence';
import { claimsGlutenFree, matchesOf } from './matches';
import { isMoreSerious } from './severity';
import { findWarnings } from './warnings';

const REFUSED: Analysis = {
  verdict: 'unknown',
  reason: 'tooLong',
  decisive: null,
  language: null,
  matches: [],
  warnings: [],
  claimConflict: false,
  doubt: 'tooLong',
};

/** Between equals, "wheat flour" tells more than the bread or pasta named before it. */
function explainsBetter(match: Match, other: Match): boolean {
  const isFood = ({ concept }: Match): boolean => CONCEPT_KINDS[concept] === 'food';
  const namesGrain = CONCEPT_KINDS[match.concept] === 'grain' && match.concept !== 'gluten';
  return isMoreSerious(match, other) || (match.rule === other.rule && namesGrain && isFood(other));
}

export function analyse<Doubt extends string>(
  dictionary: Dictionary,
  evidence: Evidence<Doubt>,
  mode: Mode,
): Analysis<Doubt> {
  const fields = [evidence.text, evidence.allergens, evidence.traces, evidence.surroundingText];
  if (fields.some((field) => field && field.length > MAX_TEXT_LENGTH)) return REFUSED;

  const label = parseLabel(dictionary, evidence.text);
  const textDoubt = findTextDoubt(label);
  excuseProse(label.sentences);
  if (textDoubt !== 'menu') flagDishes(label);
  const matches = matchesOf(label, mode);
  const warnings = findWarnings(dictionary, evidence, matches, mode);
  const doubt = evidence.doubts?.[0] ?? (textDoubt === 'cutOff' && evidence.confirmedComplete ? null : textDoubt);

  let decisive: Match | Warning | null = null;
  for (const match of matches.concat(warnings)) {
    if (match.rule !== 'claim' && (!decisive || explainsBetter(match, decisive))) decisive = match;
  }
  const findings = {
    decisive,
    language: detectLanguage(dictionary, label.tokens, evidence.languageHints),
    matches,
    warnings,
    claimConflict: decisive?.rule === 'glutenIngredient' && matches.some(claimsGlutenFree),
    doubt,
  };
  if (decisive && decisive.rule !== 'claim') {
    return { verdict: decisive.severity === 'gluten' ? 'contains' : 'caution', reason: decisive.rule, ...findings };
  }
  return { verdict: doubt ? 'unknown' : 'noGluten', reason: doubt ?? 'nothingFound', ...findings };
}
