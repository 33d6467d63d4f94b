import type { Mode, Verdict } from '@gluten/engine';
import { codeKind, type Gtin, type LookupFailure, type ProductRecord } from '@gluten/products';

import type { Scan, ScanDoubt } from '../scan';

/**
 * What is kept of a scan: all that its verdict rests on, and no verdict to go stale. The database and the backup
 * both hold this shape, so a change to it needs a new format version of each.
 */
export interface StoredScan {
  id: string;
  createdAt: string;
  updatedAt: string;
  scannedAt: string;
  source: Scan['source'];
  deviceLanguages: string[];

  name: string | null;
  notes: string | null;
  starred: boolean;
  /** When the user last changed one of those three. */
  annotatedAt: string | null;

  code: ScannedCode | null;
  record: KnownRecord | null;
  label: Label | null;
  /** The record's warnings as they were when the user removed them. A later record brings them back. */
  removedWarnings: { allergens: string; traces: string; at: string } | null;
  recipeChange: Scan['recipeChange'];
  /** The verdicts at the time that the user last saw the result. */
  seen: Record<Mode, Verdict> | null;
}

export interface ScannedCode {
  gtin: Gtin;
  /** The other product that eight typed digits may mean. */
  alternative: Gtin | null;
  /** Why there is no record. */
  problem: LookupFailure | 'notFound' | 'otherProduct' | null;
  /** For a code that products share: what the user has said is the product in hand, since it was last scanned. */
  confirmed: 'nothing' | 'label' | 'record';
}

export interface KnownRecord {
  product: ProductRecord;
  source: 'remote' | 'cache' | 'pack' | 'bundled';
  fetchedAt: string | null;
}

/** The user's own text, photographed or typed. */
export interface Label {
  text: string;
  surroundingText: string;
  /** Kept when the user confirms the text, so that withdrawing the confirmation brings them back. */
  doubts: ScanDoubt[];
  confirmedComplete: boolean;
  language: string | null;
  /** When the text was taken from a pack. Editing it does not make it younger. */
  readAt: string;
  savedAt: string;
  photoCount: number;
}

export function newScan(start: Pick<StoredScan, 'id' | 'createdAt' | 'source' | 'deviceLanguages'>): StoredScan {
  return {
    ...start,
    updatedAt: start.createdAt,
    scannedAt: start.createdAt,
    name: null,
    notes: null,
    starred: false,
    annotatedAt: null,
    code: null,
    record: null,
    label: null,
    removedWarnings: null,
    recipeChange: null,
    seen: null,
  };
}

/** Chains reuse these codes, so one of them may have several scans. Any other code has at most one. */
export function isReusedCode(gtin: Gtin): boolean {
  const kind = codeKind(gtin);
  return kind === 'shop' || kind === 'weight';
}

/** Named, annotated or starred, or a label linked to a barcode. Such a scan is never pruned or overwritten. */
export function holdsUsersWork({ name, notes, starred, code, label }: StoredScan): boolean {
  return name !== null || notes !== null || starred || (code !== null && label !== null);
}
