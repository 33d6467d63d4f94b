import type { LabelPage } from '@gluten/ocr';

import type { StoredScan } from '../history/stored-scan';
import type { StoredPhoto } from '../labels/stored-photo';
import type { Sql } from '../ports';

export interface SavedHistory {
  scans: StoredScan[];
  dismissed: Dismissals;
}

/** When each notice was last dismissed. */
export type Dismissals = Partial<Record<'limit' | 'backup', string>>;

export async function readHistory(sql: Sql): Promise<SavedHistory> {
  const scans = await sql.all<{ data: string }>('SELECT data FROM scans WHERE NOT deleted ORDER BY rowid');
  const notices = await sql.all<{ name: string; dismissed_at: string }>('SELECT name, dismissed_at FROM notices');
  return {
    scans: scans.map((row) => JSON.parse(row.data) as StoredScan),
    dismissed: Object.fromEntries(notices.map((row) => [row.name, row.dismissed_at])),
  };
}

export async function readPhotos(sql: Sql, scanId: string): Promise<StoredPhoto[]> {
  const rows = await sql.all<{ page: string; jpeg: Uint8Array }>(
    'SELECT page, jpeg FROM photos WHERE scan_id = ? ORDER BY position',
    [scanId],
  );
  return rows.map(({ page, jpeg }) => ({ page: JSON.parse(page) as LabelPage, jpeg }));
}

/** With `photos`, they replace the scan's. Without, it keeps those that it has. */
export async function writeScan(sql: Sql, scan: StoredScan, photos?: readonly StoredPhoto[]): Promise<void> {
  // Not INSERT OR REPLACE, which would delete the row and its photos with it.
  await sql.run('INSERT INTO scans (id, data) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET data = excluded.data', [
    scan.id,
    JSON.stringify(scan),
  ]);
  if (!photos) return;

  await sql.run('DELETE FROM photos WHERE scan_id = ?', [scan.id]);
  for (const [position, { page, jpeg }] of photos.entries()) {
    await sql.run('INSERT INTO photos (scan_id, position, page, jpeg) VALUES (?, ?, ?, ?)', [
      scan.id,
      position,
      JSON.stringify(page),
      jpeg,
    ]);
  }
}

/** A scan marked as deleted keeps its photos, so that undo can restore it whole. */
export async function markDeleted(sql: Sql, ids: readonly string[], deleted: boolean): Promise<void> {
  await sql.run('UPDATE scans SET deleted = ? WHERE id IN (SELECT value FROM json_each(?))', [
    Number(deleted),
    JSON.stringify(ids),
  ]);
}

export async function eraseDeleted(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM scans WHERE deleted');
}

export async function eraseScans(sql: Sql, ids: readonly string[]): Promise<void> {
  await sql.run('DELETE FROM scans WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
}

export async function eraseAllScans(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM scans');
}

export async function writeDismissals(sql: Sql, dismissed: Dismissals): Promise<void> {
  await sql.run('DELETE FROM notices');
  await sql.run('INSERT INTO notices (name, dismissed_at) SELECT key, value FROM json_each(?)', [
    JSON.stringify(dismissed),
  ]);
}
