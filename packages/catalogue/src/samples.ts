import { BUNDLED_PRODUCTS, recordsOf, type ProductRecord } from '@gluten/products';
import serverSamples from './server-samples.json';

/** Fictitious products: those inside the app, and a few that only the server knows. */
export const SAMPLE_PRODUCTS: readonly ProductRecord[] = [...BUNDLED_PRODUCTS, ...recordsOf(serverSamples)];
