import { mean, median } from '../statistics';
import type { PhotoDoubt } from '../types';
import type { Paragraph } from './paragraphs';

const MIN_ROWS = 2;
/** Type this many pixels high is not too small to read. */
const LEGIBLE_TYPE = 16;
/** Cyrillic and Greek read as Latin have odd letters inside words, as in "nweHnua" and "αleupl". */
const ODD_LETTER = /[a-z][A-Zα-ω]|[α-ω][a-z]|[a-z]\d[a-z]/g;

/** Why a paragraph that is plainly print gave no words, or null if it did give words. */
export function whyIllegible({ rows, text, unknownShare, isTable }: Paragraph): PhotoDoubt | null {
  const confidence = mean(rows.map((row) => row.confidence));
  const isUnread = rows.filter((row) => row.hasUnreadPrint).length > rows.length / 2;
  const oddLetters = (text.match(ODD_LETTER)?.length ?? 0) / (text.split(/\s+/).length || 1);
  if (isTable || rows.length < MIN_ROWS) return null;
  if (unknownShare > 0.5 && oddLetters > 0.3) return 'unsupportedScript';
  if (!isUnread && !(unknownShare > 0.5 && confidence < 0.8)) return null;

  const isSharp = median(rows.map((row) => row.typeHeight)) >= LEGIBLE_TYPE;
  return isSharp ? 'unsupportedScript' : 'blurred';
}
