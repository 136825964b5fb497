import { test as baseTest, expect } from '@playwright/test';

const DEFAULT_NOW = '2027-09-13T11:22';

function createDriver(page) {
  const getByRole = (role, name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true });
  const driver = {
    getByRole,
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    async openApp(parameters = {}) {
      await page.goto(`/?${new URLSearchParams({ now: DEFAULT_NOW, ...parameters })}`);
      await page.getByRole('button').first().waitFor();
    },
    pressButton: (name) => getByRole('button', name).first().click(),
    chooseOption: (name) => getByRole('radio', name).first().click(),
    openTab: (name) => getByRole('tab', name).click(),
    fillField: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text),
    async pickValue(fieldName, text) {
      await driver.pressButton(fieldName);
      await driver.fillField('Picker value', text);
      await driver.pressButton('Done');
    },
    scrollToText: (text) => driver.getText(text).evaluate((element) => element.scrollIntoView()),
    /** Presses the mouse and drags it between two fractions of the width, without releasing. */
    async dragAcross(testId, fromFraction, toFraction) {
      const target = page.getByTestId(testId).filter({ visible: true });
      await target.scrollIntoViewIfNeeded();
      const { x, y, width, height } = await target.boundingBox();
      await page.mouse.move(x + width * fromFraction, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width * toFraction, y + height / 2, { steps: 8 });
    },
    async importFile(buttonName, buffer) {
      const chooser = page.waitForEvent('filechooser');
      await driver.pressButton(buttonName);
      await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
    },
    async exportFile() {
      const download = page.waitForEvent('download');
      await driver.pressButton(/^Export backup/);
      return Buffer.concat(await (await (await download).createReadStream()).toArray());
    },
  };
  return driver;
}

/** Provides `app`, and fails the test on any console error or uncaught exception. */
export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await provideFixture(createDriver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
