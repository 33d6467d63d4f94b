import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { checkDigit } from '@gluten/products';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { importSources } from '../src';
import { parseBarcodeCell } from '../src/import/barcode-cell';
import { gtinNumber, NOW, scratchCatalogue } from './scratch';

const HEADER = 'barcode,productName,ingredientText\n';
const csvRow = (index, text) => `${gtinNumber(index)},Puffs,${text}\n`;

it('keeps a list at the limit, skips a longer one, and refuses a row over 16 MB', async () => {
  const { load, skipped } = scratchCatalogue();
  const rows = [20_000, 20_001, 2_000_000].map((length, index) => csvRow(index, 'a'.repeat(length)));
  expect((await load(HEADER + rows.join(''))).imported).toBe(1);
  expect(skipped.map(({ place }) => place)).toEqual(['line 3', 'line 4']);
  await expect(load(HEADER + csvRow(0, 'a'.repeat(17 * 2 ** 20)))).rejects.toThrow(/line 2 is longer than 16 MB/);
});

it('reads lists inside lists, and skips a row that nests them without end', async () => {
  const { load, store, skipped } = scratchCatalogue();
  const row = (index, depth) =>
    `{"barcode":"${gtinNumber(index)}","traces":${'['.repeat(depth)}"wheat"${']'.repeat(depth)}}\n`;
  await load(row(0, 2) + row(1, 50_000));
  expect(store.find(gtinNumber(0)).traces).toBe('wheat');
  expect(skipped).toMatchObject([{ place: 'line 2', cause: 'a field is not text' }]);
});

it.each<[string, RequestListener, RegExp]>([
  [
    'stops half way',
    ({ socket }, reply) => reply.write(HEADER + csvRow(1, 'rice'), () => socket.end()),
    /download failed/,
  ],
  ['does not speak HTTP', ({ socket }) => socket.end('hello\r\n\r\n'), /download failed/],
  ['sends a page', (_, reply) => reply.end('<html>Sign in</html>'), /web page/],
  ['is down', (_, reply) => reply.writeHead(503).end(), /HTTP 503/],
])('imports nothing from a server that %s', async (_, listener, message) => {
  const { load, store } = scratchCatalogue();
  await load(HEADER + csvRow(0, 'rice'));
  const server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  await expect(importSources(store, [`http://127.0.0.1:${server.address().port}`], { now: NOW })).rejects.toThrow(
    message,
  );
  expect(store.count()).toBe(1);
});

it('makes nothing but a valid GTIN of any cell', () => {
  const cell = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^(?:'|=")?[\d ,.]{5,16}(?:"|E\+\d)?$/));
  fc.assert(
    fc.property(cell, (text) => {
      const gtins = parseBarcodeCell(text);
      if (!Array.isArray(gtins)) return gtins.cause !== '';
      return gtins.every((gtin) => /^\d{14}$/.test(gtin) && Number(gtin[13]) === checkDigit(gtin.slice(0, 13)));
    }),
    { seed: 12, numRuns: 2000 },
  );
});
