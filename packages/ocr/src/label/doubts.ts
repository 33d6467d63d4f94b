import type { Span } from '@gluten/engine';
import { mean, median } from '../statistics';
import { PHOTO_DOUBTS, type PhotoDoubt } from '../types';
import type { Paragraph } from './paragraphs';
import { endsSentence, rowAt, textOf, type Row, type RowEnd } from './row';
import type { Section } from './sections';

/** A translation has at least this share of the food words of the longest list. Less is only a part. */
const WHOLE_TRANSLATION = 0.6;
const SHORT_ROW = 0.75;
const SQUEEZED = 0.72;
const VERY_SQUEEZED = 0.55;
const UNSURE_WORD = 0.45;
const UNSURE_ROW = 0.8;

/** A row's end, and whether the word there looks like part of a longer one. */
interface Ending extends RowEnd {
  isBroken: boolean;
  text: string;
}

/** One language's whole list is enough, but every section in that language must be whole. */
export function findDoubts(sections: Section[]): PhotoDoubt[] {
  const foodsIn = ({ list }: Section): number => list.profile.foodWords.length;
  const judged = sections.map((section) => ({ section, doubts: doubtsAbout(section) }));
  const longest = Math.max(...sections.map(foodsIn));

  const hasWholeLanguage = sections.some((section) => {
    const { language } = section.list.profile;
    const others = judged.filter((other) => mayShareLanguage(other.section, language));
    return foodsIn(section) >= WHOLE_TRANSLATION * longest && others.every(({ doubts }) => doubts.length === 0);
  });
  if (hasWholeLanguage) return [];
  return PHOTO_DOUBTS.filter((doubt) => judged.some(({ doubts }) => doubts.includes(doubt)));
}

function mayShareLanguage({ list }: Section, language: string | null): boolean {
  return list.profile.language === language || list.profile.language === null;
}

function doubtsAbout({ list, statements, hasUnreadTail, isInterrupted }: Section): PhotoDoubt[] {
  const parts = [list, ...statements];
  const last = parts.at(-1) ?? list;
  const signs: [PhotoDoubt, boolean][] = [
    ['runsOffFrame', parts.some(leavesBySide) || leavesByTop(list) || leavesByFoot(last, last !== list)],
    ['wrapsRoundPack', !leavesBySide(list) && wrapsRound(list)],
    ['glare', isInterrupted || hasHiddenPart(list) || parts.some(({ rows }) => rows.some((row) => row.hasGlare))],
    ['blurred', hasUnreadTail || parts.some(isBlurred) || statements.some(hasHole)],
  ];
  return signs.filter(([, isShown]) => isShown).map(([doubt]) => doubt);
}

function leavesByTop({ headings, rows }: Paragraph): boolean {
  return headings.length === 0 && rows[0]?.above !== 'clear';
}

function leavesByFoot({ rows, text }: Paragraph, isStatement: boolean): boolean {
  const last = rows.at(-1);
  if (!last || last.below === 'clear') return false;
  if (last.below === 'cut' || !endsSentence(text)) return true;
  if (isStatement) return false;
  // A comma is often read as a full stop. Only a short last row, in a photo trimmed all round, shows that a list has ended.
  const isShort = textOf(last).length < SHORT_ROW * Math.max(...rows.map((row) => textOf(row).length));
  return last.below === 'near' || (rows.length > 1 && (last.isFull || !isShort));
}

function leavesBySide(paragraph: Paragraph): boolean {
  const { starts, ends } = endingsOf(paragraph);
  // A whole heading against the edge shows that the margin is there.
  const marginIsSeen = paragraph.headings[0]?.start === 0 && starts[0]?.clearance !== 'clear';
  const openEnds = ends.filter(({ text }, index) => index < ends.length - 1 || !endsSentence(text));
  return (marginIsSeen ? oftenBroken(starts.slice(1)) : meetsEdge(starts)) || meetsEdge(openEnds);
}

function meetsEdge(endings: Ending[]): boolean {
  const atEdge = endings.filter(({ clearance }) => clearance !== 'clear');
  const cut = atEdge.filter(({ clearance }) => clearance === 'cut');
  if (atEdge.some(({ clearance }) => clearance === 'near')) return true;
  if (cut.length >= 2 || cut.some(({ isBroken }) => isBroken) || (cut.length > 0 && endings.length <= 3)) return true;
  return oftenBroken(atEdge);
}

function oftenBroken(endings: Ending[]): boolean {
  const broken = endings.filter(({ isBroken }) => isBroken).length;
  return broken > 0 && broken >= 0.4 * endings.length;
}

function wrapsRound(list: Paragraph): boolean {
  const { starts, ends } = endingsOf(list);
  const opensAtMargin = list.headings[0]?.start === 0;
  const runningEnds = ends.slice(0, endsSentence(list.text) ? -1 : undefined);
  return (!opensAtMargin && goesOutOfSight(starts, list)) || goesOutOfSight(runningEnds, list);
}

function goesOutOfSight(endings: Ending[], { unknownShare }: Paragraph): boolean {
  const squeeze = median(endings.flatMap((ending) => ending.squeeze ?? [])) || 1;
  const broken = endings.filter(({ isBroken }) => isBroken).length;
  if (squeeze < VERY_SQUEEZED || (squeeze < SQUEEZED && broken > 0)) return true;
  // A fold or a corner cuts words without narrowing them.
  return broken >= 2 && broken >= endings.length * (0.4 + unknownShare);
}

function hasHiddenPart(list: Paragraph): boolean {
  const { starts, ends } = endingsOf(list);
  const heading = list.headings[0];
  // A row may end on a comma well before the margin only where most rows do, as in a list of one item a line.
  const runsOn = list.rows.filter(({ isFull }) => isFull).length > list.rows.length / 2;
  const mayEndEarly = runsOn ? /[.:;。]$/ : /[.,:;。]$/;
  const afterHeading = heading ? rowAt(list.text, heading.start) + 1 : 0;
  const firstFood = rowAt(
    list.text,
    list.profile.foodWords.find(({ start }) => start >= (heading?.end ?? 0))?.start ?? 0,
  );
  return (
    hasHole(list) ||
    starts.slice(afterHeading).some(({ isHidden }) => isHidden) ||
    ends.slice(firstFood).some(({ isHidden, text }) => isHidden && !mayEndEarly.test(text))
  );
}

function hasHole({ rows }: Paragraph): boolean {
  return rows.some(({ letters }) => letters.some(({ isHole }) => isHole));
}

/** Confidence alone proves little. A word that is both uncertain and in no language may have been any word. */
function isBlurred(paragraph: Paragraph): boolean {
  return withUnknownWords(paragraph).some(({ row, unknown }) => {
    const confidenceOf = ({ start, end }: Span): number =>
      mean(row.letters.slice(start, end).map(({ confidence }) => confidence));
    if (row.hasUnreadPrint || (row.confidence < UNSURE_ROW && unknown.length > 0)) return true;
    return unknown.some((word) => confidenceOf(word) < UNSURE_WORD);
  });
}

function endingsOf(paragraph: Paragraph): { starts: Ending[]; ends: Ending[] } {
  const rows = withUnknownWords(paragraph);
  return {
    starts: rows.map(({ row, text, unknown }, index) => {
      const isHyphenated = rows[index - 1]?.text.endsWith('-') ?? false;
      const isScrap = unknown[0]?.start === 0 || /^[b-df-hj-np-tvx]{1,2}\b(?!['’])|^[,.)]/.test(text);
      return { ...row.start, text, isBroken: isScrap && !isHyphenated };
    }),
    ends: rows.map(({ row, text, unknown }) => ({
      ...row.end,
      text,
      isBroken: unknown.at(-1)?.end === text.length || /[\s,][b-df-hj-np-tvx]{1,2}$|\($/.test(text),
    })),
  };
}

/** Each row with its unknown words, as ranges of the row's own text. */
function withUnknownWords({ rows, profile }: Paragraph): { row: Row; text: string; unknown: Span[] }[] {
  let offset = 0;
  return rows.map((row) => {
    const text = textOf(row);
    const unknown = profile.unknownWords
      .map(({ start, end }) => ({ start: Math.max(0, start - offset), end: Math.min(text.length, end - offset) }))
      .filter(({ start, end }) => start < end);
    offset += text.length + 1;
    return { row, text, unknown };
  });
}
