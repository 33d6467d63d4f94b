import type { ParsedLabel } from '../grammar/parse-label';
import { tokensOf, type Sentence } from '../grammar/sentences';
import { PUNCTUATION, Role } from '../lexicon/roles';
import { isUnspaced } from '../text/characters';
import type { TextDoubt } from '../types';
import { countVotes, leadingLanguage } from '../words/language-votes';
import type { Token } from '../words/token';
import { startsLate, stopsShort } from './cut-off';
import { isStrangeWord, knownShare, splitItems } from './legibility';
import { looksLikeMenu, looksLikeNutritionTable, namesUnknownDishes, readsAsProse } from './other-texts';
import { hasUnreadAllergen } from './unread-allergens';

const SHORTEST_TEXT = 15;
/** The mean of two shares that a list must reach: its letters in known words, and its items that name a known food. */
const LEGIBLE = 0.66;
/** More is asked where the words may be a product's name. */
const FULLY_LEGIBLE = 0.74;
/** Below this, the text is in another language and not merely damaged. */
const RECOGNISABLE = 0.35;

interface Section {
  doubt: TextDoubt | null;
  language: number | null;
  hasHeading: boolean;
}

/** Each heading starts a section: on a multilingual pack, one for each language. */
function splitSections(sentences: Sentence[]): Sentence[][] {
  const sections: Sentence[][] = [];
  for (const sentence of sentences) {
    const current = sections[sections.length - 1];
    if (current && !sentence.hasHeading) current.push(sentence);
    else sections.push([sentence]);
  }
  return sections;
}

/** The sentences that hold the list, with unreadable ones before and between them: those may be part of it. */
function listIn(section: Sentence[]): Sentence[] {
  const table = section.findIndex(({ kind }) => kind === 'nutrition');
  const beforeTable = table < 0 ? section : section.slice(0, table);
  const last = beforeTable.findLastIndex(({ kind }) => kind === 'list');
  return beforeTable.filter(
    (sentence, index) =>
      sentence.kind === 'list' ||
      (isUnreadable(sentence) && (index < last || (index === last + 1 && sentence.commas >= 3))),
  );
}

function isUnreadable({ tokens }: Sentence): boolean {
  const unknown = tokens.filter(({ roles }) => roles & Role.Unknown).length;
  return unknown > 2 * tokens.filter(({ languages }) => languages.length > 0).length;
}

function whyNoList(label: ParsedLabel, section: Sentence[], tokens: Token[], votes: number[]): TextDoubt {
  if (section.some(({ kind }) => kind === 'nutrition')) return 'nutritionTable';
  if (tokens.every(({ roles }) => roles & (Role.Heading | PUNCTUATION)))
    return section[0]?.hasHeading ? 'cutOff' : 'notAList';
  const hasWords = tokens.some(isStrangeWord);
  return hasWords && knownShare(label, tokens, votes) < RECOGNISABLE ? whyIllegible(tokens) : 'notAList';
}

/** A foreign list still has whole words between its commas. Damage leaves scraps. */
function whyIllegible(tokens: Token[]): TextDoubt {
  const words = tokens.filter(({ roles }) => !(roles & PUNCTUATION));
  const scraps = words.filter(({ start, end, isAttached }) => end - start <= 2 && !isAttached).length;
  return scraps > words.length * 0.4 ? 'garbled' : 'unknownLanguage';
}

function doubtAbout(label: ParsedLabel, section: Sentence[], tokens: Token[], votes: number[]): TextDoubt | null {
  const hasHeading = section[0]?.hasHeading ?? false;
  if (!hasHeading && looksLikeMenu(label, section)) return 'menu';
  if (!hasHeading && looksLikeNutritionTable(label, section, tokens)) return 'nutritionTable';
  const list = listIn(section);
  const first = list.find(({ kind }) => kind === 'list');
  if (!first) return whyNoList(label, section, tokens, votes);

  const listTokens = tokensOf(list);
  const foods = list.reduce((sum, sentence) => sum + sentence.foods, 0);
  const items = splitItems(listTokens);
  const share = knownShare(label, listTokens, votes);
  if (share < RECOGNISABLE) return whyIllegible(listTokens);
  // A strange adjective beside a known food matters less than an item that is wholly strange.
  const legibility = (share + items.filter(({ namesFood }) => namesFood).length / (items.length || 1)) / 2;
  if (!hasHeading && foods < 5 && (items.length <= 1 || foods < 3)) {
    // A food or two amid other text is a product's name or a stray line.
    if (section.some(({ kind }) => kind === 'nutrition')) return 'nutritionTable';
    const prose = first.tokens.filter(({ roles }) => roles === Role.Prose).length;
    // "long-life skimmed milk" may hold one everyday word, where every other word is known.
    const isPlain = first.foods >= 2 && !tokens.some(isStrangeWord);
    const hasProse = first.roles & Role.Serving || prose > (isPlain ? 1 : 0);
    const readsAsList = items.length > 1 || label.text.source.includes('%');
    if (section[0] !== first || hasProse || (readsAsList ? legibility : share) < FULLY_LEGIBLE) return 'notAList';
  }
  // The main ingredient comes first, and is the likeliest to be a grain.
  if (legibility < LEGIBLE || !items[0]?.namesFood) return 'garbled';
  if (!hasHeading && readsAsProse(listTokens, items, foods)) return 'notAList';
  if (!hasHeading && namesUnknownDishes(section, items)) return 'menu';
  const last = section.findLast(({ tokens: words }) => words.some(({ roles }) => !(roles & Role.Stop))) ?? first;
  return startsLate(label, first) || stopsShort(label, last) ? 'cutOff' : null;
}

function judgeSection(label: ParsedLabel, section: Sentence[]): Section {
  const tokens = tokensOf(section);
  const votes = countVotes(label.dictionary, tokens);
  return {
    doubt: doubtAbout(label, section, tokens, votes),
    language: leadingLanguage(label.dictionary, votes),
    hasHeading: section[0]?.hasHeading ?? false,
  };
}

/** Null when the text holds a whole, legible ingredient list in a known language. Only then can it clear a product. */
export function findTextDoubt(label: ParsedLabel): TextDoubt | null {
  const { source, codes } = label.text;
  if (source.trim() === '') return 'noText';
  const sections = splitSections(label.sentences).map((section) => judgeSection(label, section));
  const headed = sections.filter(({ hasHeading }) => hasHeading);
  // Before a heading stands the product's name, which is no list however many foods it names.
  const lead = sections[0];
  const leadIsList = lead && !lead.hasHeading && (label.sentences[0]?.commas ?? 0) >= 2;
  const candidates = headed.length === 0 ? sections : leadIsList ? [lead, ...headed] : headed;

  // One language's whole list is enough, but every part of that language's list must be whole.
  const isDamaged = ({ doubt }: Section): boolean => doubt === 'cutOff' || doubt === 'garbled';
  const damagedLanguages = new Set(headed.filter(isDamaged).map(({ language }) => language));
  const isWhole = candidates.some(({ doubt, language }) => doubt === null && !damagedLanguages.has(language));
  const isShort = source.trim().normalize('NFC').length < SHORTEST_TEXT;
  // A few Chinese characters make a whole list.
  if (isShort && !(isWhole && codes.length >= 6 && codes.some(isUnspaced))) return 'tooShort';
  if (isWhole) return hasUnreadAllergen(label) ? 'garbled' : null;
  return (candidates.find(isDamaged) ?? candidates.find(({ doubt }) => doubt))?.doubt ?? 'notAList';
}
