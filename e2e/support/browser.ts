import type { BrowserContext, LaunchOptions } from '@playwright/test';
import { findOrInstallChromium } from '../../scripts/chromium';
import type { FakeCamera } from './fake-camera';

export function chromiumOptions(camera: FakeCamera): LaunchOptions {
  return {
    executablePath: findOrInstallChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${camera.file}`,
      // Without a grant, the camera question is answered with a refusal.
      '--deny-permission-prompts',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}

/** Collects what must never happen: a request to another host, an uncaught error, or a breach of the page's policy. */
export function watchForFaults(context: BrowserContext, faults: string[]): void {
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') faults.push(`Asked another host: ${request.url()}`);
  });
  context.on('weberror', (failure) => faults.push(`Uncaught: ${failure.error().stack ?? failure.error()}`));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
}
