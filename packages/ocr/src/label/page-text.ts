import { groupIntoBlocks } from '../layout/blocks';
import type { PageReading } from '../types';
import { piecesOf, spellOut } from './pieces';

/** All the print of a page in reading order, a row to a line. For print that is no ingredient list, such as a menu. */
export function pageText(reading: PageReading): string {
  return groupIntoBlocks(piecesOf(reading).inside)
    .flat()
    .map((row) => spellOut(row.flatMap(({ words }) => words)))
    .filter((row) => row !== '')
    .join('\n');
}
