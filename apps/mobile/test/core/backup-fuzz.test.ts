import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LineReader } from '@/core/backup/lines';
import { launchPhone } from './harness';

const [header, ...entries] = readFileSync(new URL('fixtures/backup-1.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .slice(0, -1)
  .map((line) => JSON.parse(line));

/** With the right checksum, so that the contents are what is judged. */
function sealed(values: unknown[]): Buffer {
  const escape = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  const lines = [header, ...values].map((value) => JSON.stringify(value).replace(/[^ -~]/g, escape));
  const digest = (text: string) => createHash('sha256').update(text).digest('base64');
  const checksum = lines.reduce((before, line) => digest(before + line), '');
  return Buffer.from([...lines, JSON.stringify({ checksum })].join('\n'));
}

function pathsIn(value: unknown): string[][] {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, inner]) => [[key], ...pathsIn(inner).map((path) => [key, ...path])]);
}

const valueAt = (root: unknown, path: string[]) => path.reduce((value, key) => value[key], root);
const PATHS = pathsIn(entries);
const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom(undefined, '', '1', -1, 0.5, 1e308, '+275760-09-13T00:00:00.000Z', '0000-01-01', '__proto__'),
  fc.constantFrom(...PATHS).map((path) => valueAt(entries, path)),
);

it('refuses a backup with any one odd value whole, or restores scans that can be shown and backed up again', async () => {
  const outcomes = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...PATHS), oddValue, async (path, value) => {
      const changed = structuredClone(entries);
      valueAt(changed, path.slice(0, -1))[path.at(-1)] = value;
      const phone = await launchPhone({ file: sealed(changed.filter((entry) => entry !== undefined)) });
      const outcome = await phone.app.backup.restore();
      outcomes.add(outcome.status);
      if (outcome.status !== 'restored') {
        expect([outcome, phone.count('scans')]).toEqual([{ status: 'refused', cause: 'damaged' }, 0]);
        return;
      }

      const scans = await phone.scans();
      expect(scans).toHaveLength(phone.count('scans'));
      for (const { id, photoCount, ingredientText, analysis } of scans) {
        const photos = await phone.app.history.loadPhotos(id);
        expect(photos).toHaveLength(photoCount);
        expect(await phone.app.history.locate(photos, ingredientText, analysis.matches)).toHaveLength(
          analysis.matches.length,
        );
      }
      expect(await phone.app.backup.create()).toBe('done');
      expect(await phone.app.backup.restore()).toMatchObject({ status: 'restored', added: 0, updated: 0 });
    }),
    { seed: 11, numRuns: 300 },
  );
  expect(outcomes).toEqual(new Set(['restored', 'refused']));
});

it('refuses any bytes that follow a true header', async () => {
  const phone = await launchPhone();
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json().map(Buffer.from)), async (bytes) => {
      phone.file = Buffer.concat([Buffer.from(`${JSON.stringify(header)}\n`), bytes]);
      expect(await phone.app.backup.restore()).toEqual({ status: 'refused', cause: 'damaged' });
    }),
    { seed: 11 },
  );
});

it('reads the same lines wherever its chunks happen to end', async () => {
  const piece = fc.oneof(
    fc.constantFrom('\n', '\r\n', ' ', 'a'),
    fc.integer({ min: -3, max: 3 }).map((extra) => 'x'.repeat(256 * 1024 + extra)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 12 }), async (pieces) => {
      const text = pieces.join('');
      const bytes = Buffer.from(text);
      const read = async (offset: number, length: number) => bytes.subarray(offset, offset + length);
      const reader = new LineReader({ size: bytes.length, read, close: () => undefined });
      const lines = [];
      for (let line; (line = await reader.next(Infinity)) !== null;) lines.push(line);
      expect(lines).toEqual(text.split('\n').flatMap((line) => line.trim() || []));
    }),
    { seed: 11, numRuns: 40 },
  );
});
