/** One product as a file gives it, before any check. Every field is empty when the file has nothing for it. */
export interface SourceProduct {
  code: string;
  productName: string;
  brand: string;
  ingredientText: string;
  allergens: string;
  traces: string;
  language: string;
  countries: string;
  date: string;
  /** Set for a public export, whose undated rows never clear a product. */
  attribution: string;
}

/** Why a row is left out. The summary counts by `cause`, so what is particular to the row goes in `detail`. */
export class RowProblem {
  constructor(
    readonly cause: string,
    readonly detail = '',
  ) {}
}

/** Receives what a reader finds. */
export interface RowSink {
  /** `position` counts lines, or the items of a JSON document. */
  row(product: SourceProduct | RowProblem, unit: 'line' | 'item', position: number): void;
  ignoredFields(names: readonly string[]): void;
}

export type Fields = Record<string, unknown>;

/** How one layout's fields become a product. */
export interface Layout {
  /** Whether `toProduct` reads this field. A table's other cells are not copied. */
  reads(name: string): boolean;
  toProduct(fields: Fields): SourceProduct | RowProblem;
}

/** Bounded, since JSON can nest lists deeper than the stack. */
const DEEPEST_LIST = 8;

/** A list's items, with those of the lists inside it. Any other value is its own one item. */
export function itemsOf(value: unknown): unknown[] {
  return [value].flat(DEEPEST_LIST);
}

function itemText(item: unknown): string {
  if (typeof item === 'string') return (item.includes('\0') ? item.replaceAll('\0', ' ') : item).trim();
  return typeof item === 'number' ? String(item) : '';
}

/** A cell or JSON value as text. Lists are joined, and NUL, which ends a string in SQLite, becomes a space. */
export function textOf(value: unknown): string {
  return Array.isArray(value) ? itemsOf(value).map(itemText).filter(Boolean).join(', ') : itemText(value);
}
