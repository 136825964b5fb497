import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { limitPhotoSize } from '@/domain/journal/photos';
import { devicePhotoPicker } from '@/services/device/photoPicker';
import { devicePhotoResizer } from '@/services/device/photoResizer';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

describe('picker', () => {
  it('does not open the camera without permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await devicePhotoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('limits the library selection to the free slots', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    await devicePhotoPicker.pickPhotos('library', 3);

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit: 3 }),
    );
  });

  it('reports a permission error from the library as a denial', async () => {
    ImagePicker.launchImageLibraryAsync.mockRejectedValue(
      Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
    );

    expect(await devicePhotoPicker.pickPhotos('library', 1)).toEqual({ status: 'denied' });
  });

  it.each([
    [{ assets: [{ uri: 'file:///photo.jpg' }] }, ['file:///photo.jpg']],
    [null, []],
  ])('collects the pending result %j', async (result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await devicePhotoPicker.collectPendingUris()).toEqual(expectedUris);
  });
});

describe('resizer', () => {
  const release = jest.fn();
  const image = { width: 3024, height: 4032, release, saveAsync: jest.fn() };
  const context = { release, resize: jest.fn(() => context), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);

  it('encodes a JPEG with a long edge of 2048 px', async () => {
    await devicePhotoResizer.encodeJpeg('file:///photo.heic', limitPhotoSize);

    expect(context.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('releases its three native objects when encoding fails', async () => {
    image.saveAsync.mockRejectedValueOnce(new Error('No space left on device'));

    await expect(
      devicePhotoResizer.encodeJpeg('file:///photo.heic', limitPhotoSize),
    ).rejects.toThrow();

    expect(release).toHaveBeenCalledTimes(3);
  });
});
