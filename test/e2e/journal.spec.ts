import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp({ scenario: 'empty' }));

async function logWalleye(app) {
  await app.pressButton('Log catch');
  await app.chooseOption('Walleye');
  await app.pressButton('Save catch');
  await expect(app.getText('Walleye logged')).toBeVisible();
}

test('a catch is saved in three taps from launch', async ({ app, page }) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => window.countTap(), true),
  );

  await logWalleye(app);

  expect(tapCount).toBe(3);
});

test('a change survives a reload', async ({ app, page }) => {
  await logWalleye(app);

  await page.reload();

  await expect(app.getByRole('button', /^Trip in progress.*1 catch$/)).toBeVisible();
});

test('Save scrolls to the first error', async ({ app }) => {
  await app.openTab('Journal');
  await app.pressButton('Add trip');
  await app.pickValue(/^End time/, '09:00');
  await app.fillField('Water temp', '110');
  await app.scrollToText('Add photo');

  await app.pressButton('Save trip');

  await expect(app.getText('End time must be after the start time')).toBeInViewport();
});

test('a large journal mounts only a few rows while another screen covers it', async ({
  app,
  page,
}) => {
  await app.openApp({ scenario: 'large' });
  await app.openTab('Journal');

  await app.pressButton('Insights');
  await expect(app.getText('Does the moon work for you?')).toBeVisible();

  expect(await page.getByLabel(/10 catches/).count()).toBeLessThan(50);
});
