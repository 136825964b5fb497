import { test } from './support/fixtures';
import { ANIMATION_DURATION_MS, TOURS } from './tours';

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
