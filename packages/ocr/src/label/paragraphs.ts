import type { Engine, Span, TextProfile } from '@gluten/engine';
import { sum } from '../statistics';
import { endsSentence, textOf, textOfRows, type Row } from './row';

const TABLE_ROW = /^(?:[^,;()]|\d,\d)*\d\s?(?:kj|kcal|[mµ]?g)(?:\s*\d+\s?%)?$/i;
const ITEM_MARK = /[,;，、；](?!\d)|[.·•](?=\s?[a-z]{3})|\s-\s/g;

export interface Paragraph {
  rows: Row[];
  text: string;
  profile: TextProfile;
  /** Those of the profile's headings that open a list, unlike "see ingredients in bold". */
  headings: Span[];
  /** Commas and the like. */
  itemMarks: number;
  /** The shares of its letters that are in food words and in words that no language has. */
  foodShare: number;
  unknownShare: number;
  isTable: boolean;
}

export function splitIntoParagraphs(engine: Engine, block: Row[]): Paragraph[] {
  const groups: Row[][] = [];
  let previous: Row | undefined;
  for (const row of block) {
    if (previous && !breaksBetween(engine, previous, row)) groups.at(-1)?.push(row);
    else groups.push([row]);
    previous = row;
  }
  return groups.map((rows) => describeRows(engine, rows));
}

export function describeRows(engine: Engine, rows: Row[]): Paragraph {
  const text = textOfRows(rows);
  const profile = engine.profile(text);
  const letters = Math.max(1, text.replace(/[\s\d.,:;()[\]%*-]/g, '').length);
  const shareOf = (spans: Span[]): number => sum(spans.map(({ start, end }) => end - start)) / letters;
  return {
    rows,
    text,
    profile,
    headings: profile.headings.filter((heading) => opensList(text, heading)),
    itemMarks: text.match(ITEM_MARK)?.length ?? 0,
    foodShare: shareOf(profile.foodWords),
    unknownShare: shareOf(profile.unknownWords),
    isTable: profile.doubt === 'nutritionTable' || rows.every(isTableRow),
  };
}

function breaksBetween(engine: Engine, upper: Row, lower: Row): boolean {
  const isClosed = endsSentence(textOf(upper));
  if ((isClosed && (!upper.isFull || lower.isSetApart)) || isTableRow(upper) !== isTableRow(lower)) return true;
  return describeRows(engine, [lower]).headings.some(({ start }) => start <= 4);
}

function isTableRow(row: Row): boolean {
  return TABLE_ROW.test(textOf(row));
}

function opensList(text: string, { start, end }: Span): boolean {
  const before = text.slice(text.lastIndexOf('\n', start) + 1, start);
  const word = text.slice(start, end);
  const isCapitalised = word.charAt(0) !== word.charAt(0).toLowerCase() || word.toLowerCase() === word.toUpperCase();
  const hasColon = /^[^\n,.:：]{0,24}[:：]/.test(text.slice(end));
  const standsFirst = before.length <= 5 && !before.includes('*');
  return /^\s?[:：]/.test(text.slice(end)) || (isCapitalised && (standsFirst || hasColon || endsSentence(before)));
}
