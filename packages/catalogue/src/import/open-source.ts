import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { CatalogueError } from '../catalogue-error';
import { peek } from './peek';

export interface SourceOptions {
  /** A WHATWG encoding label. The default is UTF-8, or UTF-16 where a byte-order mark says so. */
  encoding?: string;
  signal: AbortSignal;
  /** `totalBytes` is null when a server does not say. Both count the bytes as they arrive, before unzipping. */
  onBytes(doneBytes: number, totalBytes: number | null): void;
}

type Bytes = AsyncIterable<Uint8Array>;

const CHUNK_BYTES = 256 * 1024;
const STALL_SECONDS = 60;
const SIGNATURE_BYTES = 4;

const UNREADABLE_SIGNATURES: Record<string, string> = {
  '504b0304': 'It is a zip archive or a spreadsheet. Unzip it, or save the sheet as CSV.',
  d0cf11e0: 'It is an Excel workbook. Save the sheet as CSV.',
};
const BYTE_ORDER_MARKS: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };
const GZIP_SIGNATURE = '1f8b';

export function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

async function* download(url: string, { signal, onBytes }: SourceOptions): Bytes {
  const controller = new AbortController();
  const stalled = new CatalogueError(`The server sent nothing for ${STALL_SECONDS} seconds.`);
  const watchdog = setTimeout(() => controller.abort(stalled), STALL_SECONDS * 1000).unref();
  signal.addEventListener('abort', () => controller.abort(signal.reason));

  try {
    const headers = { 'user-agent': 'gluten-scanner', 'accept-encoding': 'identity' };
    const response = await fetch(url, { headers, signal: controller.signal });
    if (!response.ok || !response.body) throw new CatalogueError(`The server answered with HTTP ${response.status}.`);

    const total = response.headers.has('content-encoding') ? null : Number(response.headers.get('content-length'));
    let done = 0;
    for await (const chunk of response.body) {
      watchdog.refresh();
      onBytes((done += chunk.length), total || null);
      yield chunk;
    }
  } finally {
    clearTimeout(watchdog);
  }
}

async function* readFromDisk(file: string, { signal, onBytes }: SourceOptions): Bytes {
  const { size } = await stat(file);
  const stream = createReadStream(file, { signal, highWaterMark: CHUNK_BYTES });
  for await (const chunk of stream) {
    onBytes(stream.bytesRead, size || null);
    yield chunk as Buffer;
  }
}

async function withSignature(bytes: Bytes): Promise<{ signature: string; all: Bytes }> {
  const { head, all } = await peek(bytes, SIGNATURE_BYTES);
  return { signature: Buffer.concat(head).toString('hex', 0, SIGNATURE_BYTES), all };
}

function gunzip(bytes: Bytes): Bytes {
  // A failure destroys the last stream, so it reaches whoever reads that.
  return pipeline(Readable.from(bytes), createGunzip({ chunkSize: CHUNK_BYTES }), () => {});
}

/** The text of a file or URL, gzipped or not, as it arrives. */
export async function* openSource(source: string, options: SourceOptions): AsyncGenerator<string> {
  const stored = await withSignature(isUrl(source) ? download(source, options) : readFromDisk(source, options));
  const plain = stored.signature.startsWith(GZIP_SIGNATURE) ? await withSignature(gunzip(stored.all)) : stored;

  const advice = UNREADABLE_SIGNATURES[plain.signature];
  if (advice) throw new CatalogueError(advice);

  // Fatal, because "blé" read in the wrong encoding is no longer wheat.
  const encoding = BYTE_ORDER_MARKS[plain.signature.slice(0, 4)] ?? options.encoding;
  const decoder = new TextDecoder(encoding, { fatal: true });
  for await (const chunk of plain.all) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}
