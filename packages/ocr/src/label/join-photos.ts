import { distance } from 'fastest-levenshtein';
import { maxBy, mean, sum } from '../statistics';
import { textOf, type Letter, type Row } from './row';

/** The fewest letters that two rows must share to count as one row seen twice. */
const MIN_ANCHOR = 6;
/** The fewest that two blocks must share in all: "ingredients:" alone proves nothing. */
const MIN_OVERLAP = 18;
/** Letters at the edge of a photo or a tin are often misread, so this many need not agree. */
const FRINGE = 6;

/** The longest run of letters that two rows share: where it starts in each, and its length. */
interface Anchor {
  inFirst: number;
  inSecond: number;
  length: number;
}

interface Alignment {
  /** Row `n` of the second block is row `n + shift` of the first. */
  shift: number;
  anchors: Map<number, Anchor>;
  overlap: number;
}

/** Merges each block of a further photo into the block that it overlaps, whether above, below or sideways. */
export function joinBlocks(known: Row[][], further: Row[][]): Row[][] {
  const blocks = [...known];
  const unmatched: Row[][] = [];
  for (const block of further) {
    const candidates = blocks.map((other, index) => ({ index, other, alignment: align(other, block) }));
    const best = maxBy(candidates, ({ alignment }) => alignment?.overlap ?? 0);
    if (best?.alignment) blocks[best.index] = merge(best.other, block, best.alignment);
    else unmatched.push(block);
  }
  return [...blocks, ...unmatched];
}

function align(first: Row[], second: Row[]): Alignment | null {
  const firstTexts = first.map(comparable);
  const byShift = new Map<number, Alignment>();
  second.map(comparable).forEach((text, index) => {
    firstTexts.forEach((other, otherIndex) => {
      const anchor = findAnchor(other, text);
      if (!anchor || !agreeAround(other, text, anchor)) return;
      const shift = otherIndex - index;
      const alignment = byShift.get(shift) ?? { shift, anchors: new Map(), overlap: 0 };
      alignment.anchors.set(index, anchor);
      alignment.overlap += anchor.length;
      byShift.set(shift, alignment);
    });
  });

  const plausible = [...byShift.values()].filter(({ shift, anchors, overlap }) => {
    const sharedRows = Math.min(first.length, second.length + shift) - Math.max(0, shift);
    return overlap >= MIN_OVERLAP && anchors.size >= sharedRows / 3;
  });
  return maxBy(plausible, ({ overlap }) => overlap) ?? null;
}

/** Of the row's own length, so that offsets hold. */
function comparable(row: Row): string {
  return row.letters.map(({ text }) => (text === '.' ? ',' : text.toLowerCase().charAt(0))).join('');
}

function findAnchor(first: string, second: string): Anchor | null {
  let best: Anchor | null = null;
  for (let inSecond = 0; inSecond < second.length; inSecond++) {
    for (let length: number = (best?.length ?? MIN_ANCHOR - 1) + 1; inSecond + length <= second.length; length++) {
      const inFirst = first.indexOf(second.slice(inSecond, inSecond + length));
      if (inFirst < 0) break;
      best = { inFirst, inSecond, length };
    }
  }
  return best;
}

/** Two rows can share "sugar, " by chance. One row seen twice also agrees wherever both photos show it. */
function agreeAround(first: string, second: string, { inFirst, inSecond, length }: Anchor): boolean {
  const before = Math.min(inFirst, inSecond);
  const after = Math.min(first.length - inFirst, second.length - inSecond);
  const edits = distance(
    first.slice(inFirst - before, inFirst + after),
    second.slice(inSecond - before, inSecond + after),
  );
  return edits <= Math.min(FRINGE, length / 2) + 0.15 * (before + after);
}

function merge(first: Row[], second: Row[], { shift, anchors }: Alignment): Row[] {
  const rows: Row[] = [];
  for (let index = Math.min(0, shift); index < Math.max(first.length, second.length + shift); index++) {
    const one = first[index];
    const other = second[index - shift];
    const anchor = anchors.get(index - shift);
    if (one && other) rows.push(...(anchor ? [splice(one, other, anchor)] : withoutAnchor(one, other)));
    else rows.push(...[one ?? other].filter((row) => row !== undefined));
  }
  // The edge of one photo is no edge where the other goes on.
  return rows.map((row, index) => ({
    ...row,
    above: index === 0 ? row.above : 'clear',
    below: index === rows.length - 1 ? row.below : 'clear',
  }));
}

/** Each side of the anchor comes from the photo that shows more of it. */
function splice(first: Row, second: Row, { inFirst, inSecond, length }: Anchor): Row {
  const sides = [
    { row: first, at: inFirst },
    { row: second, at: inSecond },
  ];
  const heads = sides.map(({ row, at }) => ({ row, letters: row.letters.slice(0, at + length), end: row.start }));
  const tails = sides.map(({ row, at }) => ({ row, letters: row.letters.slice(at + length), end: row.end }));
  const head = maxBy(heads, worth) ?? { row: first, letters: [] };
  const tail = maxBy(tails, worth) ?? { row: first, letters: [] };
  const used = [head.row, tail.row];
  return {
    ...tail.row,
    letters: [...head.letters, ...tail.letters],
    confidence: mean(used.map(({ confidence }) => confidence)),
    start: head.row.start,
    above: first.above === 'clear' ? 'clear' : second.above,
    below: first.below === 'clear' ? 'clear' : second.below,
    hasGlare: used.some(({ hasGlare }) => hasGlare),
    hasUnreadPrint: used.some(({ hasUnreadPrint }) => hasUnreadPrint),
  };
}

function worth({ row, letters, end }: { row: Row; letters: Letter[]; end: Row['end'] }): number {
  const isSound = end.clearance === 'clear' && !row.hasGlare;
  return sum(letters.map(({ confidence }) => 1 + confidence / 4)) + (isSound ? 1 : 0) + (end.squeeze ?? 1);
}

/** One row of the pack, read in two ways that share nothing. */
function withoutAnchor(first: Row, second: Row): Row[] {
  const isHalved = (row: Row): boolean => row.above !== 'clear' || row.below !== 'clear';
  const isScrap = (row: Row, other: Row): boolean =>
    (isHalved(row) && !isHalved(other) && row.confidence < other.confidence) ||
    comparable(other).includes(comparable(row).trim()) ||
    textOf(row).length < MIN_ANCHOR;
  if (isScrap(second, first)) return [first];
  return isScrap(first, second) ? [second] : [first, second];
}
