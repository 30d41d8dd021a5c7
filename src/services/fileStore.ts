import { Directory, File, Paths } from 'expo-file-system';

/** Paths are relative to the documents directory, whose location changes with an iOS app update. */
export interface FileStore {
  readText(path: string): Promise<string | null>;
  /** Never leaves a partial file at `path`. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Moves a file that a device module produced. */
  importFile(sourceUri: string, path: string): Promise<void>;
  getFileUri(path: string): Promise<string | null>;
  getFileSize(path: string): Promise<number | null>;
  getDirectorySize(path: string): Promise<number>;
  createFormPart(path: string, contentType: string): Promise<Blob | null>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Deletes a file that a device module produced. Never rejects: a leftover loses nothing. */
  deleteTemporaryFile(uri: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}

function findFile(path: string): File | null {
  const file = new File(Paths.document, path);
  return file.exists ? file : null;
}

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function writeCompletely(file: File, content: string | Uint8Array): void {
  try {
    file.write(content);
    // Android ignores the result of a short write of bytes, which a nearly full disk causes.
    if (typeof content !== 'string' && file.size !== content.byteLength) {
      throw new Error(`Wrote size=${file.size} of byteLength=${content.byteLength}`);
    }
  } catch (error) {
    if (file.exists) {
      file.delete();
    }
    throw error;
  }
}

export const fileStore: FileStore = {
  readText: async (path) => findFile(path)?.text() ?? null,

  async writeFile(path, content) {
    const temporaryFile = prepareDestination(`${path}.tmp`);
    writeCompletely(temporaryFile, content);
    temporaryFile.moveSync(new File(Paths.document, path), { overwrite: true });
  },

  importFile: async (sourceUri, path) => new File(sourceUri).move(prepareDestination(path)),

  getFileUri: async (path) => findFile(path)?.uri ?? null,

  getFileSize: async (path) => findFile(path)?.size ?? null,

  async getDirectorySize(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  async createFormPart(path, contentType) {
    const file = findFile(path);
    // React Native's FormData takes this descriptor where the DOM's takes a Blob.
    return file && ({ uri: file.uri, name: file.name, type: contentType } as unknown as Blob);
  },

  deleteFile: async (path) => findFile(path)?.delete(),

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) {
      directory.delete();
    }
  },

  async deleteTemporaryFile(uri) {
    try {
      new File(uri).delete();
    } catch {
      // `importFile` has moved it, or the system has cleared its cache.
    }
  },

  getFreeByteCount: async () => Paths.availableDiskSpace,
};
