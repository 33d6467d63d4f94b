import { expect, it } from 'vitest';
import { gtinNumber, scratchCatalogue } from './scratch';

const CSV = 'barcode,productName,ingredientText\n012345678905,Crackers,wheat flour\n';

async function servedCatalogue() {
  const catalogue = scratchCatalogue();
  await catalogue.load(CSV);
  return { ...catalogue, url: await catalogue.serve() };
}

it('answers a record that caches can keep and revalidate', async () => {
  const { url } = await servedCatalogue();
  const reply = await fetch(`${url}/products/0012345678905`);
  expect(await reply.json()).toMatchObject({
    barcode: '012345678905',
    productName: 'Crackers',
    ingredientText: 'wheat flour',
  });
  expect(reply.headers.get('cache-control')).toBe('public, max-age=300');
  expect(reply.headers.get('access-control-allow-origin')).toBe('*');
  const headers = { 'if-none-match': reply.headers.get('etag') };
  expect((await fetch(`${url}/products/012345678905`, { headers })).status).toBe(304);
});

it.each([
  ['GET', '/products/9521234567899', 404],
  ['GET', '/products/1234567890123', 400],
  ['GET', "/products/1' OR 1=1", 400],
  ['PUT', '/products/012345678905', 405],
  ['OPTIONS', '/products/012345678905', 204],
  ['GET', '/health', 200],
  ['GET', '/packs/..%2fcatalogue.db', 404],
])('answers %s %s with %i', async (method, path, status) => {
  const { url } = await servedCatalogue();
  expect((await fetch(url + path, { method })).status).toBe(status);
});

it('keeps answering from the old catalogue during an import, and from the new one after it', async () => {
  const { url, store } = await servedCatalogue();
  const statusOf = async (code) => (await fetch(`${url}/products/${code}`)).status;
  await store.update(async (add) => {
    for (let index = 0; index < 5000; index++) {
      add({
        record: { barcode: gtinNumber(index), productName: 'New', brand: null, ingredientText: 'rice' },
        countries: [],
      });
    }
    expect([await statusOf('012345678905'), await statusOf(gtinNumber(0))]).toEqual([200, 404]);
  });
  expect(await statusOf(gtinNumber(0))).toBe(200);
});
