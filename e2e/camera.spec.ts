import { drawBarcode, expect, test } from './support';

const PRODUCT = '9520000000059';

test.beforeEach(({ app }) => app.onboard());

test('a GS1 QR code opens its product, and never its link', async ({ app, camera }) => {
  await camera.show(drawBarcode(`https://id.example/01/0${PRODUCT}`, { format: 'QRCode' }));
  await expect(app.text('Sea Salt Crisps')).toBeVisible();
});

test('the pack that is still in view does not open again for ten seconds', async ({ app, camera }) => {
  await camera.show(drawBarcode(PRODUCT));
  const shownAt = Date.now();
  await expect(app.verdict).toBeVisible();
  await app.button('Scan next').click();
  await expect(app.liveCamera).toBeVisible();
  await expect(app.verdict).toBeVisible();
  expect(Date.now() - shownAt).toBeGreaterThan(9_500);
});

test('the camera is released while the app is hidden, and comes back with it', async ({ app, page }) => {
  // A headless page cannot be hidden, so the page is told that it has been.
  const setVisibility = (value: DocumentVisibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  const track = await app.cameraTrack();
  await setVisibility('hidden');
  await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
  await setVisibility('visible');
  await app.scanBarcode(PRODUCT);
});

test('a camera that stops is explained, and can be started again', async ({ app }) => {
  await (await app.cameraTrack()).evaluate((track) => track.dispatchEvent(new Event('ended')));
  await expect(app.text('The camera did not start')).toBeVisible();
  await app.button('Try again').click();
  await app.scanBarcode(PRODUCT);
});

test('a label link does not outlive a visit to another tab', async ({ app, page }) => {
  await app.typeBarcode('9529999999993');
  await app.button('Photograph the ingredients').click();
  await app.button('Type or paste').click();
  await app.button('Back').click();
  await expect(app.text('Ingredients for 9529999999993')).toBeVisible();

  await app.openTab('History');
  await app.openTab('Scan');
  await expect(page.getByRole('radio', { name: 'Barcode' })).toBeChecked();
});
