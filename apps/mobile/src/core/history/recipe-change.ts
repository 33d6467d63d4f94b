import type { Analysis } from '@gluten/engine';

import { currentLabel } from './evidence';
import { fold } from './fold';
import type { Conditions } from './judge';
import type { Label, StoredScan } from './stored-scan';

const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;
const SPACE_AND_PUNCTUATION = /[\s!-/:-@[-`{-~]/g;

interface Recipe {
  text: string;
  label: Label | null;
  recordLanguage: string | undefined;
}

/** Gives `after`, with a note if its ingredients are not those of `before`. */
export function notingRecipeChange(before: StoredScan, after: StoredScan, conditions: Conditions): StoredScan {
  const previous = recipeOf(before, conditions.now);
  if (!differ(previous, recipeOf(after, conditions.now), conditions)) return after;
  return { ...after, recipeChange: { previousText: previous.text, noticedAt: conditions.now.toISOString() } };
}

function recipeOf(scan: StoredScan, now: Date): Recipe {
  const label = currentLabel(scan, now);
  const product = scan.record?.product;
  return { label, text: label?.text ?? product?.ingredientText ?? '', recordLanguage: product?.language };
}

function differ(previous: Recipe, next: Recipe, { engine, now }: Conditions): boolean {
  if (!previous.text || !next.text || lettersOf(previous.text) === lettersOf(next.text)) return false;
  if (!previous.label && !next.label && previous.recordLanguage === next.recordLanguage) return true;

  const isRetake = previous.label && next.label && now.getTime() - Date.parse(previous.label.readAt) < DAY_MILLISECONDS;
  if (isRetake) return false;

  // Two readings or translations of one list never agree letter for letter, so only what they say of gluten is compared.
  const analyse = ({ text, label }: Recipe): Analysis<string> =>
    engine.analyse(
      { text, confirmedComplete: label?.confirmedComplete, doubts: label?.confirmedComplete ? [] : label?.doubts },
      'strict',
    );
  const [was, is] = [analyse(previous), analyse(next)];
  return namesMoreThan(is, was) || namesMoreThan(was, is);
}

/** A text that may be incomplete does not show that something is absent. */
function namesMoreThan(one: Analysis<string>, other: Analysis<string>): boolean {
  const known = new Set(other.matches.map((match) => match.concept));
  return !other.doubt && one.matches.some((match) => match.status === 'present' && !known.has(match.concept));
}

function lettersOf(text: string): string {
  return fold(text).replace(SPACE_AND_PUNCTUATION, '');
}
