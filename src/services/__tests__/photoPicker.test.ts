import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from '../photoPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: async () => ({ canceled: true, assets: null }),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: false, assets: [] })),
  getPendingResultAsync: jest.fn(),
}));

const ASSET = { uri: 'file:///cache/photo.jpg', width: 4, height: 3 };

const library = jest.mocked(ImagePicker);

test('canceling the camera gives no photos', async () => {
  expect(await photoPicker.takePhoto()).toEqual([]);
});

test('the library allows only as many photos as still fit', async () => {
  await photoPicker.pickPhotos(3);

  expect(library.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: 'images', selectionLimit: 3 }),
  );
});

test.each([
  [{ canceled: false as const, assets: [ASSET] }, [ASSET.uri]],
  [{ code: 'ERR_PICKER', message: 'Failed' }, []],
  [null, []],
])('the pending result %j recovers %j', async (result, expectedUris) => {
  library.getPendingResultAsync.mockResolvedValueOnce(result);

  expect(await photoPicker.recoverPhotos()).toEqual(expectedUris);
});
