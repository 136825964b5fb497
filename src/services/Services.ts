import type { ComponentType } from 'react';

import type { LocationService, PlaceSearch } from './location';
import type { DocumentPicker, FileStore, KeyValueStore, Sharing } from './persistence';
import type { PhotoPicker, PhotoResizer } from './photos';
import type {
  AppLifecycle,
  Clock,
  Connectivity,
  Haptics,
  IdGenerator,
  LocaleDefaults,
  SystemSettings,
  WakeLock,
} from './system';
import type { DateTimePickerService, TileMapProps } from './views';

/** The capabilities that are not React components, which is all that the store needs. */
export interface CoreServices {
  clock: Clock;
  locale: LocaleDefaults;
  lifecycle: AppLifecycle;
  ids: IdGenerator;
  haptics: Haptics;
  wakeLock: WakeLock;
  systemSettings: SystemSettings;
  connectivity: Connectivity;
  location: LocationService;
  /** `null` when no provider is configured. */
  placeSearch: PlaceSearch | null;
  keyValueStore: KeyValueStore;
  documentFiles: FileStore;
  cacheFiles: FileStore;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
}

/** Every device capability that the app uses. An entry point hands one of these to `App`. */
export interface Services extends CoreServices {
  dateTimePicker: DateTimePickerService;
  /** `null` when no access token is configured. */
  TileMap: ComponentType<TileMapProps> | null;
}
