import type { PageReading } from '@gluten/ocr';

export type Script = 'Latin' | 'Chinese' | 'Japanese' | 'Korean';

const SCRIPT_OF_LANGUAGE: Record<string, Script> = { zh: 'Chinese', ja: 'Japanese', ko: 'Korean' };
const OTHER_SCRIPTS: Script[] = ['Japanese', 'Korean', 'Chinese'];
const LATIN_WORD = /[a-zà-ž]{4,}/gi;
const EASTERN_LETTER = /[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]/g;
const KANA = /[\u3041-\u3096\u30a1-\u30fa]/g;
/** Below this share of the letters, kana are more likely misread strokes. */
const FEWEST_KANA = 0.1;
/** An Asian pack has a few Latin words too: a brand, a slogan, an address. */
const ENOUGH_LATIN_WORDS = 25;
const ENOUGH_EASTERN_LETTERS = 8;

/**
 * ML Kit reads one script a call, and each of the other readers also reads Latin.
 * Starts with the hint's reader, and tries the Asian ones when that finds little.
 */
export async function readScripts(
  read: (script: Script) => Promise<PageReading>,
  languageHint: string | null | undefined,
): Promise<PageReading> {
  const first = SCRIPT_OF_LANGUAGE[languageHint ?? ''] ?? 'Latin';
  let best = await read(first);
  if (count(best, LATIN_WORD) >= ENOUGH_LATIN_WORDS || count(best, EASTERN_LETTER) >= 4 * ENOUGH_EASTERN_LETTERS) {
    return best;
  }

  let bestLetters = count(best, EASTERN_LETTER);
  for (const script of OTHER_SCRIPTS.filter((other) => other !== first)) {
    const page = await read(script);
    const letters = count(page, EASTERN_LETTER);
    // The Japanese reader finds as many letters on a Chinese pack, but lacks many of the simplified ones.
    const credit = script === 'Japanese' && count(page, KANA) < FEWEST_KANA * letters ? letters / 2 : letters;
    if (letters >= ENOUGH_EASTERN_LETTERS && credit > bestLetters) [best, bestLetters] = [page, credit];
  }
  return best;
}

function count(page: PageReading, pattern: RegExp): number {
  const text = page.lines.map((line) => line.text).join('\n');
  return text.match(pattern)?.length ?? 0;
}
