import { VERDICTS } from '@gluten/engine';
import { PHOTO_DOUBTS, type LabelPage } from '@gluten/ocr';
import { PRODUCT_DOUBTS, productRecordSchema } from '@gluten/products';
import * as v from 'valibot';

import type { StoredScan } from '../history/stored-scan';
import { MAX_NAME_LENGTH, MAX_PHOTOS_PER_SCAN, MAX_TEXT_LENGTH } from '../scan';

const text = v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH));
const languageCode = v.pipe(v.string(), v.maxLength(10));
const gtin = v.pipe(v.string(), v.regex(/^\d{14}$/));
const verdict = v.picklist(VERDICTS);
const finite = v.pipe(v.number(), v.finite());

/** In one spelling, since dates are compared as text. */
const date = v.pipe(
  v.string(),
  v.check((value) => !Number.isNaN(Date.parse(value))),
  v.transform((value) => new Date(value).toISOString()),
);

const code = v.object({
  gtin,
  alternative: v.nullable(gtin),
  problem: v.nullable(v.picklist(['notFound', 'couldNotAsk', 'busy', 'badReply', 'noCatalogue', 'otherProduct'])),
  confirmed: v.picklist(['nothing', 'label', 'record']),
});

const record = v.object({
  product: productRecordSchema,
  source: v.picklist(['remote', 'cache', 'pack', 'bundled']),
  fetchedAt: v.nullable(date),
});

const label = v.object({
  text,
  surroundingText: v.string(),
  doubts: v.array(v.picklist([...PHOTO_DOUBTS, ...PRODUCT_DOUBTS, 'oldLabel', 'otherProduct'])),
  confirmedComplete: v.boolean(),
  language: v.nullable(languageCode),
  readAt: date,
  savedAt: date,
  photoCount: v.pipe(v.number(), v.maxValue(MAX_PHOTOS_PER_SCAN)),
});

export const scanSchema: v.GenericSchema<unknown, StoredScan> = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.uuid()),
    createdAt: date,
    updatedAt: date,
    scannedAt: date,
    source: v.picklist(['barcode', 'photo', 'manual']),
    deviceLanguages: v.array(languageCode),
    name: v.nullable(v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH))),
    notes: v.nullable(text),
    starred: v.boolean(),
    annotatedAt: v.nullable(date),
    code: v.nullable(code),
    record: v.nullable(record),
    label: v.nullable(label),
    removedWarnings: v.nullable(v.object({ allergens: text, traces: text, at: date })),
    recipeChange: v.nullable(v.object({ previousText: text, noticedAt: date })),
    seen: v.nullable(v.object({ strict: verdict, standard: verdict })),
  }),
  v.check((scan) => !scan.record || scan.record.product.barcode === scan.code?.gtin),
);

const point = v.tuple([finite, finite]);
const quad = v.tuple([point, point, point, point]);
const box = v.object({ x: finite, y: finite, width: finite, height: finite });
const side = v.pipe(finite, v.minValue(1));

const line = v.object({
  text: v.string(),
  quad,
  confidence: v.nullable(finite),
  words: v.array(v.object({ start: finite, end: finite, quad, confidence: v.optional(finite) })),
});

export const pageSchema: v.GenericSchema<unknown, LabelPage> = v.object({
  reading: v.object({
    version: v.literal(1),
    width: side,
    height: side,
    quarterTurns: v.picklist([0, 1, 2, 3]),
    lines: v.array(line),
    glare: v.array(box),
    edgeInk: v.optional(v.array(point)),
  }),
  crop: v.nullish(box, null),
});
