import NativeNetInfo from '@react-native-community/netinfo/lib/commonjs/internal/nativeModule';

import { createDeviceConnectivity } from '@/services/device/connectivity';

// Only the native module is replaced, so the library's own reachability code runs.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  __esModule: true,
  default: {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: jest.fn(),
  },
}));

async function subscribeForMinutes(isConnected, minuteCount) {
  jest.useFakeTimers();
  NativeNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected });
  const listener = jest.fn();
  createDeviceConnectivity().subscribe(listener);
  await jest.advanceTimersByTimeAsync(minuteCount * 60_000);
  return listener;
}

beforeEach(() => {
  global.fetch = jest.fn();
});

it('makes no network request of its own', async () => {
  await subscribeForMinutes(true, 5);

  expect(fetch).not.toHaveBeenCalled();
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as online: %p', async (isConnected, expectedResult) => {
  expect(await subscribeForMinutes(isConnected, 0)).toHaveBeenLastCalledWith(expectedResult);
});
