import type {
  AppLifecycle,
  Clock,
  Connectivity,
  Haptics,
  SystemSettings,
  Unsubscribe,
  WakeLock,
} from '@/services/system';

import { version } from '../../package.json';

type Listener = (value: boolean) => void;

function addListener(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export interface FakeSystem {
  /** Runs at the speed of `Date.now`, shifted by `offsetMs`. */
  clock: Clock & { offsetMs: number; timeZone: string };
  lifecycle: AppLifecycle & { isSplashVisible: boolean; setForeground: Listener };
  connectivity: Connectivity & { setOnline: Listener };
  haptics: Haptics & { playedEffects: string[] };
  wakeLock: WakeLock & { lockCount: number };
  systemSettings: SystemSettings & { openCount: number };
}

export function createFakeSystem(timeZone: string): FakeSystem {
  const lifecycleListeners = new Set<Listener>();
  const connectivityListeners = new Set<Listener>();
  let isOnline = true;

  const system: FakeSystem = {
    clock: {
      offsetMs: 0,
      timeZone,
      getNowMs: () => Date.now() + system.clock.offsetMs,
      getTimeZone: () => system.clock.timeZone,
    },
    lifecycle: {
      version,
      isSplashVisible: true,
      hideSplash() {
        system.lifecycle.isSplashVisible = false;
      },
      subscribe: (listener) => addListener(lifecycleListeners, listener),
      setForeground: (isForeground) =>
        lifecycleListeners.forEach((listener) => listener(isForeground)),
    },
    connectivity: {
      subscribe(listener) {
        listener(isOnline);
        return addListener(connectivityListeners, listener);
      },
      setOnline(value) {
        isOnline = value;
        connectivityListeners.forEach((listener) => listener(value));
      },
    },
    haptics: {
      playedEffects: [],
      playSelection: () => void system.haptics.playedEffects.push('selection'),
      playSuccess: () => void system.haptics.playedEffects.push('success'),
    },
    wakeLock: {
      lockCount: 0,
      acquireLock() {
        system.wakeLock.lockCount += 1;
        return () => {
          system.wakeLock.lockCount -= 1;
        };
      },
    },
    systemSettings: {
      openCount: 0,
      openAppSettings() {
        system.systemSettings.openCount += 1;
      },
    },
  };
  return system;
}
