import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../system';

export function createDeviceConnectivity(): Connectivity {
  // By default, NetInfo on iOS requests a third-party URL every 60 seconds.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while unknown, which must not block a request.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
