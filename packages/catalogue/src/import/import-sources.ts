import { access } from 'node:fs/promises';
import type { CatalogueEntry } from '../product-row';
import type { ProductStore } from '../store';
import { makeEntries, type ImportDates } from './entry-maker';
import { isUrl, openSource } from './open-source';
import { peek } from './peek';
import { isJsonDocument, isJsonLines, readJsonDocument, readJsonLines } from './read-json';
import { readTable } from './read-table';
import { sourceFailure, sourceLabel } from './source-failure';
import { RowProblem, type RowSink } from './source-row';

export interface SkippedRow {
  source: string;
  /** Such as "line 12". */
  place: string;
  cause: string;
  /** The value at fault, if there is one. */
  detail: string;
}

export interface ImportProgress {
  source: string;
  doneBytes: number;
  totalBytes: number | null;
  imported: number;
}

export interface ImportOptions extends ImportDates {
  encoding?: string;
  onProgress?(progress: ImportProgress): void;
  onSkipped?(row: SkippedRow): void;
}

export interface ImportSummary {
  imported: number;
  /** Imported rows of a public export that have no date, and so cannot clear a product. */
  undated: number;
  skippedByCause: Map<string, number>;
  /** Fields of the owner's files that were not recognised. */
  ignoredFields: Set<string>;
  /** The credits that the imported rows ask for. */
  attributions: Set<string>;
}

/** Enough to hold the first line of any real export. */
const HEAD_CHARACTERS = 1_000_000;

/** Keeps a summary's lists small whatever the file holds. */
const MAX_NAMES = 20;

function remember(names: Set<string>, name: string): void {
  if (names.size < MAX_NAMES) names.add(name);
}

/** The format is told from the content, never from the name. */
async function readSource(text: AsyncIterable<string>, sink: RowSink): Promise<void> {
  const peeked = await peek(text, HEAD_CHARACTERS);
  const head = peeked.head.join('');
  if (isJsonLines(head)) return readJsonLines(peeked.all, sink);
  return isJsonDocument(head) ? readJsonDocument(peeked.all, head, sink) : readTable(peeked.all, head, sink);
}

function createSink(
  source: string,
  add: (entry: CatalogueEntry) => void,
  summary: ImportSummary,
  options: ImportOptions,
): RowSink {
  return {
    row(product, unit, position) {
      const entries = product instanceof RowProblem ? product : makeEntries(product, options);
      if (entries instanceof RowProblem) {
        const { cause, detail } = entries;
        summary.skippedByCause.set(cause, (summary.skippedByCause.get(cause) ?? 0) + 1);
        options.onSkipped?.({ source, place: `${unit} ${position}`, cause, detail });
        return;
      }

      entries.forEach(add);
      const { updatedAt, attribution } = entries[0]?.record ?? {};
      summary.imported += 1;
      if (!updatedAt) summary.undated += 1;
      if (attribution) remember(summary.attributions, attribution);
    },
    ignoredFields(names) {
      for (const name of names) remember(summary.ignoredFields, name);
    },
  };
}

async function importSource(
  source: string,
  add: (entry: CatalogueEntry) => void,
  summary: ImportSummary,
  options: ImportOptions,
): Promise<void> {
  const label = sourceLabel(source);
  const finished = new AbortController();
  const text = openSource(source, {
    encoding: options.encoding,
    signal: finished.signal,
    onBytes: (doneBytes, totalBytes) => {
      options.onProgress?.({ source: label, doneBytes, totalBytes, imported: summary.imported });
    },
  });
  try {
    await readSource(text, createSink(label, add, summary, options));
  } catch (error) {
    throw sourceFailure(source, error);
  } finally {
    finished.abort();
  }
}

/** Finds a mistyped name at once, not after an hour's download. */
export async function checkFilesExist(sources: readonly string[]): Promise<void> {
  for (const file of sources.filter((source) => !isUrl(source))) {
    await access(file).catch((error: unknown) => Promise.reject(sourceFailure(file, error)));
  }
}

/** Adds the products of every source in one transaction: if any source is broken, nothing changes. */
export async function importSources(
  store: ProductStore,
  sources: readonly string[],
  options: ImportOptions,
): Promise<ImportSummary> {
  const summary: ImportSummary = {
    imported: 0,
    undated: 0,
    skippedByCause: new Map(),
    ignoredFields: new Set(),
    attributions: new Set(),
  };
  await store.update(async (add) => {
    for (const source of sources) await importSource(source, add, summary, options);
  });
  return summary;
}
