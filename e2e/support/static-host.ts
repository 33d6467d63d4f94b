import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';
import type { Server } from './server';

const TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.wasm': 'application/wasm',
};

/** The plainest web host: a folder's files and its 404.html, with no other header. `before` can hold or fail a request. */
export async function startStaticHost(folder: string, before?: (path: string) => Promise<void>): Promise<Server> {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url!, 'http://127.0.0.1');
    const file = pathname === '/' ? 'index.html' : pathname;
    try {
      await before?.(pathname);
    } catch {
      response.destroy();
      return;
    }
    const content = await readFile(join(folder, file)).catch(() => null);
    if (content) response.writeHead(200, { 'Content-Type': TYPES[extname(file)] ?? 'application/octet-stream' });
    else response.writeHead(404, { 'Content-Type': 'text/html' });
    response.end(content ?? (await readFile(join(folder, '404.html'))));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
