import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoResizer } from '../photos';

const JPEG_QUALITY = 0.8;

export const devicePhotoResizer: PhotoResizer = {
  async encodeJpeg(sourceUri, getTargetSize) {
    const context = ImageManipulator.manipulate(sourceUri);
    const nativeObjects: { release(): void }[] = [context];
    try {
      // The decoded size includes the EXIF rotation, which the picker's reported size may not.
      const source = await context.renderAsync();
      nativeObjects.push(source);
      const resized = await context.resize(getTargetSize(source)).renderAsync();
      nativeObjects.push(resized);
      return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
