import type { FileStore } from '../../src/services/fileStore';

const objectUrlsByPath = new Map<string, string>();

// Cache Storage holds blobs across a reload, as the documents directory does across a restart.
function openCache(): Promise<Cache> {
  return caches.open('documents');
}

async function readBlob(path: string): Promise<Blob | null> {
  const response = await (await openCache()).match(`/${path}`);
  return response?.blob() ?? null;
}

async function writeBody(path: string, body: BodyInit): Promise<void> {
  await (await openCache()).put(`/${path}`, new Response(body));
  objectUrlsByPath.delete(path);
}

async function deleteFile(path: string): Promise<void> {
  await (await openCache()).delete(`/${path}`);
  objectUrlsByPath.delete(path);
}

async function listPaths(directory: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests
    .map((request) => new URL(request.url).pathname.slice(1))
    .filter((path) => path.startsWith(`${directory}/`));
}

export const browserFileStore: FileStore = {
  readText: async (path) => (await readBlob(path))?.text() ?? null,

  writeFile: (path, content) => writeBody(path, content as BodyInit),

  importFile: async (sourceUri, path) => writeBody(path, await (await fetch(sourceUri)).blob()),

  async getFileUri(path) {
    const blob = objectUrlsByPath.has(path) ? null : await readBlob(path);
    if (blob) {
      objectUrlsByPath.set(path, URL.createObjectURL(blob));
    }
    return objectUrlsByPath.get(path) ?? null;
  },

  getFileSize: async (path) => (await readBlob(path))?.size ?? null,

  async getDirectorySize(path) {
    const blobs = await Promise.all((await listPaths(path)).map(readBlob));
    return blobs.reduce((sum, blob) => sum + (blob?.size ?? 0), 0);
  },

  createFormPart: readBlob,

  deleteFile,

  async deleteDirectory(path) {
    await Promise.all((await listPaths(path)).map(deleteFile));
  },

  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),

  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
