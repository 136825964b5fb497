import { Paths } from 'expo-file-system';

import { createDeviceConnectivity } from './connectivity';
import { createTileMap } from './createTileMap';
import { deviceDateTimePicker } from './dateTimePicker';
import { deviceDocumentPicker, deviceSharing } from './documents';
import { createDeviceFileStore } from './fileStore';
import { deviceKeyValueStore } from './keyValueStore';
import { deviceLocation } from './location';
import { devicePhotoPicker } from './photoPicker';
import { devicePhotoResizer } from './photoResizer';
import {
  createDeviceLifecycle,
  deviceClock,
  deviceHaptics,
  deviceIds,
  deviceSystemSettings,
  deviceWakeLock,
  readLocaleDefaults,
} from './system';
import type { Services } from '../Services';

export function createDeviceServices(): Services {
  return {
    clock: deviceClock,
    locale: readLocaleDefaults(),
    lifecycle: createDeviceLifecycle(),
    ids: deviceIds,
    haptics: deviceHaptics,
    wakeLock: deviceWakeLock,
    systemSettings: deviceSystemSettings,
    connectivity: createDeviceConnectivity(),
    location: deviceLocation,
    placeSearch: null,
    keyValueStore: deviceKeyValueStore,
    documentFiles: createDeviceFileStore(Paths.document),
    cacheFiles: createDeviceFileStore(Paths.cache),
    documentPicker: deviceDocumentPicker,
    sharing: deviceSharing,
    photoPicker: devicePhotoPicker,
    photoResizer: devicePhotoResizer,
    dateTimePicker: deviceDateTimePicker,
    TileMap: createTileMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  };
}
