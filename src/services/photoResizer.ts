import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export interface PhotoResizer {
  /** Resolves to the URI of a temporary JPEG whose longer edge is at most 2,048 pixels. */
  resizePhoto(sourceUri: string): Promise<string>;
}

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

export const photoResizer: PhotoResizer = {
  async resizePhoto(sourceUri) {
    const context = ImageManipulator.manipulate(sourceUri);
    // The decoded size has the EXIF orientation applied; the size that a camera reports may not.
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) > MAX_EDGE_PIXELS) {
      const isLandscape = original.width >= original.height;
      context.resize(isLandscape ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const resized = await context.renderAsync();
    try {
      return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // The garbage collector does not see the native bitmaps, about 48 MB for each photo.
      [resized, original, context].forEach((nativeObject) => nativeObject.release());
    }
  },
};
