import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { createPhotoReader } from '.';

const folder = mkdtempSync(join(tmpdir(), 'photos-'));
afterAll(() => rmSync(folder, { recursive: true }));

const noise = { type: 'gaussian', mean: 128, sigma: 40 };
const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white', noise } });

async function claimingSize(width, height) {
  const png = await picture(8, 8).png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  return png;
}

it.each([
  ['notAnImage', async () => 'Ingredients: wheat'],
  ['notAnImage', async () => ''],
  ['truncated', async () => (await picture(400, 400).jpeg().toBuffer()).subarray(0, 20_000)],
  ['tooManyPixels', () => claimingSize(9000, 8000)],
  ['tooManyBytes', () => picture(8, 8).jpeg().toBuffer()],
])('refuses a file as %s before it loads the models', async (code, content) => {
  const path = join(folder, 'photo');
  writeFileSync(path, await content());
  if (code === 'tooManyBytes') truncateSync(path, 41 * 2 ** 20);
  await expect(createPhotoReader({ modelFolder: folder }).read(path)).rejects.toMatchObject({ code });
});
