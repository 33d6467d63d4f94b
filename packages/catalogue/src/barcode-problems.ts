import type { BarcodeProblem } from '@gluten/products/gtin';

export const BARCODE_PROBLEMS: Record<BarcodeProblem, string> = {
  notDigits: 'it holds something other than digits',
  wrongLength: 'it should have 8, 12, 13 or 14 digits',
  wrongCheckDigit: 'its check digit is wrong',
};
