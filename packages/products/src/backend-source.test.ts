import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { BackendProductSource } from './backend-source';

const GTIN = '00012345678905';
const record = { barcode: '012345678905', productName: 'Crackers', brand: null, ingredientText: 'wheat flour' };

async function lookUp(handler) {
  const server = createServer((request, response) => handler(response, request)).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close().closeAllConnections());
  await once(server, 'listening');
  return new BackendProductSource({ apiBase: `http://127.0.0.1:${server.address().port}`, timeoutMs: 1000 }).lookup(
    GTIN,
  );
}

it('asks for the printed code and reads the record', async () => {
  const lookup = await lookUp((response, { url }) => response.end(JSON.stringify({ ...record, productName: url })));
  expect(lookup).toMatchObject({ status: 'found', record: { barcode: GTIN, productName: '/products/012345678905' } });
});

it.each([
  ['never answers', 'couldNotAsk', () => undefined],
  ['stalls half way', 'couldNotAsk', (response) => response.write('{"barcode":')],
  ['resets', 'couldNotAsk', (response) => response.socket.resetAndDestroy()],
  ['fails', 'couldNotAsk', (response) => response.writeHead(502).end()],
  ['limits the rate', 'busy', (response) => response.writeHead(429).end()],
  ['forbids', 'busy', (response) => response.writeHead(403).end()],
  ['is a captive portal', 'badReply', (response) => response.end('<html>Sign in</html>')],
  ['sends wrong types', 'badReply', (response) => response.end(JSON.stringify({ ...record, ingredientText: 7 }))],
  ['sends too much', 'badReply', (response) => response.end(JSON.stringify(record).padEnd(1_000_000))],
  [
    'sends another product',
    'notFound',
    (response) => response.end(JSON.stringify({ ...record, barcode: '9521234567899' })),
  ],
])('a server that %s gives %s', async (_, status, handler) => {
  expect(await lookUp(handler)).toEqual({ status });
});
