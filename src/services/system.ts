import type { ClockFormat } from '@/domain/journal/choices';
import type { UnitSystem } from '@/domain/units/units';

export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
}

export interface LocaleDefaults {
  units: UnitSystem;
  clock: ClockFormat;
  /** 0 for Sunday. */
  firstWeekday: number;
}

export interface AppLifecycle {
  version: string;
  hideSplash(): void;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface IdGenerator {
  createId(): string;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface WakeLock {
  /** Keeps the screen awake until the returned function is called. */
  acquireLock(): () => void;
}

export interface SystemSettings {
  openAppSettings(): void;
}
