/** A product's number: 14 digits, zero-padded, with a right check digit. The only form that is stored or compared. */
export type Gtin = string;

/** The products that one code may mean, likelier first. Only eight digits of unknown symbology can mean two. */
export type GtinCandidates = [Gtin] | [Gtin, Gtin];

export type BarcodeProblem = 'notDigits' | 'wrongLength' | 'wrongCheckDigit';

export type ParsedBarcode = { valid: true; gtins: GtinCandidates } | { valid: false; problem: BarcodeProblem };

/** `shop` and `weight` numbers are reused between chains, so they do not identify one product. */
export type CodeKind = 'product' | 'shop' | 'weight' | 'book' | 'periodical';

export const GTIN_LENGTH = 14;
const ZERO = '0'.charCodeAt(0);
const DIGITS = /^\d+$/;
const SHORT_LENGTH = 8;
const PRINTED_LENGTHS = [SHORT_LENGTH, 12, 13, GTIN_LENGTH];

/** Spaces, dashes, and the invisible marks that copying from a page brings along. */
const SEPARATORS = /[\s\-\u00ad\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2212]/g;

/** Arabic, Persian and full-width keypads. Each block starts on a multiple of 16. */
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Identifier 01 at the start of an element string, after any symbology prefix or FNC1, bracketed or not. */
const ELEMENT_STRING = /^(?:\][A-Za-z]\d)?\x1d?(?:01|\(01\))(\d{14})/;
const DIGITAL_LINK = /^https?:\/\/[^?#]+?\/(?:01|gtin)\/(\d{12,14}|\d{8})(?:[/?#]|$)/i;

/** The digit that completes `payload`, by GS1's alternating weights of 3 and 1 from the right. */
export function checkDigit(payload: string): number {
  let sum = 0;
  for (let fromRight = 1; fromRight <= payload.length; fromRight++) {
    const digit = payload.charCodeAt(payload.length - fromRight) - ZERO;
    sum += fromRight % 2 === 1 ? digit * 3 : digit;
  }
  return (10 - (sum % 10)) % 10;
}

function toGtin(digits: string): Gtin | null {
  return checkDigit(digits.slice(0, -1)) === Number(digits.slice(-1)) ? digits.padStart(GTIN_LENGTH, '0') : null;
}

/** Puts back the zeros that UPC-E leaves out. Its seventh digit says where they were. */
function expandUpcE(code: string): string {
  const placement = code.charAt(6);
  const check = code.charAt(7);
  if (placement <= '2') return `${code.slice(0, 3)}${placement}0000${code.slice(3, 6)}${check}`;
  if (placement === '3') return `${code.slice(0, 4)}00000${code.slice(4, 6)}${check}`;
  if (placement === '4') return `${code.slice(0, 5)}00000${code.slice(5, 6)}${check}`;
  return `${code.slice(0, 6)}0000${placement}${check}`;
}

function gtinInGs1Data(data: string): Gtin | null {
  const digits = (ELEMENT_STRING.exec(data) ?? DIGITAL_LINK.exec(data))?.[1];
  return digits ? toGtin(digits) : null;
}

/** Removes what people and keypads put between digits. */
export function tidyDigits(input: string): string {
  if (DIGITS.test(input)) return input;
  return input.replace(SEPARATORS, '').replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Reads a code whose symbology is not known: typed, pasted or taken from a file. It never repairs one. */
export function parseBarcode(input: string): ParsedBarcode {
  const digits = tidyDigits(input);
  const embedded = digits.length > GTIN_LENGTH && gtinInGs1Data(digits);
  if (embedded) return { valid: true, gtins: [embedded] };

  if (!DIGITS.test(digits)) return { valid: false, problem: 'notDigits' };
  if (!PRINTED_LENGTHS.includes(digits.length)) return { valid: false, problem: 'wrongLength' };

  const asPrinted = toGtin(digits);
  const asUpcE = digits.length === SHORT_LENGTH && digits.startsWith('0') ? toGtin(expandUpcE(digits)) : null;
  if (asUpcE && asPrinted && asUpcE !== asPrinted) return { valid: true, gtins: [asUpcE, asPrinted] };

  const gtin = asUpcE ?? asPrinted;
  return gtin ? { valid: true, gtins: [gtin] } : { valid: false, problem: 'wrongCheckDigit' };
}

/**
 * Reads a decoder's result, or gives null for anything but a product code. `symbology` is the decoder's own name for
 * it (`ean13`, `upc_e`, `org.gs1.UPC-E`, `qr`). A link is only searched for its number, never opened.
 */
export function gtinFromScan(data: string, symbology: string): Gtin | null {
  if (!/ean|upc/i.test(symbology)) return gtinInGs1Data(data);
  if (!DIGITS.test(data) || !PRINTED_LENGTHS.includes(data.length)) return null;

  // Browsers expand UPC-E themselves; phones hand over its eight digits.
  const isShortUpcE = data.length === SHORT_LENGTH && /upc.?e/i.test(symbology);
  return toGtin(isShortUpcE ? expandUpcE(data) : data);
}

/** The shortest standard form, as printed under the bars. `parseBarcode` reads it back as this GTIN alone. */
export function printedCode(gtin: Gtin): string {
  if (/^0{6}[1-9]/.test(gtin)) return gtin.slice(6);
  return gtin.replace(/^0{1,2}/, '');
}

export function codeKind(gtin: Gtin): CodeKind {
  const ean13 = gtin.slice(1);
  if (/^(00000[02]|04)/.test(ean13)) return 'shop';
  if (/^0?2/.test(ean13)) return 'weight';
  if (ean13.startsWith('977')) return 'periodical';
  if (/^97[89]/.test(ean13)) return 'book';
  return 'product';
}
