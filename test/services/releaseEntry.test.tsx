import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getCurrentPositionAsync } from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import '../../index';
import {
  fillField,
  flushUpdates,
  openTab,
  openTripEditor,
  PHONE,
  pressButton,
  runAction,
  setWindowSize,
} from '../support/app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => require('../support/expoFileSystemMock'));
jest.mock('expo-sharing');
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 }],
  getLocales: () => [{ measurementSystem: 'metric' }],
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 'high' },
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 52.5, longitude: 13.4, accuracy: 5 },
  })),
}));

const [[RootComponent]] = registerRootComponent.mock.calls;

async function renderRoot() {
  await renderAsync(<RootComponent />);
  await flushUpdates();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  Paths.document.delete();
  Paths.document.create();
  jest.useFakeTimers({ now: Date.parse('2027-09-13T10:00Z') });
  setWindowSize(PHONE);
  await renderRoot();
});

it("forecasts for the device's position, zone and clock format", () => {
  expect(screen.getByLabelText(/^Sunset, 19:2\d$/)).toBeOnTheScreen();
});

it("reads the position without Android's settings dialog", () => {
  expect(getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 'high',
    mayShowUserSettingsDialog: false,
  });
});

it("starts the week on the locale's first day", async () => {
  await openTab('Calendar');

  expect(screen.getByTestId('month-grid')).toHaveTextContent(/^MTWTFSS/);
});

it("picks a date with the platform's picker, in the device's zone", async () => {
  await pressButton(/^Forecast date/);
  const [pickerProps] = (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock
    .lastCall;

  await runAction(() => pickerProps.onValueChange({}, new Date('2027-09-15T23:00Z')));
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }

  expect(pickerProps.timeZoneName).toBe('Europe/Berlin');
  expect(screen.getByText('Thu, Sep 16')).toBeOnTheScreen();
});

it('keeps a trip across a restart', async () => {
  await openTripEditor();
  await pressButton('Save trip');

  await screen.unmountAsync();
  await renderRoot();

  expect(screen.getByText('Trip in progress')).toBeOnTheScreen();
});

it('has no place search provider', async () => {
  await openTab('Spots');

  await fillField('Search places', 'Lake George');

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
});

it('exports the photos of a backup that it imported', async () => {
  const backupText = readFileSync(require.resolve('../fixtures/v1/backup.json'), 'utf8');
  const file = new File(Paths.cache, 'picked.json');
  file.write(backupText);
  getDocumentAsync.mockResolvedValue({ assets: [file] });
  await openTab('Settings');
  await pressButton(/^Import backup/);
  await pressButton('Restore');

  await openTab('Settings');
  await pressButton(/^Export backup/);

  const exportedBytes = Buffer.from(await new File(shareAsync.mock.lastCall[0]).base64(), 'base64');
  expect(JSON.parse(exportedBytes).photos).toEqual(JSON.parse(backupText).photos);
});
