import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import moment from 'moment-timezone';
import { Dimensions, Platform } from 'react-native';

import { App } from '@/App';

import { NEW_YORK } from './builders';
import { createInstallation } from './installation';
import { FAKE_VIEWS } from '../../dev/fakes/views';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1194, height: 834 };
export const VIEW_LAYOUT = { x: 0, y: 0, width: 360, height: 600 };

const laidOutViews = new WeakSet();

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Gives each new view the layout event that Jest omits. */
async function layOutNewViews() {
  const newViews = screen.UNSAFE_root.findAll(
    (view) => view.type === 'View' && view.props.onLayout && !laidOutViews.has(view),
  );
  await act(async () => {
    for (const view of newViews) {
      laidOutViews.add(view);
      view.props.onLayout({ nativeEvent: { layout: VIEW_LAYOUT } });
    }
  });
  if (newViews.length > 0) {
    await layOutNewViews();
  }
}

/** Runs pending promises and timers, then lays out what they rendered. */
export async function flushUpdates() {
  // Effects run only when an `act` ends, so the timers that they start need a second one.
  await advanceTime(0);
  await advanceTime(50);
  await layOutNewViews();
}

export async function runAction(action) {
  await act(async () => action());
  await flushUpdates();
}

export function setWindowSize(size) {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
}

/** Renders the whole app. `now` is a wall-clock time in New York. */
export async function launchApp(services, { now = '2027-09-13T11:22', size = PHONE } = {}) {
  jest.useFakeTimers({ now: moment.tz(now, NEW_YORK).valueOf() });
  setWindowSize(size);
  await renderAsync(<App services={{ ...FAKE_VIEWS, ...services }} />);
  await flushUpdates();
  return services;
}

export async function launchWithJournal(seed, options) {
  return launchApp(await createInstallation(seed), options);
}

/** Unmounts the app, as when the system kills it, and launches it on the same storage. */
export async function relaunchApp(services) {
  await screen.unmountAsync();
  await launchApp(services);
}

async function pressElement(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressElement('button', name);
export const chooseOption = (name) => pressElement('radio', name);
export const toggleCheckbox = (name) => pressElement('checkbox', name);
export const openTab = (name) => pressElement(Platform.OS === 'ios' ? 'button' : 'tab', name);

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Sets a date (`YYYY-MM-DD`) or time (`HH:mm`) field through its picker. */
export async function pickValue(label, text) {
  await pressButton(new RegExp(`^${label}, `));
  await fillField('Picker value', text);
  await pressButton('Done');
}

export async function openOnlyTrip() {
  await openTab('Journal');
  await pressButton(/Bite score/);
}

export async function openTripEditor() {
  await openTab('Journal');
  await pressButton('Add trip');
}

/** Adds a catch from the trip detail screen. `fields` maps labels to text. */
export async function addCatch(fields) {
  await pressButton('Add catch');
  for (const [label, text] of Object.entries(fields)) {
    await fillField(label, text);
  }
  await pressButton('Save catch');
}
