import type { Coordinates } from '@/domain/geo/coordinates';
import type { CoreServices } from '@/services/Services';

import { createFakeDisk, type FakeDisk } from './disk';
import { createFakeDocuments, type FakeDocuments } from './documents';
import { createFakeFileStore, createFakePhotoStore, type FakeFileStore } from './fileStore';
import { createFakeKeyValueStore } from './keyValueStore';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakePhotoPicker, createFakePhotoResizer, type FakePhotoPicker } from './photos';
import { createFakePlaceSearch, type FakePlaceSearch } from './placeSearch';
import { createFakeSystem, type FakeSystem } from './system';
import { createRandom } from '../sampleData/random';

export type FakeServices = CoreServices &
  FakeSystem & {
    disk: FakeDisk;
    documents: FakeDocuments;
    documentFiles: FakeFileStore;
    cacheFiles: FakeFileStore;
    location: FakeLocation;
    placeSearch: FakePlaceSearch;
    photoPicker: FakePhotoPicker;
  };

interface FakeOptions {
  coordinates?: Coordinates;
  timeZone?: string;
}

/** Returns a new, empty installation, whose document directory differs from every other's. */
export function createFakeServices({
  coordinates = { lat: 40, lon: -75 },
  timeZone = 'America/New_York',
}: FakeOptions = {}): FakeServices {
  const disk = createFakeDisk();
  const ids = createRandom(Math.random() * 2 ** 32);
  const documents = createFakeDocuments(disk);
  return {
    ...createFakeSystem(timeZone),
    disk,
    documents,
    ids,
    locale: { units: 'imperial', clock: 'h12', firstWeekday: 0 },
    location: createFakeLocation(coordinates),
    placeSearch: createFakePlaceSearch(),
    keyValueStore: createFakeKeyValueStore(disk),
    documentFiles: createFakePhotoStore(disk, `memory://${ids.createId()}/documents/`),
    cacheFiles: createFakeFileStore(disk, 'memory://cache/'),
    documentPicker: documents,
    sharing: documents,
    photoPicker: createFakePhotoPicker(disk),
    photoResizer: createFakePhotoResizer(disk),
  };
}
