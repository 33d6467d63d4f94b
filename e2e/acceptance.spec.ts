// The eleven acceptance checks, through the real camera pipeline, recogniser, database and server.
import type { Locator } from '@playwright/test';
import { type App, drawBlank, drawLabel, expect, test } from './support';

/** Only the server knows this one: the app does not bundle it. */
const WHEAT_PRODUCT = '9520000001018';
const BUNDLED_PRODUCT = '012345678905';
const ABSENT_PRODUCT = '9529999999993';

const historyRows = (app: App) => app.page.getByTestId('history-row').filter({ visible: true });

/** The hue of what lies behind an element's text, in degrees: red is near 0, and amber near 45. */
async function backgroundHue(element: Locator): Promise<number> {
  const colour = await element.evaluate((node) => getComputedStyle(node).backgroundColor);
  const [red, green, blue] = colour.match(/\d+/g)!.map(Number) as [number, number, number];
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
}

test.describe('with the camera refused', () => {
  test.use({ permissions: [] });

  test('1. Scan explains, offers the settings, and takes a typed barcode', async ({ app, page }) => {
    await app.onboard();
    await expect(app.text('Camera access is off')).toBeVisible();
    await app.button('Open settings').click();
    await expect(page.getByRole('dialog')).toContainText('set Camera to Allow');
    await app.button('Cancel').click();

    await app.typeBarcode(BUNDLED_PRODUCT);
    await expect(app.verdict).toContainText('Contains gluten');
    await expect(app.text('Whole Wheat Crackers')).toBeVisible();

    await app.scanNext();
    await page.context().grantPermissions(['camera']);
    await expect(app.liveCamera).toBeVisible();
  });
});

test('2. a barcode with wheat contains gluten, is marked red and enters History', async ({ app }) => {
  await app.onboard();
  await app.scanBarcode(WHEAT_PRODUCT);
  await expect(app.verdict).toContainText('Contains gluten');
  await expect(app.text(/^Product database/)).toBeVisible();
  const wheat = app.highlights('gluten').filter({ hasText: 'blé' });
  expect(Math.abs(await backgroundHue(wheat))).toBeLessThan(15);

  await app.scanNext();
  await app.openTab('History');
  await expect(historyRows(app)).toHaveCount(1);
});

test('3. a German label is read offline', async ({ app }) => {
  await app.onboard();
  await app.goOffline();
  await expect(app.text('Offline – barcode lookup unavailable, use a label photo')).toBeVisible();

  await app.photographLabel(drawLabel('Zutaten: Reis, Zucker, Gerstenmalzextrakt'));
  await expect(app.button('Language: German')).toBeVisible();
  await app.analyse();
  await expect(app.verdict).toContainText('Contains gluten');
  await expect(app.highlights('gluten')).toHaveText('Gerstenmalzextrakt');
});

test('4. oats are a caution in Standard mode, and gluten in Strict', async ({ app, page }) => {
  await app.onboard('Standard');
  await app.checkText('rolled oats, honey');
  await expect(app.verdict).toContainText('Caution');
  await expect(app.highlights('caution')).toContainText('oats');

  await app.scanNext();
  await app.openTab('Settings');
  await page.getByRole('radio', { name: /^Strict/ }).click();
  await app.openTab('History');
  await historyRows(app).click();
  await expect(app.verdict).toContainText('Contains oats');
  await expect(app.highlights('gluten')).toContainText('oats');
});

test('5. a trace warning is a caution, marked amber', async ({ app }) => {
  await app.onboard();
  await app.checkText('rice, may contain traces of wheat');
  await expect(app.verdict).toContainText('Caution');
  await expect(app.highlights('caution')).toHaveText('may contain traces of wheat');
  expect(Math.abs((await backgroundHue(app.highlights('caution'))) - 45)).toBeLessThan(10);
  await expect(app.highlights('gluten')).toHaveCount(0);
});

test('6. "sans gluten" is no gluten match', async ({ app }) => {
  await app.onboard();
  await app.checkText('sans gluten: farine de riz, amidon de maïs');
  await expect(app.verdict).toContainText('No gluten ingredient found');
  await expect(app.highlights('safe')).toHaveText('sans gluten');
  await expect(app.highlights('gluten')).toHaveCount(0);
});

test('7. an unknown barcode asks for a photo, and then holds both', async ({ app, page }) => {
  await app.onboard();
  await app.scanBarcode(ABSENT_PRODUCT);
  await expect(app.verdict).toContainText('Unknown');
  await app.button('Photograph the ingredients').click();

  await expect(app.text(`Ingredients for ${ABSENT_PRODUCT}`)).toBeVisible();
  await app.pressShutter(drawLabel('Ingredients: sugar, wheat flour, butter, salt.'));
  await app.waitUntilRead();
  await app.analyse();
  await expect(app.verdict).toContainText('Contains gluten');
  await expect(app.text(ABSENT_PRODUCT)).toBeVisible();
  await expect(app.text(/butter, salt/)).toBeVisible();

  // The next label must not be saved under this barcode.
  await app.scanNext();
  await expect(page.getByRole('radio', { name: 'Barcode' })).toBeChecked();
  await expect(app.text('Ingredients for')).toBeHidden();
  await app.openTab('History');
  await expect(historyRows(app)).toHaveCount(1);
});

test('8. a barcode scanned earlier is answered offline, as a saved product', async ({ app, page }) => {
  await app.onboard();
  await app.scanBarcode(WHEAT_PRODUCT);
  await expect(app.text(/^Product database/)).toBeVisible();

  await app.goOffline();
  await page.goto('/');
  await app.scanBarcode(WHEAT_PRODUCT);
  await expect(app.verdict).toContainText('Contains gluten');
  await expect(app.text(/^Saved product\b/)).toBeVisible();
});

test('9. a swiped scan is deleted, and undo brings it back', async ({ app, page }) => {
  await app.onboard();
  for (const text of ['wheat flour, water, salt', 'barley malt, water, hops', 'rye flour, water, yeast']) {
    await app.checkText(text);
    await app.scanNext();
  }
  await app.openTab('History');
  await expect(historyRows(app)).toHaveCount(3);

  const row = (await historyRows(app).nth(1).boundingBox())!;
  await page.mouse.move(row.x + 0.8 * row.width, row.y + row.height / 2);
  await page.mouse.down();
  await page.mouse.move(row.x + 10, row.y + row.height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(historyRows(app)).toHaveCount(2);

  await app.button('Undo').click();
  await expect(historyRows(app)).toHaveCount(3);
});

test('10. a wrong check digit is refused, and nothing is saved', async ({ app }) => {
  await app.onboard();
  await app.typeBarcode('1234567890123');
  await expect(app.text('Invalid barcode')).toBeVisible();
  await app.openTab('History');
  await expect(app.text('No scans yet')).toBeVisible();
});

test('11. a blank surface gives "No text found", and the box can be typed in', async ({ app }) => {
  await app.onboard();
  await app.photographLabel(drawBlank());
  await expect(app.text('No text found, retake or type the ingredients')).toBeVisible();
  await app.editor.fill('semolina, water');
  await app.analyse();
  await expect(app.verdict).toContainText('Contains gluten');
});
