import { type App, drawBlank, drawLabel, expect, test } from './support';

async function chooseCardLanguage(app: App, name: RegExp): Promise<void> {
  await app.openTab('Eating out');
  await app.button(/^Language of the card/).click();
  await app.page.getByRole('radio', { name }).click();
}

async function openMenuCheck(app: App): Promise<void> {
  await app.openTab('Eating out');
  await app.button('Check a menu').click();
}

async function photographMenu(app: App, picture: Promise<Buffer>): Promise<void> {
  await app.button('Photograph the menu').click();
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.button('Choose photo').click()]);
  await chooser.setFiles({ name: 'menu.png', mimeType: 'image/png', buffer: await picture });
}

test('the card shows both languages offline, follows the mode for oats, and is remembered', async ({ app, page }) => {
  await app.onboard();
  await app.goOffline();
  await chooseCardLanguage(app, /^Italian/);
  await app.button('Show the dining card').click();
  await expect(app.text('Non posso mangiare nemmeno l’avena.')).toBeVisible();
  await expect(app.text('I cannot eat oats either.')).toBeVisible();
  await expect(app.text('Translated by an AI model')).toBeVisible();

  await app.button('Back').click();
  await app.openTab('Settings');
  await page.getByRole('radio', { name: /^Standard/ }).click();
  await page.goto('/dining-card');
  await expect(app.text('Posso mangiare l’avena solo se')).toBeVisible();
  await expect(app.text('nemmeno l’avena')).toBeHidden();
});

test('an Arabic card runs from right to left, and its English from left to right', async ({ app, page }) => {
  await app.onboard();
  await chooseCardLanguage(app, /^Arabic/);
  await app.button('Show the dining card').click();
  const arabic = page.locator('[lang=ar]').filter({ visible: true });
  await expect(arabic).toHaveCount(6);
  await expect(arabic.first()).toHaveCSS('direction', 'rtl');
  await expect(arabic.first()).toHaveCSS('text-align', 'right');
  await expect(app.text('For medical reasons')).toHaveCSS('direction', 'ltr');
});

test('a pasted menu is marked line by line, follows the mode, and clears no dish', async ({ app, page }) => {
  await app.onboard();
  await openMenuCheck(app);
  const box = page.getByRole('textbox', { name: 'Menu text' });
  await box.fill('Soup with pearl barley 6.50\nTiramisu 5\nGrilled trout 14\nGluten-free salad 9');

  await expect(page.getByTestId('dish-namesGluten')).toHaveText([/pearl barley/]);
  await expect(page.getByTestId('dish-usuallyGluten')).toHaveText([/Tiramisu/]);
  await expect(page.getByTestId('dish-ask')).toHaveText([/Grilled trout/, /salad.*Ask how it is kept apart/]);
  await expect(app.text('Questions to ask')).toBeVisible();
  await expect(app.text(/No gluten ingredient found|\bsafe\b/i)).toBeHidden();

  await box.fill('Grilled trout 14\nwith breadcrumbs\nOat pudding 5');
  const dishes = page.getByTestId(/^dish-/);
  await expect(dishes).toHaveText([/trout.*Ask the staff/, /breadcrumbs.*Names gluten/, /Oat.*Names gluten/]);
  await app.button('Back').click();
  await app.openTab('Settings');
  await page.getByRole('radio', { name: /^Standard/ }).click();
  await openMenuCheck(app);
  await page.getByRole('checkbox', { name: 'Usually has gluten' }).click();
  await expect(dishes).toHaveText([/Oat.*Usually has gluten/]);
  await page.getByRole('checkbox', { name: 'Usually has gluten' }).click();

  await box.fill('Rye bread 3\n'.repeat(100));
  await app.button('Show 40 more dishes').click();
  await expect(page.getByTestId('dish-namesGluten')).toHaveCount(100);
  await app.button('Clear the menu').click();
  await app.button('Delete').click();
  await expect(box).toBeEmpty();
});

test('a photographed menu is read offline, and a blank one says so', async ({ app, page }) => {
  await app.onboard();
  await app.goOffline();
  await openMenuCheck(app);
  await photographMenu(app, drawBlank());
  await expect(app.text('No text found, retake or type the dishes')).toBeVisible({ timeout: 90_000 });

  await photographMenu(app, drawLabel({ text: 'Soup with rye bread', top: 400 }, { text: 'Grilled trout', top: 700 }));
  await expect(page.getByTestId('dish-namesGluten')).toHaveText([/rye bread/], { timeout: 90_000 });
  await expect(page.getByTestId('dish-ask')).toHaveText([/trout/]);
});
