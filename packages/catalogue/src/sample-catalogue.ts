import { join } from 'node:path';
import { buildPack } from './pack-builder';
import { SAMPLE_PRODUCTS } from './samples';
import { ProductStore } from './store';

/** Writes a catalogue of the sample products into `folder`, with a pack of them. */
export async function createSampleCatalogue(folder: string): Promise<ProductStore> {
  const store = new ProductStore(join(folder, 'samples.db'), { create: true });
  await store.update((add) => SAMPLE_PRODUCTS.forEach((record) => add({ record, countries: [] })));
  await buildPack(store, { name: 'samples' });
  return store;
}
