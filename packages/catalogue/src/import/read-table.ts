import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { CatalogueError } from '../catalogue-error';
import { unreadOwnerFields } from './formats';
import { cutOffAt, readLines } from './read-lines';
import { RowProblem, type Fields, type Layout, type RowSink, type SourceProduct } from './source-row';
import { asFields, findHeader, LINE_BREAK, type TableHeader } from './table-header';

const MAX_ROW_CHARACTERS = 1_000_000;

/** Turns rows of cells into products, by the names in the header row. */
class Columns {
  private readonly read: [index: number, name: string][];
  /** Spreadsheets pad the header with empty cells too, and those are not columns. */
  readonly count: number;

  constructor(
    names: readonly string[],
    private readonly layout: Layout,
  ) {
    this.count = names.findLastIndex(Boolean) + 1;
    this.read = [...names.entries()].filter(([, name]) => layout.reads(name));
    const repeated = this.read.find(([index, name]) => name && names.indexOf(name) !== index);
    if (repeated) throw new CatalogueError(`It has two columns named "${repeated[1]}". Remove or rename one.`);
  }

  toProduct(cells: readonly string[]): SourceProduct | RowProblem {
    // An unquoted comma splits an ingredient list, and the grain may be in the part that would be dropped.
    if (cells.slice(this.count).some((cell) => cell.trim())) {
      return new RowProblem('it has more cells than the header; put quotes round text that holds the separator');
    }
    const fields: Fields = {};
    for (const [index, name] of this.read) fields[name] = cells[index] ?? '';
    return this.layout.toProduct(fields);
  }
}

/** Open Food Facts' full export quotes nothing, so a quotation mark in it is only a character. */
function isUnquotedExport({ delimiter, names }: TableHeader): boolean {
  return delimiter === '\t' && 'creator' in names && 'last_modified_t' in names;
}

function readUnquoted(text: AsyncIterable<string>, header: TableHeader, sink: RowSink): Promise<void> {
  let columns: Columns | undefined;
  return readLines(text, (line, lineNumber, isEnded) => {
    if (lineNumber < header.lineNumber || line.trim() === '') return;
    const cells = line.split('\t');
    if (!columns) {
      columns = new Columns(cells.map(trim), header.layout);
    } else if (cells.length >= columns.count) {
      sink.row(columns.toProduct(cells), 'line', lineNumber);
    } else {
      if (!isEnded) throw cutOffAt(lineNumber);
      sink.row(new RowProblem('it has fewer cells than the header'), 'line', lineNumber);
    }
  });
}

function trim(cell: string): string {
  return cell.trim();
}

async function* startingAt(offset: number, text: AsyncIterable<string>): AsyncGenerator<string> {
  let toSkip = offset;
  for await (const chunk of text) {
    if (toSkip < chunk.length) yield chunk.slice(toSkip);
    toSkip = Math.max(0, toSkip - chunk.length);
  }
}

function lineCount(cells: readonly string[]): number {
  return cells.reduce((count, cell) => count + (cell.match(LINE_BREAK)?.length ?? 0), 1);
}

async function readQuoted(text: AsyncIterable<string>, header: TableHeader, sink: RowSink): Promise<void> {
  let columns: Columns | undefined;
  let lineNumber = header.lineNumber;

  function readRow(cells: string[]): null {
    if (!columns) {
      columns = new Columns(cells.map(trim), header.layout);
      sink.ignoredFields(unreadOwnerFields(asFields(cells.map(trim))));
    } else if (cells.some(trim)) {
      sink.row(columns.toProduct(cells), 'line', lineNumber);
    }
    lineNumber += lineCount(cells);
    return null;
  }

  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: header.delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_CHARACTERS,
    on_record: readRow,
  });
  try {
    await pipeline(startingAt(header.offset, text), parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CatalogueError(`The row on line ${lineNumber} never ends: a quotation mark is not closed.`);
  }
}

/** Reads comma-, semicolon- or tab-separated text, from its header row on. */
export function readTable(text: AsyncIterable<string>, head: string, sink: RowSink): Promise<void> {
  const header = findHeader(head);
  return isUnquotedExport(header) ? readUnquoted(text, header, sink) : readQuoted(text, header, sink);
}
