import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join, relative } from 'node:path';
import { listFiles } from '../scripts/list-files';
import { WEB_BUILD } from '../scripts/paths';
import { buildServiceWorker } from '../scripts/web/build-service-worker';
import { drawLabel, expect, test } from './support';
import { startStaticHost } from './support/static-host';

const BARLEY_LABEL = 'Zutaten: Reis, Zucker, Gerstenmalzextrakt, Salz.';
const BUNDLED_WHEAT_PRODUCT = '9520000000011';

test('after one visit, everything works with the server gone and the browser restarted', async ({
  launchApp,
  server,
}) => {
  const firstVisit = await launchApp();
  await firstVisit.onboard();
  await firstVisit.checkText('Ingredients: rye flour, water, salt.');
  await firstVisit.waitUntilReadyOffline();
  const resultAddress = firstVisit.page.url();
  await firstVisit.page.context().close();
  await server.stop();

  const app = await launchApp();
  // Only the service worker's copy may answer.
  await (await app.page.context().newCDPSession(app.page)).send('Network.clearBrowserCache');
  await app.page.context().setOffline(true);
  await app.page.goto(resultAddress);
  await expect(app.highlights('gluten')).toContainText('rye');

  await app.scanNext();
  await app.scanBarcode(BUNDLED_WHEAT_PRODUCT);
  await expect(app.verdict).toContainText('Contains gluten');

  await app.scanNext();
  await app.photographLabel(drawLabel(BARLEY_LABEL));
  await app.analyse();
  await expect(app.highlights('gluten')).toHaveText('Gerstenmalzextrakt');
});

test('the app can be installed', async ({ launchApp }) => {
  const { page } = await launchApp();
  await page.goto('/');
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data!)).toMatchObject({ name: 'Gluten Scanner', display: 'standalone' });
  expect((await devTools.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
});

test.describe('on a static host', () => {
  let holdRequest: ((path: string) => Promise<void>) | undefined;
  const siteFolder = () => test.info().outputPath('site');

  test.use({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    server: async ({}, provide) => {
      holdRequest = undefined;
      await cp(WEB_BUILD, siteFolder(), { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
      const host = await startStaticHost(siteFolder(), async (path) => holdRequest?.(path));
      await provide(host);
      await host.stop();
      await rm(siteFolder(), { recursive: true });
    },
  });

  /** Gives every script a new name and removes the old one, as a release does. Returns the old addresses. */
  async function releaseUpdate(): Promise<string[]> {
    const renamed = (text: string) => text.replace(/(-[0-9a-f]{32})\.js/g, '$1-next.js');
    const scripts = await listFiles(join(siteFolder(), '_expo'));
    for (const path of [...scripts, join(siteFolder(), 'index.html')]) {
      const content = await readFile(path, 'utf8');
      await rm(path);
      await writeFile(renamed(path), renamed(content));
    }
    await buildServiceWorker(siteFolder());
    return scripts.map((path) => `/${relative(siteFolder(), path)}`);
  }

  test('the first screen comes before the models, and a broken download carries on', async ({ app, page }) => {
    const modelRequests: string[] = [];
    let dropConnection!: (reason: Error) => void;
    const stalled = new Promise<void>((_, reject) => (dropConnection = reject));
    holdRequest = async (path) => {
      if (!path.endsWith('.tflite')) return;
      modelRequests.push(basename(path));
      if (modelRequests.length === 2) await stalled;
    };

    await app.onboard();
    await expect(app.text(/Getting ready for offline use: [1-9]\d?%/)).toBeVisible();
    await app.scanBarcode(BUNDLED_WHEAT_PRODUCT);
    await app.scanNext();

    await expect.poll(() => modelRequests.length).toBe(2);
    await page.context().setOffline(true);
    holdRequest = () => Promise.reject(new Error('No signal'));
    dropConnection(new Error('No signal'));
    await expect(app.text('the app has not finished downloading')).toBeVisible();
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.getRegistration())?.installing?.state))
      .toBeUndefined();

    holdRequest = async (path) => void (path.endsWith('.tflite') && modelRequests.push(basename(path)));
    await page.context().setOffline(false);
    await expect(app.text(/^Ready for offline use/)).toBeVisible();
    expect(modelRequests.filter((name) => name === modelRequests[0])).toHaveLength(1);
  });

  test('photos are read, and the policy holds, without any headers', async ({ app, page, faults }) => {
    await app.onboard();
    expect(await page.evaluate(() => crossOriginIsolated)).toBe(false);
    await app.photographLabel(drawLabel(BARLEY_LABEL));
    await app.analyse();
    await expect(app.verdict).toContainText('Contains gluten');
    expect(faults).toEqual([]);

    await page.evaluate(() => {
      document.head.append(Object.assign(document.createElement('script'), { text: 'document.title = "ran"' }));
    });
    await expect.poll(() => faults).toEqual([expect.stringContaining('script-src')]);
    await expect(page).not.toHaveTitle('ran');
    faults.length = 0;
  });

  test('an update waits for the scan in hand, and keeps the history', async ({ app, page }) => {
    await app.onboard();
    await app.waitUntilReadyOffline();
    await app.openEmptyReview();
    await app.editor.fill('Ingredients: spelt flour, water, salt.');

    const oldScripts = await releaseUpdate();
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null))
      .toBe(true);

    const secondTab = await page.context().newPage();
    await secondTab.goto('/');
    await expect(secondTab.getByText('Open in another tab')).toBeVisible();
    await secondTab.close();

    const statuses = await page.evaluate(
      (urls) => Promise.all(urls.map(async (url) => (await fetch(url, { cache: 'no-store' })).status)),
      oldScripts,
    );
    expect(new Set(statuses)).toEqual(new Set([200]));
    await app.analyse();
    await expect(app.verdict).toContainText('Contains gluten');
    await expect(page.locator('script[src$="-next.js"]')).toHaveCount(0);

    await page.reload({ waitUntil: 'commit' });
    await expect(page.locator('script[src$="-next.js"]').first()).toBeAttached();
    await expect(app.highlights('gluten')).toContainText('spelt');
  });
});
