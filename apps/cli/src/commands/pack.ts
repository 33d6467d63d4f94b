import { join } from 'node:path';
import { buildPack, packsFolder, ProductStore } from '@gluten/catalogue';
import { counted, fileSize } from '../terminal/text';

export interface PackOptions {
  db: string;
  name: string;
  country?: string;
  language?: string;
}

export async function pack({ db, ...request }: PackOptions): Promise<void> {
  const store = new ProductStore(db);
  try {
    const { name, productCount, bytes } = await buildPack(store, request);
    const size = `${fileSize(bytes)}, ${Math.round(bytes / productCount)} bytes a product`;
    console.log(`Built the pack "${name}": ${counted(productCount, 'product')}, ${size}.`);
    console.log(`Its files are in ${join(packsFolder(store), name)}, and serve offers it from there.`);
  } finally {
    store.close();
  }
}
