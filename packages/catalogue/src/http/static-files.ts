import { existsSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import type { MiddlewareHandler } from 'hono';
import { isUnchanged } from './entity-tag';

export interface StaticFolder {
  /** It may appear, or be replaced, while the server runs. */
  folder: string;
  /** The file below the folder that answers a request's path. */
  fileFor(path: string): string;
  /** Whether the path names its content, so that it can be cached for good. */
  isImmutable(path: string): boolean;
  headers: Record<string, string>;
}

/** Sends a file, compressed where a .br or .gz sibling exists, or passes on when there is none. */
export function staticFiles({ folder, fileFor, isImmutable, headers }: StaticFolder): MiddlewareHandler {
  return async (context, next) => {
    if (!existsSync(folder)) return next();

    const { path } = context.req;
    let etag = '';
    const sendFile = serveStatic({
      root: resolve(folder),
      precompressed: true,
      rewriteRequestPath: fileFor,
      onFound: (file) => {
        const { size, mtimeMs } = statSync(file);
        etag = `W/"${size.toString(36)}-${Math.floor(mtimeMs).toString(36)}"`;
        const caching = isImmutable(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
        const all = { ...headers, etag, 'cache-control': caching, vary: 'Accept-Encoding' };
        for (const [name, value] of Object.entries(all)) context.header(name, value);
      },
    });

    const response = await sendFile(context, async () => {});
    if (!response) return next();
    if (!isUnchanged(context.req.header('if-none-match'), etag)) return response;

    await response.body?.cancel();
    context.header('content-length', undefined);
    return context.body(null, 304);
  };
}
