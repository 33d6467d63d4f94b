import { boundedGet, catalogueUrl, type Fetch } from './bounded-get';
import { printedCode, type Gtin } from './gtin';
import { parseJson } from './parse-json';
import { productRecordSchema } from './record-schema';
import type { Lookup, ProductSource } from './source';

const TIMEOUT_MS = 6_000;

/** Above the largest record that the field limits allow. */
const MAX_REPLY_BYTES = 256 * 1024;

export interface BackendOptions {
  /** The catalogue's address, or null when this build has none. */
  apiBase: string | null;
  fetch?: Fetch;
  timeoutMs?: number;
}

/** Asks the app's own catalogue: `GET <apiBase>/products/<barcode>`. */
export class BackendProductSource implements ProductSource {
  constructor(private readonly options: BackendOptions) {}

  async lookup(gtin: Gtin): Promise<Lookup> {
    const { apiBase, fetch, timeoutMs = TIMEOUT_MS } = this.options;
    if (apiBase === null) return { status: 'noCatalogue' };

    const url = catalogueUrl(apiBase, `products/${printedCode(gtin)}`);
    const reply = await boundedGet(url, { fetch, timeoutMs, maxBytes: MAX_REPLY_BYTES });
    if (reply.status !== 'ok') return reply;

    const record = parseJson(productRecordSchema, reply.body);
    if (!record) return { status: 'badReply' };
    return record.barcode === gtin ? { status: 'found', record } : { status: 'notFound' };
  }
}
