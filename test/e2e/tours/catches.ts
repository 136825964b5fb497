export async function visitCatches(app, inspectState) {
  await app.openApp();
  await app.pressButton('Log catch');
  await app.fillField('Weight', '1,200');
  await app.pressButton('Save catch');
  await inspectState('catch-editor-errors');
  await app.pressButton(/^Trip, /);
  await inspectState('catch-editor-trip-sheet');
  await app.chooseOption('Malletts Bay, New trip');
  await app.chooseOption('Largemouth Bass');
  await app.fillField('Weight', '6.2');
  await app.fillField('Length', '22 1/2');
  await inspectState('catch-editor');
  await app.pressButton('Save catch');
  await inspectState('record-banner');
  await app.pressButton('Dismiss');
  await app.pressButton(/^Trip in progress/);
  await inspectState('trip-in-progress');
  await app.pressButton(/^Largemouth Bass/);
  await inspectState('catch-without-photo');
  await app.pressButton('Delete catch');
  await inspectState('catch-delete-dialog');
}

export async function visitRecords(app, inspectState) {
  await app.openApp();
  await app.openTab('Journal');
  await app.pressButton('Insights');
  await inspectState('insights');
  await app.pressButton('Species');
  await inspectState('insights-species-sheet');
  await app.chooseOption('Brown Trout');
  await inspectState('insights-too-early');
  await app.pressButton('Back');
  await app.pressButton('Personal bests');
  await inspectState('bests');
  await app.pressButton(/^Latest record/);
  await inspectState('catch');
  await app.pressButton('Back');
  await app.pressButton(/^Largemouth Bass, \d+ caught/);
  await inspectState('species');
  await app.scrollToText('Top catches');
  await inspectState('species-top-catches');
  await app.pressButton('Rename species');
  await app.fillField('Species', 'smallmouth bass');
  await app.pressButton('Save name');
  await inspectState('species-merge-dialog');
}
