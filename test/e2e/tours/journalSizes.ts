import { TRIP_WITH_CATCHES } from './journal';

export async function visitEmptyStates(app, inspectState) {
  await app.openApp({ scenario: 'empty' });
  await app.openTab('Spots');
  await inspectState('empty-spots');
  await app.openTab('Journal');
  await inspectState('empty-journal');
  await app.pressButton('Insights');
  await inspectState('empty-insights');
  await app.pressButton('Back');
  await app.pressButton('Personal bests');
  await inspectState('empty-bests');
  await app.pressButton('Log catch');
  await app.chooseOption('Walleye');
  await app.pressButton('Save catch');
  await inspectState('empty-bests-unmeasured');
  await app.pressButton('Walleye, 1 caught');
  await inspectState('empty-species-unmeasured');
}

async function visitMainScreens(scenario, app, inspectState) {
  await app.openApp({ scenario });
  await inspectState(`${scenario}-forecast`);
  await app.openTab('Spots');
  await inspectState(`${scenario}-spots`);
  await app.openTab('Journal');
  await inspectState(`${scenario}-journal`);
  await app.pressButton('Insights');
  await app.getText('Does the moon work for you?').waitFor();
  await inspectState(`${scenario}-insights`);
  await app.pressButton('Back');
  await app.pressButton('Personal bests');
  await inspectState(`${scenario}-bests`);
  await app.pressButton(/\d caught$/);
  await inspectState(`${scenario}-species`);
  await app.pressButton('Back');
  await app.pressButton(/^Latest record/);
  await inspectState(`${scenario}-catch`);
  await app.pressButton(TRIP_WITH_CATCHES);
  await inspectState(`${scenario}-trip`);
}

export const visitLongNames = (app, inspectState) =>
  visitMainScreens('long-names', app, inspectState);
export const visitLargeJournal = (app, inspectState) =>
  visitMainScreens('large', app, inspectState);
