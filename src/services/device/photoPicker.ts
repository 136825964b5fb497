import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PhotoSource } from '../photos';

function listUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}

function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'camera') {
    return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  }
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

export const devicePhotoPicker: PhotoPicker = {
  async isCameraBlocked() {
    const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    return !granted && !canAskAgain;
  },
  async pickPhotos(source, maxCount) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    try {
      return { status: 'picked', uris: listUris(await launchPicker(source, maxCount)) };
    } catch (error) {
      if (isPermissionError(error)) {
        return { status: 'denied' };
      }
      throw error;
    }
  },
  async collectPendingUris() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? listUris(result) : [];
  },
};
