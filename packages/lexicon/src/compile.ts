import { createHash } from 'node:crypto';
import { CONCEPT_KINDS, type Concept, type Lexicon } from '@gluten/engine';
import {
  isUnspaced,
  packTable,
  positionBit,
  Role,
  SHORTEST_FRAGMENT_START,
  type Entry,
  type LexiconLanguage,
} from '@gluten/engine/compile';
import type { LanguageFile } from './language-file';
import { keyOf, patternsOf, withLostAccents, withoutAccentedLetters, type Pattern } from './patterns';

/** Losing one of these to a wrong encoding would not change a finding. */
const ORDINARY = Role.Food | Role.Filler | Role.Prose | Role.Dish;

/** "chapelure" and "spaghetti" are unmistakable with a letter wrong. "cracker" is not. */
const SHORTEST_MISREAD_FOOD = 9;

function isWorthMisreading({ concept, spelling }: Pattern): boolean {
  if (!concept || spelling.includes(' ') || isUnspaced(keyOf(spelling).key.charCodeAt(0))) return false;
  const kind = CONCEPT_KINDS[concept];
  const isLongFoodName = kind === 'food' && spelling.length >= SHORTEST_MISREAD_FOOD;
  return kind === 'grain' || kind === 'oats' || kind === 'grainProduct' || concept === 'flour' || isLongFoodName;
}

function grainStemsOf(patterns: Pattern[]): LexiconLanguage['grainStems'] {
  const stems = patterns
    .filter(isWorthMisreading)
    .map(({ spelling, concept, openStart, openEnd }): [string, Concept] => [
      `${openStart ? '*' : ''}${keyOf(spelling).key}${openEnd ? '*' : ''}`,
      concept as Concept,
    ]);
  return [...new Map(stems)];
}

/** Marks where each word holds a fragment, or ends in the start of one. */
function markFragmentStarts(words: Map<string, Entry>, fragments: string[]): void {
  const prefixesOf = (key: string): string[] => Array.from({ length: key.length }, (_, last) => key.slice(0, last + 1));
  const whole = new Set(fragments);
  const starts = new Set(fragments.flatMap((fragment) => prefixesOf(fragment).slice(SHORTEST_FRAGMENT_START - 1)));
  for (const [key, entry] of words) {
    for (let at = 1; at < key.length; at++) {
      const rest = key.slice(at);
      if (starts.has(rest) || prefixesOf(rest).some((prefix) => whole.has(prefix)))
        entry.fragmentStarts |= positionBit(at);
    }
  }
}

export function compileLexicon(files: LanguageFile[]): Lexicon {
  const words = new Map<string, Entry>();
  const fragments = new Map<string, Entry>();
  const languages = files.map((file, language): LexiconLanguage => {
    const patterns = patternsOf(file);
    for (const { spelling, role, concept, openStart, openEnd } of patterns) {
      const tables = openStart ? [words, fragments] : [words];
      const damaged = role & ORDINARY ? [] : [...withLostAccents(spelling), ...withoutAccentedLetters(spelling)];
      for (const variant of [spelling, ...damaged]) {
        const { key, spaces } = keyOf(variant);
        for (const table of tables) {
          const entry = table.get(key) ?? { senses: [], spaces: 0, fragmentStarts: 0 };
          entry.senses.push({ language, role, concept, openEnd });
          entry.spaces |= spaces;
          table.set(key, entry);
        }
      }
    }
    return { code: file.code, sourceSide: file.sourceSide, grainStems: grainStemsOf(patterns) };
  });
  markFragmentStarts(words, [...fragments.keys()]);
  const content = { languages, words: packTable(words), fragments: packTable(fragments) };
  return { version: createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 12), ...content };
}
