import fc from 'fast-check';
import { expect, it } from 'vitest';
import { launchPhone } from './harness';

async function phoneWithBackup() {
  const phone = await launchPhone();
  const { id } = await phone.photograph('Zutaten: Reis, Zucker, Gerstenmalzextrakt.');
  await phone.app.history.update(id, { productName: '=1+1', userNotes: 'Müsli "fein"\n麦', starred: true });
  await phone.scanBarcode('012345678905');
  await phone.app.backup.create();
  return phone;
}

it('moves every scan and photo to another phone, and changes nothing the second time', async () => {
  const source = await phoneWithBackup();
  const target = await launchPhone({ file: source.file });
  const own = await target.type('rice, sugar, sunflower oil');
  expect(await target.app.backup.restore()).toEqual({ status: 'restored', added: 2, updated: 0, unchanged: 0 });
  expect(await target.app.backup.restore()).toEqual({ status: 'restored', added: 0, updated: 0, unchanged: 2 });

  const restored = (await target.scans()).filter(({ id }) => id !== own.id);
  expect(restored).toEqual(await source.scans());
  const { id } = restored.find(({ photoCount }) => photoCount > 0)!;
  expect(await target.app.history.loadPhotos(id)).toEqual(await source.app.history.loadPhotos(id));
});

it.each([
  ['newerFormat', (text) => text.replace('"version":1', '"version":2')],
  ['notABackup', () => 'barcode,name\n'],
  ['notABackup', () => ''],
  ['damaged', (text) => text.slice(0, text.trimEnd().lastIndexOf('\n') + 1)],
  ['damaged', (text) => text.replaceAll('Gersten', 'Hirsen')],
])('refuses a file as %s, and keeps none of it', async (cause, spoil) => {
  const { file } = await phoneWithBackup();
  const target = await launchPhone({ file: Buffer.from(spoil(file.toString())) });
  expect(await target.app.backup.restore()).toEqual({ status: 'refused', cause });
  expect([target.count('scans'), target.count('photos')]).toEqual([0, 0]);
});

it('restores a file that gained Windows line ends or a byte-order mark on its way', async () => {
  const { file } = await phoneWithBackup();
  const target = await launchPhone({ file: Buffer.from(`\ufeff${file.toString().replaceAll('\n', '\r\n')}\r\n`) });
  expect(await target.app.backup.restore()).toMatchObject({ status: 'restored', added: 2 });
});

it('refuses a backup with any one byte changed', async () => {
  const { file } = await phoneWithBackup();
  const target = await launchPhone();
  await fc.assert(
    fc.asyncProperty(fc.nat(file.length - 2), fc.integer({ min: 1, max: 255 }), async (at, bits) => {
      target.file = Buffer.from(file);
      target.file[at] ^= bits;
      expect((await target.app.backup.restore()).status).toBe('refused');
      expect(target.count('scans')).toBe(0);
    }),
    { seed: 7, numRuns: 300 },
  );
});

it('exports a name such as =1+1 as text', async () => {
  const phone = await phoneWithBackup();
  const headings = new Proxy({}, { get: (_, column) => column });
  await phone.app.backup.exportCsv({ headings, verdict: (scan) => scan.analysis.verdict, reason: () => '' });
  expect(phone.file.toString()).toContain(`,"'=1+1","","","contains"`);
  expect(phone.file.toString()).toContain('"Müsli ""fein""\n麦"');
});
