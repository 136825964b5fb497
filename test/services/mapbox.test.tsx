import Mapbox, { MapView } from '@rnmapbox/maps';
import { screen, within } from '@testing-library/react-native';

import { createTileMap } from '@/services/device/createTileMap';

import { flushUpdates, launchApp, openTab, pressButton, runAction } from '../support/app';
import { buildSpot } from '../support/builders';
import { createInstallation } from '../support/installation';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => ({
  __esModule: true,
  default: { setAccessToken: jest.fn(async () => {}), setTelemetryEnabled: jest.fn() },
  StyleURL: { Dark: 'dark' },
  MapView: jest.fn(({ children }) => children),
  MarkerView: ({ children }) => children,
  Camera: ({ ref }) =>
    require('react').useImperativeHandle(ref, () => ({ setCamera: mockSetCamera })),
}));

const getMapView = () => screen.UNSAFE_getByType(MapView);
const emitMapEvent = (name, event) => runAction(() => getMapView().props[name](event));
const queryGrid = () => screen.queryByRole('img', { name: /latitude and longitude lines/ });

async function openMap(accessToken = 'pk.test') {
  const services = await launchApp({
    ...(await createInstallation({ spots: [buildSpot()] })),
    TileMap: createTileMap(accessToken),
  });
  await openTab('Spots');
  await flushUpdates();
  return services;
}

it('never initializes Mapbox without a token', async () => {
  await openMap('');

  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
  expect(MapView).not.toHaveBeenCalled();
});

it('turns telemetry off after setting the token and before the first map mounts', async () => {
  await openMap();

  const [tokenCall, telemetryCall, mountCall] = [
    Mapbox.setAccessToken,
    Mapbox.setTelemetryEnabled,
    MapView,
  ].map((mock) => mock.mock.invocationCallOrder[0]);
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(telemetryCall).toBeGreaterThan(tokenCall);
  expect(telemetryCall).toBeLessThan(mountCall);
});

it('shows the grid with its pins while no style loads', async () => {
  await openMap();

  expect(queryGrid()).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pin, Mill Pond' })).toBeOnTheScreen();
});

it('moves the pins to the tile map once a style loads', async () => {
  await openMap();

  await emitMapEvent('onDidFinishLoadingStyle');

  expect(queryGrid()).toBeNull();
  expect(within(getMapView()).getByRole('button', { name: 'Pin, Mill Pond' })).toBeOnTheScreen();
});

it('mounts a new map when the connection returns before a style has loaded', async () => {
  const { connectivity } = await openMap();
  await runAction(() => connectivity.setOnline(false));
  const offlineMapView = getMapView();

  await runAction(() => connectivity.setOnline(true));

  expect(getMapView() === offlineMapView).toBe(false);
});

it('reads a long press as longitude, then latitude', async () => {
  await openMap();

  await emitMapEvent('onLongPress', { geometry: { coordinates: [-73.33, 44.53] } });

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('44.53');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-73.33');
});

it('zooms from where the user moved the map', async () => {
  await openMap();
  await emitMapEvent('onCameraChanged', { gestures: { isGestureActive: true } });
  await emitMapEvent('onMapIdle', { properties: { center: [10, 50], zoom: 6 } });

  await pressButton('Zoom in');

  expect(mockSetCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ centerCoordinate: [10, 50], zoomLevel: 7 }),
  );
});
