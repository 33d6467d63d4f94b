import { FIELD_LIMITS } from '@gluten/products';
import { countryCode, languageCode } from '../iso-codes';
import type { CatalogueEntry } from '../product-row';
import { parseBarcodeCell } from './barcode-cell';
import { parseDate } from './dates';
import { RowProblem, type SourceProduct } from './source-row';

export interface ImportDates {
  now: Date;
  /** The date of the rows that have none. */
  asOf?: Date;
}

/** What people type in a cell to say that they have nothing to enter. "None" is an answer, and is kept. */
const PLACEHOLDER = /^(?:[-–—?.]+|#?n\/a|null|nan|undefined)$/i;

function withoutPlaceholder(text: string): string {
  return text === '' || PLACEHOLDER.test(text) ? '' : text;
}

function dateOf(product: SourceProduct, { now, asOf }: ImportDates): Date | undefined | RowProblem {
  if (!withoutPlaceholder(product.date)) return asOf ?? (product.attribution ? undefined : now);

  const time = parseDate(product.date);
  // A date in the future would beat every later correction, and never grow old.
  return time instanceof RowProblem ? time : new Date(Math.min(time, now.getTime()));
}

function lengthProblem({ ingredientText, allergens, traces }: SourceProduct): RowProblem | null {
  if (ingredientText.length > FIELD_LIMITS.ingredientText) {
    return new RowProblem(`the ingredients are longer than ${FIELD_LIMITS.ingredientText} characters`);
  }
  if (Math.max(allergens.length, traces.length) > FIELD_LIMITS.warning) {
    return new RowProblem(`the allergens or traces are longer than ${FIELD_LIMITS.warning} characters`);
  }
  return null;
}

function shortName(text: string): string {
  const name = withoutPlaceholder(text);
  return name.length <= FIELD_LIMITS.name ? name : name.slice(0, FIELD_LIMITS.name).replace(/\p{Surrogate}$/u, '');
}

/** Room for every country's name. */
const COUNTRIES_LENGTH = 10_000;

function countriesOf(list: string): string[] {
  if (!list) return [];
  const names = list.slice(0, COUNTRIES_LENGTH).split(/[,;|\n]/);
  return [...new Set(names.map(countryCode))].filter(Boolean);
}

/**
 * Checks a row and makes its entries. Eight digits that are valid both as UPC-E and as EAN-8 make two, since the
 * file does not say which is printed on the pack.
 */
export function makeEntries(product: SourceProduct, dates: ImportDates): CatalogueEntry[] | RowProblem {
  const gtins = parseBarcodeCell(product.code);
  if (gtins instanceof RowProblem) return gtins;
  const date = dateOf(product, dates);
  if (date instanceof RowProblem) return date;
  const tooLong = lengthProblem(product);
  if (tooLong) return tooLong;

  const fields = {
    productName: shortName(product.productName),
    brand: shortName(product.brand) || null,
    ingredientText: withoutPlaceholder(product.ingredientText),
    allergens: withoutPlaceholder(product.allergens) || undefined,
    traces: withoutPlaceholder(product.traces) || undefined,
    language: languageCode(product.language),
    updatedAt: date?.toISOString(),
    attribution: shortName(product.attribution) || undefined,
  };
  if (!fields.productName && !fields.ingredientText && !fields.allergens && !fields.traces) {
    return new RowProblem('there is no name and there are no ingredients', product.code);
  }

  const countries = countriesOf(product.countries);
  return gtins.map((barcode) => ({ record: { barcode, ...fields }, countries }));
}
