import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp, type AppOptions } from './app';
import { createProductRoute } from './product-route';

export interface ServerOptions extends AppOptions {
  host: string;
  /** Zero picks a free port. */
  port: number;
}

export interface RunningServer {
  url: string;
  /** Stops listening, and lets the replies that are under way finish. */
  close(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 3_000;
const REQUEST_TIMEOUT_MS = 20_000;

/** Longer than a proxy's usual minute, so the proxy never reuses a connection that is closing. */
const KEEP_ALIVE_MS = 65_000;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const limits = { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_MS };
  const takeLookup = createProductRoute(options);
  const answerOther = getRequestListener(createApp(options).fetch);
  const server = createServer(limits, (request, response) => {
    if (!takeLookup(request, response)) void answerOther(request, response);
  });
  await once(server.listen(options.port, options.host), 'listening');

  const { address, port } = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(address) ? `[${address}]` : address}:${port}`,
    async close() {
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await once(server.close(), 'close');
      clearTimeout(deadline);
    },
  };
}
