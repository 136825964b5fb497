import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import noop from 'lodash/noop';
import moment from 'moment-timezone';
import { AppState, Linking } from 'react-native';

import { isKnownTimeZone } from '@/domain/time/localDate';

import type {
  AppLifecycle,
  Clock,
  Haptics,
  IdGenerator,
  LocaleDefaults,
  SystemSettings,
  WakeLock,
} from '../system';

export const deviceClock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone() {
    // Hermes's Date keeps the zone it started in, so the current one comes from the system.
    const { timeZone } = getCalendars()[0];
    return timeZone !== null && isKnownTimeZone(timeZone) ? timeZone : moment.tz.guess();
  },
};

export function readLocaleDefaults(): LocaleDefaults {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  const { measurementSystem } = getLocales()[0];
  return {
    units: measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric',
    clock: uses24hourClock ? 'h24' : 'h12',
    // expo-localization counts weekdays from 1 for Sunday.
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}

/** Holds the splash screen until `hideSplash` is called. */
export function createDeviceLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();
  return {
    version: Constants.expoConfig?.version ?? '',
    hideSplash: () => SplashScreen.hide(),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}

export const deviceIds: IdGenerator = { createId: () => randomUUID() };

// Haptics and the wake lock are optional effects, so a device that refuses them is not an error.
export const deviceHaptics: Haptics = {
  playSelection: () => void selectionAsync().catch(noop),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(noop),
};

export const deviceWakeLock: WakeLock = {
  acquireLock() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(noop);
    return () => void deactivateKeepAwake(tag).catch(noop);
  },
};

export const deviceSystemSettings: SystemSettings = {
  openAppSettings: () => void Linking.openSettings(),
};
