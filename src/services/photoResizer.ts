import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

export interface PhotoResizer {
  /** Resolves to the URI of a temporary JPEG whose longer edge is at most 2,048 pixels. */
  resizePhoto(sourceUri: string): Promise<string>;
}

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

export const photoResizer: PhotoResizer = {
  async resizePhoto(sourceUri) {
    const context = ImageManipulator.manipulate(sourceUri);
    const nativeObjects: { release(): void }[] = [context];

    async function renderImage(): Promise<ImageRef> {
      const image = await context.renderAsync();
      nativeObjects.push(image);
      return image;
    }

    try {
      // The decoded size has the EXIF orientation applied; the size that a camera reports may not.
      const { width, height } = await renderImage();
      if (Math.max(width, height) > MAX_EDGE_PIXELS) {
        context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
      }
      const image = await renderImage();
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // The garbage collector frees native bitmaps late, and each photo takes about 48 MB.
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
