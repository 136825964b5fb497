import times from 'lodash/times';

import type { PhotoPicker, PhotoResizer, PhotoSource } from '@/services/photos';

import { type FakeDisk, readFile } from './disk';
import { drawFish } from '../sampleData/drawFish';
import { drawScene } from '../sampleData/drawScene';
import { createRandom } from '../sampleData/random';
import { SAMPLE_SPECIES } from '../sampleData/species';

const CAMERA_SIZE = { width: 4032, height: 3024 };

export interface FakePhotoPicker extends PhotoPicker {
  deniedSources: PhotoSource[];
  /** What the next pick returns. When `null`, it returns new illustrations. */
  nextUris: string[] | null;
  pendingUris: string[];
  createImage(source: PhotoSource): string;
}

export function createFakePhotoPicker(disk: FakeDisk): FakePhotoPicker {
  const random = createRandom(7);
  const picker: FakePhotoPicker = {
    deniedSources: [],
    nextUris: null,
    pendingUris: [],
    createImage(source) {
      const uri = `memory://${source}/${random.createId()}`;
      const svg =
        source === 'camera'
          ? drawFish(random.pickItem(SAMPLE_SPECIES), random)
          : drawScene(random.pickItem(['dawn', 'day', 'dusk', 'night']), random);
      disk.files.set(uri, new TextEncoder().encode(svg));
      return uri;
    },
    isCameraBlocked: async () => picker.deniedSources.includes('camera'),
    async pickPhotos(source, maxCount) {
      if (picker.deniedSources.includes(source)) {
        return { status: 'denied' };
      }
      const count = source === 'camera' ? 1 : Math.min(2, maxCount);
      return {
        status: 'picked',
        uris: picker.nextUris ?? times(count, () => picker.createImage(source)),
      };
    },
    collectPendingUris: async () => picker.pendingUris.splice(0),
  };
  return picker;
}

/** Copies the bytes unchanged, and reports the size that a 12-megapixel source would get. */
export function createFakePhotoResizer(disk: FakeDisk): PhotoResizer {
  return {
    async encodeJpeg(sourceUri, getTargetSize) {
      const uri = `${sourceUri}.resized`;
      disk.files.set(uri, readFile(disk, sourceUri));
      return { uri, ...getTargetSize(CAMERA_SIZE) };
    },
  };
}
