import { test } from './support/fixtures';
import { ANIMATION_DURATION_MS, TOURS } from './tours';

const SAFE_AREA_INSETS_BY_WIDTH = { 320: { top: 20 }, 390: { top: 47, bottom: 34 } };
const TABLET_SAFE_AREA_INSETS = { top: 24, bottom: 20 };

test.beforeEach(async ({ page, viewport }) => {
  const session = await page.context().newCDPSession(page);
  const insets = SAFE_AREA_INSETS_BY_WIDTH[viewport.width] ?? TABLET_SAFE_AREA_INSETS;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
});

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`captures ${tourName}`, async ({ app, page, viewport }) => {
    await runTour(app, async (stateName) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `screenshots/${viewport.width}x${viewport.height}/${stateName}.png`,
      });
    });
  });
}
