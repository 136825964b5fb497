import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { ANIMATION_DURATION_MS, TOURS } from './tours';

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`axe finds no serious violation in ${tourName}`, async ({ app, page }) => {
    await runTour(app, async (stateName) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);

      expect.soft(findings, stateName).toEqual([]);
    });
  });
}
