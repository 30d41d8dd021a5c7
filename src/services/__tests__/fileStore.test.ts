import { File, Paths } from 'expo-file-system';

import { fileStore } from '../fileStore';

// The presets back expo-file-system with its own in-memory native module.
const DIRECTORY = 'users/user-1';
const PATH = `${DIRECTORY}/media/photo.jpg`;

function createCacheFile() {
  const file = new File(Paths.cache, 'capture.jpg');
  file.write('pixels');
  return file.uri;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deleteDirectory(DIRECTORY);
});

test('a missing file reads as null', async () => {
  expect(await fileStore.readText(PATH)).toBeNull();
});

test('a write creates the file and its directories', async () => {
  await fileStore.writeFile(PATH, new Uint8Array([1, 2, 3]));

  expect(await fileStore.getFileSize(PATH)).toBe(3);
});

test('a write replaces the previous content', async () => {
  await fileStore.writeFile(PATH, 'first');

  await fileStore.writeFile(PATH, 'second');

  expect(await fileStore.readText(PATH)).toBe('second');
});

test('a short write rejects and leaves only the previous file', async () => {
  await fileStore.writeFile(PATH, 'first');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, content) {
    write.call(this, content.slice(0, 1));
  });

  await expect(fileStore.writeFile(PATH, new Uint8Array([1, 2, 3]))).rejects.toThrow('size=1');

  expect(await fileStore.readText(PATH)).toBe('first');
  expect(await fileStore.getFileUri(`${PATH}.tmp`)).toBeNull();
});

test('an import moves the file out of the cache', async () => {
  const sourceUri = createCacheFile();

  await fileStore.importFile(sourceUri, PATH);

  expect(await fileStore.readText(PATH)).toBe('pixels');
  expect(new File(sourceUri).exists).toBe(false);
});

test('deleting the source of an import keeps the imported file', async () => {
  const sourceUri = createCacheFile();
  await fileStore.importFile(sourceUri, PATH);

  await fileStore.deleteTemporaryFile(sourceUri);

  expect(await fileStore.readText(PATH)).toBe('pixels');
});
