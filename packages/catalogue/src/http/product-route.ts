import { hash } from 'node:crypto';
import { parseBarcode, printedCode, type Gtin, type GtinCandidates, type ProductRecord } from '@gluten/products';
import type { Context } from 'hono';
import { BARCODE_PROBLEMS } from '../barcode-problems';
import { JSON_HEADERS, jsonReply } from './api-reply';
import { isUnchanged } from './entity-tag';

export interface ProductFinder {
  find(gtin: Gtin): ProductRecord | null;
}

/** Short, so that a corrected recipe or a new product soon gets past every cache. */
const FOUND_CACHING = 'public, max-age=300';
const NOT_FOUND_CACHING = 'public, max-age=60';

function findFirst(products: ProductFinder, [likelier, other]: GtinCandidates): ProductRecord | null {
  return products.find(likelier) ?? (other ? products.find(other) : null);
}

/** `GET /products/:barcode` */
export function answerProduct(context: Context, products: ProductFinder): Response {
  const barcode = parseBarcode(context.req.param('barcode') ?? '');
  if (!barcode.valid) return jsonReply(400, { error: `Invalid barcode: ${BARCODE_PROBLEMS[barcode.problem]}.` });

  const record = findFirst(products, barcode.gtins);
  if (!record) return jsonReply(404, { error: 'Product not found.' }, { 'cache-control': NOT_FOUND_CACHING });

  const body = JSON.stringify({ ...record, barcode: printedCode(record.barcode) });
  const etag = `"${hash('sha1', body, 'base64url')}"`;
  const headers = { ...JSON_HEADERS, 'cache-control': FOUND_CACHING, 'access-control-expose-headers': 'etag', etag };
  return isUnchanged(context, etag) ? new Response(null, { status: 304, headers }) : new Response(body, { headers });
}
