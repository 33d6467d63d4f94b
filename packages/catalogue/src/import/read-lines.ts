import { CatalogueError } from '../catalogue-error';

export const MAX_LINE_MEGABYTES = 16;

/** Calls `onLine` for every line, counted from 1. `isEnded` is false for a last line with no line break. */
export async function readLines(
  text: AsyncIterable<string>,
  onLine: (line: string, lineNumber: number, isEnded: boolean) => void,
): Promise<void> {
  let rest = '';
  let lineNumber = 0;
  for await (const chunk of text) {
    const lines = chunk.split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop() ?? '';
    for (const line of lines) onLine(line, ++lineNumber, true);

    if (rest.length > MAX_LINE_MEGABYTES * 2 ** 20) {
      throw new CatalogueError(`Line ${lineNumber + 1} is longer than ${MAX_LINE_MEGABYTES} MB.`);
    }
  }
  if (rest) onLine(rest, lineNumber + 1, false);
}

export function cutOffAt(lineNumber: number): CatalogueError {
  return new CatalogueError(`It ends in the middle of line ${lineNumber}, so it is incomplete.`);
}
