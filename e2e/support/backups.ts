import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { App } from './app';

export interface PastScan {
  text: string;
  name?: string;
  notes?: string;
  starred?: boolean;
  /** Gives the scan a photo of about this size. */
  photoBytes?: number;
  photoCount?: number;
}

const PHOTO = { width: 60, height: 80 };
const jpeg = await sharp({ create: { ...PHOTO, channels: 3, background: 'wheat' } })
  .jpeg()
  .toBuffer();

function toEntry(
  { text, name, notes, starred = false, photoBytes, photoCount = 1 }: PastScan,
  minutesAgo: number,
): object {
  const at = new Date(Date.now() - minutesAgo * 60_000).toISOString();
  const page = { reading: { version: 1, ...PHOTO, quarterTurns: 0, lines: [], glare: [] }, crop: null };
  const photos = Array.from({ length: photoBytes ? photoCount : 0 }, (_, index) => ({
    page,
    jpeg: Buffer.concat([jpeg, Buffer.of(index)], photoBytes).toString('base64'),
  }));
  const unknowns = { code: null, record: null, removedWarnings: null, recipeChange: null, seen: null };
  const label = { text, surroundingText: '', doubts: [], confirmedComplete: false, language: null };
  const scan = {
    id: randomUUID(),
    createdAt: at,
    updatedAt: at,
    scannedAt: at,
    source: photoBytes ? 'photo' : 'manual',
    deviceLanguages: ['en'],
    name: name ?? null,
    notes: notes ?? null,
    starred,
    annotatedAt: name || notes || starred ? at : null,
    label: { ...label, readAt: at, savedAt: at, photoCount: photos.length },
    ...unknowns,
  };
  return { scan, photos };
}

/** A backup in format version 1, written without the app's code. The scans are oldest first, and in ASCII. */
export function writeBackup(scans: readonly PastScan[]): Buffer {
  const header = { format: 'gluten-scanner-backup', version: 1, createdAt: new Date().toISOString() };
  const entries = scans.map((scan, index) => toEntry(scan, scans.length - index));
  const lines = [header, ...entries].map((value) => JSON.stringify(value));
  const checksum = lines.reduce(
    (before, line) =>
      createHash('sha256')
        .update(before + line)
        .digest('base64'),
    '',
  );
  return Buffer.from([...lines, JSON.stringify({ checksum }), ''].join('\n'));
}

// Both start on the backup screen.

export async function download({ page }: App, button: string): Promise<Buffer> {
  const pressed = page.getByRole('button', { name: button }).click();
  const [file] = await Promise.all([page.waitForEvent('download', { timeout: 120_000 }), pressed]);
  return readFile(await file.path());
}

export async function restore(app: App, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.button('Restore a backup').click()]);
  await chooser.setFiles({ name: 'backup.jsonl', mimeType: 'application/octet-stream', buffer });
}
