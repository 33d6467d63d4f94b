import { createHash } from 'node:crypto';
import { CONCEPT_KINDS, type Concept, type Lexicon } from '@gluten/engine';
import { isUnspaced, packTable, Role, type Entry, type LexiconLanguage } from '@gluten/engine/compile';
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
          const entry = table.get(key) ?? { senses: [], spaces: 0 };
          entry.senses.push({ language, role, concept, openEnd });
          entry.spaces |= spaces;
          table.set(key, entry);
        }
      }
    }
    return { code: file.code, sourceSide: file.sourceSide, grainStems: grainStemsOf(patterns) };
  });
  const content = { languages, words: packTable(words), fragments: packTable(fragments) };
  return { version: createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 12), ...content };
}
