export async function visitSpots(app, inspectState) {
  await app.openApp({ scenario: 'offline' });
  await app.openTab('Spots');
  await inspectState('spots');
  await app.fillField('Search places', 'mall');
  await inspectState('spots-search-offline');
  await app.pressButton('Malletts Bay, Saved spot');
  await inspectState('spots-selected');
  // A tablet shows the list beside the map, and has no toggle.
  if (await app.getByRole('radio', 'List').isVisible()) {
    await app.chooseOption('List');
    await inspectState('spots-list');
  }
  await app.pressButton(/^Malletts Bay, Lake/);
  await inspectState('spot');
  await app.pressButton('Edit spot');
  await inspectState('spot-editor');
  await app.pressButton('Close');
  await app.pressButton('Delete spot');
  await inspectState('spot-delete-blocked');
  await app.pressButton('Reassign trips');
  await inspectState('spot-reassign-sheet');
  await app.chooseOption(/^Lamoille Bend/);
  await inspectState('spot-delete-dialog');
}
