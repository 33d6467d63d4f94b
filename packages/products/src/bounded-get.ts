import type { LookupFailure } from './source';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface GetOptions {
  maxBytes: number;
  /** Covers the whole reply, not only its headers. */
  timeoutMs: number;
  fetch?: Fetch;
  signal?: AbortSignal;
}

export type Reply = { status: 'ok'; body: Uint8Array } | { status: 'notFound' | Exclude<LookupFailure, 'noCatalogue'> };

async function readBody(response: Response, maxBytes: number): Promise<Uint8Array | null> {
  if (Number(response.headers.get('content-length')) > maxBytes) return null;

  // React Native's own fetch has no streams, so there the size is known only at the end.
  if (!response.body) {
    const whole = new Uint8Array(await response.arrayBuffer());
    return whole.length > maxBytes ? null : whole;
  }

  const reader = response.body.getReader();
  const body = new Uint8Array(maxBytes);
  let length = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (length + chunk.value.length > maxBytes) return null;
    body.set(chunk.value, length);
    length += chunk.value.length;
  }
  return body.slice(0, length);
}

async function toReply(response: Response, maxBytes: number): Promise<Reply> {
  if (response.status === 429 || response.status === 403) return { status: 'busy' };
  if (response.status >= 500) return { status: 'couldNotAsk' };

  // A catalogue never answers with a page. Portals and plain web hosts do, under any status.
  if (response.headers.get('content-type')?.includes('text/html')) return { status: 'badReply' };

  const body = await readBody(response, maxBytes);
  if (response.status === 404) return { status: 'notFound' };
  return response.status === 200 && body ? { status: 'ok', body } : { status: 'badReply' };
}

/** One GET to the catalogue, bounded in time and size. It never rejects. */
export async function boundedGet(url: string, options: GetOptions): Promise<Reply> {
  const { maxBytes, timeoutMs, signal, fetch: send = fetch } = options;
  if (signal?.aborted) return { status: 'couldNotAsk' };

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  // Raced, because not every platform's fetch gives up on a body that is already arriving.
  const aborted = new Promise<Reply>((resolve) => {
    controller.signal.addEventListener('abort', () => resolve({ status: 'couldNotAsk' }));
  });
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);

  try {
    // A browser's cache would keep a record of what was scanned, which clearing history could not remove.
    const request = send(url, { signal: controller.signal, cache: 'no-store', credentials: 'omit', redirect: 'error' });
    return await Promise.race([request.then((response) => toReply(response, maxBytes)), aborted]);
  } catch {
    return { status: 'couldNotAsk' };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
    abort();
  }
}

export function catalogueUrl(apiBase: string, path: string): string {
  return `${apiBase.replace(/\/$/, '')}/${path}`;
}
