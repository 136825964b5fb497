import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp({ scenario: 'empty', lat: '40', lon: '-75' }));

test('dragging the timeline moves the cursor and the status line', async ({ app }) => {
  await app.dragAcross('solunar-timeline', 0.3, 0.75);

  await expect(app.getText('6:00 PM')).toBeVisible();
  await expect(app.getText(/^Moonrise at sunset · /)).toBeVisible();
});

test('releasing a drag that started on a bar returns to the resting state', async ({
  app,
  page,
}) => {
  await app.dragAcross('solunar-timeline', 0.47, 0.6);
  await expect(app.getText('Between periods')).toBeVisible();

  await page.mouse.up();

  await expect(app.getText('Major period now')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('tapping beside a narrow bar opens its period sheet', async ({ app, page }) => {
  await page
    .getByTestId('period-bar')
    .first()
    .click({ position: { x: 3, y: 50 } });

  await expect(app.getText(/^The moon sets at/)).toBeInViewport();
});

test('tapping a window row opens its period sheet', async ({ app, page }) => {
  await page.getByTestId('window-row').first().click();

  await expect(app.getText('Close to the full moon')).toBeInViewport();
});

test('swiping the calendar to the left shows the next month', async ({ app, page }) => {
  await app.openTab('Calendar');

  await app.dragAcross('month-grid', 0.8, 0.2);
  await page.mouse.up();

  await expect(app.getByRole('heading', 'October 2027')).toBeVisible();
});

test('tapping a calendar day opens its forecast', async ({ app }) => {
  await app.openTab('Calendar');

  await app.pressButton(/^Thursday, September 23/);

  await expect(app.getByRole('button', 'Forecast date, Thu, Sep 23')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a vertical swipe on the timeline scrolls the page', async ({ page }) => {
    const timeline = page.getByTestId('solunar-timeline');
    const { y } = await timeline.boundingBox();
    const session = await page.context().newCDPSession(page);

    for (const offset of [0, 20, 60, 120, 180]) {
      const type = offset === 0 ? 'touchStart' : 'touchMove';
      await session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: 200, y: y + 80 - offset }],
      });
    }

    await expect.poll(async () => (await timeline.boundingBox()).y).toBeLessThan(y - 100);
  });
});
