import { CatalogueError } from '../catalogue-error';
import { RowProblem, type Fields, type Layout, type SourceProduct } from './source-row';

/** Turns a table's rows into products, by the names in its header row. */
export class Columns {
  readonly names: readonly string[];
  /** Spreadsheets pad the header with empty cells too, and those are not columns. */
  readonly count: number;
  private readonly read: [index: number, name: string][];
  private widestRow: number | undefined;

  constructor(
    header: readonly string[],
    private readonly layout: Layout,
  ) {
    this.names = header.map((name) => name.trim());
    this.count = this.names.findLastIndex(Boolean) + 1;
    this.read = [...this.names.entries()].filter(([, name]) => name && layout.reads(name));
    const repeated = this.read.find(([index, name]) => this.names.indexOf(name) !== index);
    if (repeated) throw new CatalogueError(`It has two columns named "${repeated[1]}". Remove or rename one.`);
  }

  toProduct(cells: readonly string[]): SourceProduct | RowProblem {
    if (this.isTooWide(cells)) {
      return new RowProblem('it has more cells than the header; put quotes round text that holds the separator');
    }
    const fields: Fields = {};
    for (const [index, name] of this.read) fields[name] = cells[index] ?? '';
    return this.layout.toProduct(fields);
  }

  /** An unquoted comma splits an ingredient list, and the grain may be in the part that would be lost. */
  private isTooWide(cells: readonly string[]): boolean {
    // Some programs end every row but the header with a separator. The first row shows whether this one does.
    this.widestRow ??= this.names.length + (cells.length === this.names.length + 1 ? 1 : 0);
    return cells.length > this.widestRow || cells.slice(this.count).some((cell) => cell.trim());
  }
}
