import { expect, test } from './support/fixtures';

// Each list is covered by another screen, and so has no layout, while one of its rows is deleted.

async function confirmDeletion(app, buttonName) {
  await app.pressButton(buttonName);
  await app.pressButton('Delete');
}

test('a short Journal list shows without its deleted trip', async ({ app }) => {
  await app.openApp();
  await app.openTab('Journal');
  await app.fillField('Search notes, spots, species', 'shelburne');
  await app.pressButton(/^Shelburne Pond/);

  await confirmDeletion(app, 'Delete trip');

  await expect(app.getByRole('button', /^Shelburne Pond/)).toHaveCount(4);
});

test('a spot shows without its deleted trip', async ({ app }) => {
  await app.openApp();
  await app.openTab('Spots');
  await app.chooseOption('List');
  await app.pressButton(/^Shelburne Pond/);
  await app.pressButton(/Bite score/);

  await confirmDeletion(app, 'Delete trip');

  await expect(app.getByRole('button', /Bite score/)).toHaveCount(4);
});

test('the list of spots shows without a deleted spot', async ({ app }) => {
  await app.openApp();
  await app.openTab('Spots');
  await app.chooseOption('List');
  await app.pressButton(/^Malletts Bay/);

  await app.pressButton('Delete spot');
  await app.pressButton('Reassign trips');
  await app.chooseOption('No spot');
  await app.pressButton('Move and delete');

  await expect(app.getByRole('button', / trips$/)).toHaveCount(3);
});

test('Personal bests shows without a species whose only catch was deleted', async ({ app }) => {
  await app.openApp({ scenario: 'empty' });
  for (const species of ['Walleye', 'Bluegill']) {
    await app.pressButton('Log catch');
    await app.chooseOption(species);
    await app.fillField('Weight', '2');
    await app.pressButton('Save catch');
    await app.pressButton('Dismiss');
  }
  await app.openTab('Journal');
  await app.pressButton('Personal bests');
  await app.pressButton(/^Latest record/);

  await confirmDeletion(app, 'Delete catch');

  await expect(app.getByRole('button', /caught$/)).toHaveCount(1);
});
