/// <reference lib="webworker" />
// Keeps one whole version of the app. A newer one downloads beside it and waits for the next launch or reload,
// so an open page never loses the lazy chunks of its own version.
import { clientsClaim } from 'workbox-core';
import { addPlugins, createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { type OfflineFile, PROGRESS_CHANNEL } from './protocol';

declare const self: ServiceWorkerGlobalScope;
declare const OFFLINE_FILES: OfflineFile[];

const TAKE_OVER = 'take-over';
/** The catalogue's API and plain files share the host, and are not screens of the app. */
const NOT_SCREENS = [/^\/(products|packs|health)\b/, /^[^?]*\.\w+(\?|$)/];

const progressChannel = new BroadcastChannel(PROGRESS_CHANNEL);
const bytesByPath = new Map(OFFLINE_FILES.map((file) => [file.url, file.bytes]));
const totalBytes = OFFLINE_FILES.reduce((sum, file) => sum + file.bytes, 0);
let storedBytes = 0;

function countFile(request: Request): void {
  storedBytes += bytesByPath.get(new URL(request.url).pathname) ?? 0;
  progressChannel.postMessage(Math.min(storedBytes / totalBytes, 1));
}

addPlugins([
  {
    // Called once for each file of an install, with a response if an earlier attempt or version stored it.
    async cachedResponseWillBeUsed({ event, request, cachedResponse }) {
      if (event.type === 'install' && cachedResponse) countFile(request);
      return cachedResponse;
    },
    async cacheDidUpdate({ request }) {
      countFile(request);
    },
  },
]);

let isHandingOver = false;

/** A reload of the only tab is a safe moment for a waiting version, but the browser does not treat it as one. */
async function handOverToUpdate(navigation: Request): Promise<Response | undefined> {
  const update = self.registration.waiting;
  if (!update) return undefined;
  // A tab that is being opened is not counted yet, so only its cache mode tells a reload from a second tab.
  const tabs = await self.clients.matchAll({ type: 'window' });
  isHandingOver ||= tabs.length === 1 && navigation.cache === 'no-cache';
  if (!isHandingOver) return undefined;
  update.postMessage(TAKE_OVER);
  return new Response('', { headers: { 'Content-Type': 'text/html', Refresh: '0' } });
}

registerRoute(
  new NavigationRoute(
    async (context) => (await handOverToUpdate(context.request)) ?? createHandlerBoundToURL('/index.html')(context),
    { denylist: NOT_SCREENS },
  ),
);
precacheAndRoute(OFFLINE_FILES);
clientsClaim();

self.addEventListener('message', (event) => {
  if (event.data === TAKE_OVER) event.waitUntil(self.skipWaiting());
});
