export const TRIP_WITH_CATCHES = /\d catches.*Bite score/;

export async function visitJournal(app, inspectState) {
  await app.openApp();
  await app.openTab('Journal');
  await inspectState('journal');
  await app.pressButton('Dates');
  await app.chooseOption('This year');
  await inspectState('journal-dates-sheet');
  await app.pressButton(/^Show \d+ trips/);
  await app.pressButton('Water type');
  await app.getByRole('checkbox', 'River').click();
  await inspectState('journal-water-sheet');
  await app.pressButton(/^Show \d+ trips/);
  await app.fillField('Search notes, spots, species', 'marlin');
  await inspectState('journal-no-matches');
  await app.pressButton('Clear all');
  await app.pressButton(TRIP_WITH_CATCHES);
  await inspectState('trip');
  await app.scrollToText('Conditions');
  await inspectState('trip-conditions');
  await app.pressButton('Delete trip');
  await inspectState('trip-delete-dialog');
}

export async function visitTripEditor(app, inspectState) {
  await app.openApp();
  await app.openTab('Journal');
  await app.pressButton('Add trip');
  await inspectState('trip-editor');
  await app.pressButton('Spot, No spot');
  await inspectState('trip-editor-spot-sheet');
  await app.pressButton('New spot at my position');
  await app.fillField('Spot name', 'Causeway');
  await app.pickValue(/^End time/, '09:00');
  await app.pressButton('Save trip');
  await inspectState('trip-editor-error');
  await app.pickValue(/^End date/, '2027-09-15');
  await app.chooseOption('Overcast');
  await app.chooseOption('Southwest');
  await app.fillField('Pressure', '29.85');
  await app.scrollToText('Sky');
  await inspectState('trip-editor-conditions');
  await app.pressButton('Add photo');
  await app.pressButton('Choose from library');
  await app.getByRole('button', 'Remove photo 2').scrollIntoViewIfNeeded();
  await inspectState('trip-editor-photos');
  await app.pressButton('Close');
  await inspectState('trip-editor-discard-dialog');
  await app.pressButton('Keep editing');
  await app.pressButton('Save trip');
  await inspectState('trip-two-days');
  await app.pressButton('Photo 2 of 2');
  await inspectState('photo-viewer');
}

export async function visitEditorFailures(app, inspectState) {
  await app.openApp({ scenario: 'camera-denied' });
  await app.pressButton('Log catch');
  await app.pressButton('Add photo');
  await inspectState('camera-denied');
  await app.openApp({ scenario: 'storage-failure' });
  await app.pressButton('Log catch');
  await app.chooseOption('Northern Pike');
  await app.pressButton('Save catch');
  await inspectState('save-failed');
}
