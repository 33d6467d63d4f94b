import { CatalogueError } from '../catalogue-error';
import { isProductHeader, layoutOf } from './formats';
import type { Fields, Layout } from './source-row';

const DELIMITERS = ['\t', ';', ',', '|'];
const LINES_TO_SEARCH = 100;

export const LINE_BREAK = /\r\n|\n|\r/g;

export interface TableHeader {
  /** Counted from 1. Titles and empty rows may come before it. */
  lineNumber: number;
  /** Where its line starts in the text. */
  offset: number;
  delimiter: string;
  /** The column names, as keys. */
  names: Fields;
  layout: Layout;
}

export function asFields(names: readonly string[]): Fields {
  return Object.fromEntries(names.map((name) => [name, '']));
}

/** Finds the row that names the columns, and with it the delimiter. */
export function findHeader(head: string): TableHeader {
  let offset = 0;
  for (const [index, line] of head.split(LINE_BREAK, LINES_TO_SEARCH).entries()) {
    offset = head.indexOf(line, offset);
    for (const delimiter of DELIMITERS) {
      const names = asFields(line.split(delimiter).map((name) => name.replaceAll('"', '').trim()));
      if (isProductHeader(names)) return { lineNumber: index + 1, offset, delimiter, names, layout: layoutOf(names) };
    }
    offset += line.length;
  }

  if (head.trim() === '') throw new CatalogueError('It is empty.');
  if (head.trimStart().startsWith('<')) throw new CatalogueError('It is a web page or XML, not a list of products.');
  throw new CatalogueError(
    'It is not JSON, and has no header row that names a "barcode" column and a "productName" or "ingredientText" column.',
  );
}
