import type { ConceptKind } from '../concepts';
import type { AlarmReason, Match, Mode, Severity, Status } from '../types';

const RULE_BY_STATUS: Record<Exclude<Status, 'present' | 'declaredFree'>, Match['rule']> = {
  absent: 'claim',
  trace: 'precaution',
  exempt: 'exemptDerivative',
  misread: 'misread',
};

const RULE_BY_KIND: Record<ConceptKind, Match['rule']> = {
  grain: 'glutenIngredient',
  grainProduct: 'glutenIngredient',
  food: 'glutenIngredient',
  oats: 'oats',
  usuallyGluten: 'usuallyGluten',
  derivative: 'unsourcedDerivative',
  warning: 'precaution',
  claim: 'claim',
};

/** The first of these that a label has is the reason for its verdict. */
const MOST_SERIOUS_FIRST: (AlarmReason | 'claim')[] = [
  'glutenIngredient',
  'misread',
  'oats',
  'usuallyGluten',
  'precaution',
  'glutenFreeOats',
  'exemptDerivative',
  'unsourcedDerivative',
  'claim',
];

export function ruleFor(kind: ConceptKind, status: Status): Match['rule'] {
  if (status === 'present') return RULE_BY_KIND[kind];
  if (status === 'declaredFree') return kind === 'oats' ? 'glutenFreeOats' : 'exemptDerivative';
  return RULE_BY_STATUS[status];
}

export function severityOf(rule: Match['rule'], mode: Mode): Severity {
  if (rule === 'claim') return 'safe';
  return rule === 'glutenIngredient' || (rule === 'oats' && mode === 'strict') ? 'gluten' : 'caution';
}

export function isMoreSerious(a: Match, b: Match): boolean {
  if (a.severity !== b.severity && (a.severity === 'gluten' || b.severity === 'gluten')) return a.severity === 'gluten';
  return MOST_SERIOUS_FIRST.indexOf(a.rule) < MOST_SERIOUS_FIRST.indexOf(b.rule);
}
