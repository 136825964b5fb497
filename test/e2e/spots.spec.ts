import { expect, test } from './support/fixtures';
import { ANIMATION_DURATION_MS } from './tours';

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.openTab('Spots');
});

test('a long press adds a spot whose forecast opens', async ({ app }) => {
  await app
    .getByRole('img', /latitude and longitude lines/)
    .click({ position: { x: 90, y: 400 }, delay: 1000 });
  await app.fillField('Name', 'Juniper Ledge');
  await app.pressButton('Save spot');

  await app.pressButton('Open forecast here');

  await expect(app.getByRole('button', 'Forecast location, Juniper Ledge')).toBeVisible();
});

test('dragging the grid moves its pins', async ({ app, page }) => {
  const pin = app.getByRole('button', 'Pin, Malletts Bay');
  const { x } = await pin.boundingBox();

  await page.mouse.move(60, 420);
  await page.mouse.down();
  await page.mouse.move(160, 420, { steps: 4 });

  await expect.poll(async () => (await pin.boundingBox()).x).toBeGreaterThan(x + 50);
});

test('the sheet keeps its height after a visit to a spot', async ({ app, page }) => {
  await app.pressButton(/^Malletts Bay, Lake/);
  await page.waitForTimeout(ANIMATION_DURATION_MS);

  await app.pressButton('Back');
  await page.waitForTimeout(ANIMATION_DURATION_MS);

  await expect(app.getByRole('button', /^Winooski Mouth, River/)).toBeInViewport();
});
