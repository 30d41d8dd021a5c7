import { photoResizer } from '../photoResizer';

const SOURCE_URI = 'file:///cache/camera.jpg';

const mockImage = {
  width: 0,
  height: 0,
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/resized.jpg' })),
  release: jest.fn(),
};
const mockContext = {
  renderAsync: jest.fn(async () => mockImage),
  resize: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [4032, 3024, [{ width: 2048 }]],
  [3024, 4032, [{ height: 2048 }]],
  [2048, 1536, []],
])('a photo of %i x %i is resized to %j', async (width, height, expectedSizes) => {
  Object.assign(mockImage, { width, height });

  await photoResizer.resizePhoto(SOURCE_URI);

  expect(mockContext.resize.mock.calls.flat()).toEqual(expectedSizes);
});

test('both bitmaps are released when the save fails', async () => {
  mockImage.saveAsync.mockRejectedValueOnce(new Error('No space left'));

  await expect(photoResizer.resizePhoto(SOURCE_URI)).rejects.toThrow('No space left');

  expect(mockImage.release).toHaveBeenCalledTimes(2);
});

test('the context is released when the photo cannot be decoded', async () => {
  mockContext.renderAsync.mockRejectedValueOnce(new Error('Invalid image'));

  await expect(photoResizer.resizePhoto(SOURCE_URI)).rejects.toThrow('Invalid image');

  expect(mockContext.release).toHaveBeenCalled();
});
