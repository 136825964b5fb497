export async function visitLaunchStates(app, inspectState) {
  await app.openApp({ scenario: 'location-denied' });
  await inspectState('first-launch');
  await app.pressButton('Use my location');
  await inspectState('first-launch-denied');
  await app.pressButton('Choose a place instead');
  await inspectState('picker');
  await app.fillField('Place name or coordinates', 'lake');
  await inspectState('picker-search');
  await app.pressButton(/^Lake George/);
  await app.fillField('Latitude', '95');
  await app.pressButton('Use this place');
  await inspectState('picker-error');
  await app.fillField('Latitude', '40');
  await app.pressButton('Use this place');
  await app.pressButton('Next day');
  await inspectState('forecast-typed-location');
  await app.openApp({ scenario: 'unreadable' });
  await app.pressButton('Try again');
  await inspectState('recovery');
  await app.openApp({ scenario: 'location-lost' });
  await inspectState('forecast-location-lost');
}

export async function visitForecast(app, inspectState) {
  await app.openApp();
  await inspectState('forecast');
  await app.pressButton(/^Forecast location/);
  await inspectState('forecast-location-sheet');
  await app.chooseOption(/^Malletts Bay/);
  await app.pressButton(/^Forecast date/);
  await inspectState('forecast-date-dialog');
  await app.pressButton('Done');
  await app.scrollToText('Best windows');
  await inspectState('forecast-windows');
  await app.getText('Major · Moon underfoot').click();
  await inspectState('forecast-period-sheet');
  await app.getByRole('button', 'Dismiss').click({ position: { x: 8, y: 8 } });
  await app.scrollToText('Golden hour');
  await inspectState('forecast-sun-moon');
  await app.openTab('Calendar');
  await inspectState('calendar');
  await app.scrollToText('Best days ahead');
  await inspectState('calendar-periods');
  await app.pressButton(/^Best day 1/);
  await inspectState('forecast-another-day');
  await app.dragAcross('solunar-timeline', 0.4, 0.785);
  await inspectState('forecast-scrubbing');
}

const TROMSO = { lat: '69.65', lon: '18.96', timeZone: 'Europe/Oslo' };
const EDGE_CASES = {
  night: { lat: '40', lon: '-75', now: '2027-09-14T00:20' },
  'no-moonrise': { lat: '40', lon: '-75', now: '2027-09-23T06:40' },
  'polar-day': { ...TROMSO, now: '2027-06-21T12:00' },
  'polar-night': { ...TROMSO, now: '2027-12-21T12:00' },
  'late-sunset': {
    lat: '64.15',
    lon: '-21.94',
    timeZone: 'Atlantic/Reykjavik',
    now: '2027-06-21T21:00',
  },
  distant: { lat: '-33.86', lon: '151.21', now: '2027-11-07T17:00' },
};

export async function visitForecastEdgeCases(app, inspectState) {
  for (const [name, parameters] of Object.entries(EDGE_CASES)) {
    await app.openApp({ scenario: 'empty', ...parameters });
    await inspectState(`edge-${name}`);
    await app.scrollToText('Best windows');
    await inspectState(`edge-${name}-details`);
  }
}
