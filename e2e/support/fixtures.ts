/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from this pattern, so it must be there. */
import { mkdir } from 'node:fs/promises';
import { type BrowserContext, test as base, expect } from '@playwright/test';
import { App } from './app';
import { chromiumOptions, watchForFaults } from './browser';
import { createFakeCamera, type FakeCamera } from './fake-camera';
import { drawBlank } from './pictures';
import { importProducts, type Server, startServer } from './server';

interface TestFixtures {
  /** Set with `test.use({ catalogue: { products } })`. Without it, the server holds the sample products. */
  catalogue: { products: readonly object[] } | null;
  /** The server's database file when `catalogue` is set, for `importProducts` and `runCommand('pack', ...)`. */
  database: string;
  /** Each test has its own, so it may stop it. */
  server: Server;
  /** Blank at the start of each test. */
  camera: FakeCamera;
  /** The test fails unless this ends empty. */
  faults: string[];
  app: App;
  /** Starts a browser whose profile lasts for the test. Close its context and call again for a restart. */
  launchApp(): Promise<App>;
}

export const test = base.extend<TestFixtures, { workerCamera: FakeCamera }>({
  workerCamera: [
    async ({}, provide) => {
      const camera = await createFakeCamera();
      await provide(camera);
      await camera.dispose();
    },
    { scope: 'worker' },
  ],
  launchOptions: [({ workerCamera }, provide) => provide(chromiumOptions(workerCamera)), { scope: 'worker' }],
  camera: async ({ workerCamera }, provide) => {
    await workerCamera.show(drawBlank());
    await provide(workerCamera);
  },

  catalogue: [null, { option: true }],
  database: async ({}, provide, testInfo) => {
    await mkdir(testInfo.outputDir, { recursive: true });
    await provide(testInfo.outputPath('catalogue.db'));
  },
  server: async ({ catalogue, database }, provide) => {
    if (catalogue) await importProducts(database, catalogue.products);
    const server = await startServer(catalogue ? { database } : {});
    await provide(server);
    await server.stop();
  },
  baseURL: ({ server }, provide) => provide(server.url),

  faults: async ({}, provide) => {
    const faults: string[] = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },
  context: async ({ context, faults, camera: _blankedFirst }, provide) => {
    watchForFaults(context, faults);
    await provide(context);
  },
  app: ({ page, camera }, provide) => provide(new App(page, camera)),

  launchApp: async ({ playwright, launchOptions, camera, faults }, provide, testInfo) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      // Playwright adds the options of `use`, such as the viewport and the base address.
      const context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), launchOptions);
      contexts.push(context);
      watchForFaults(context, faults);
      return new App(context.pages()[0] ?? (await context.newPage()), camera);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
