import { Asset } from 'expo-asset';

const photoUris = [
  require('../samples/photos/box-set.jpg'),
  require('../samples/photos/smoke-detector.jpg'),
  require('../samples/photos/duct-conflict.jpg'),
  require('../samples/photos/pull-station.jpg'),
  require('../samples/photos/horn-strobe.jpg'),
  require('../samples/photos/control-panel.jpg'),
].map((photo) => Asset.fromModule(photo).uri);

let takenCount = 0;

/** Returns each sample photo in turn. */
export function takeSamplePhoto(): string {
  return photoUris[takenCount++ % photoUris.length] ?? '';
}

export function isSamplePhoto(uri: string): boolean {
  return photoUris.includes(uri);
}
