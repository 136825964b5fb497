import type { Size } from '@/domain/geo/geometry';

export type PhotoSource = 'camera' | 'library';

/** `uris` is empty when the user cancels. */
export type PhotoPickResult = { status: 'picked'; uris: string[] } | { status: 'denied' };

export interface PhotoPicker {
  /** True when the system will no longer show the camera prompt. Never shows it itself. */
  isCameraBlocked(): Promise<boolean>;
  /** `maxCount` is at least 1. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Returns the photos that were picked while the system had killed the app. */
  collectPendingUris(): Promise<string[]>;
}

export interface ImageFile extends Size {
  uri: string;
}

export interface PhotoResizer {
  /** Writes a temporary JPEG without metadata, at the size that `getTargetSize` returns. */
  encodeJpeg(sourceUri: string, getTargetSize: (sourceSize: Size) => Size): Promise<ImageFile>;
}
