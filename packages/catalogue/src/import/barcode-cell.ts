import { parseBarcode, tidyDigits, type GtinCandidates } from '@gluten/products';
import { BARCODE_PROBLEMS } from '../barcode-problems';
import { RowProblem } from './source-row';

const SCIENTIFIC = /^\d(?:[.,]\d+)?e\+?\d+$/i;

/** What spreadsheets put round digits: '0123 and ="0123" keep zeros, and 123.0 went through a number. */
const WRAPPED_DIGITS = /^(?:'|=")?(\d+)(?:"|[.,]0{1,2})?$/;
const GROUPED_DIGITS = /^\d{1,3}(?:[,.'’]\d{3}){2,}$/;

/** A shorter number is likelier to be a stock number than a barcode that lost its zeros. */
const FEWEST_DIGITS = 6;

function withLeadingZeros(digits: string): string {
  if (!/^\d+$/.test(digits) || digits.length < FEWEST_DIGITS) return digits;
  return digits.padStart(digits.length <= 8 ? 8 : 12, '0');
}

/** Reads a barcode that may have been through a spreadsheet. */
export function parseBarcodeCell(cell: string): GtinCandidates | RowProblem {
  const asWritten = parseBarcode(cell);
  if (asWritten.valid) return asWritten.gtins;

  if (cell === '') return new RowProblem('there is no barcode');
  if (SCIENTIFIC.test(cell)) {
    const cause =
      'a spreadsheet rounded the barcode to scientific notation; format the column as text and enter it again';
    return new RowProblem(cause, cell);
  }

  const bare = GROUPED_DIGITS.test(cell) ? cell.replace(/\D/g, '') : tidyDigits(cell).replace(WRAPPED_DIGITS, '$1');
  const barcode = parseBarcode(withLeadingZeros(bare));
  return barcode.valid ? barcode.gtins : new RowProblem(`invalid barcode: ${BARCODE_PROBLEMS[barcode.problem]}`, cell);
}
