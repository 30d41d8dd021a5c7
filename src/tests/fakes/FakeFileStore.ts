import { throwIfFailing } from './FakeStorage';
import type { FileStore } from '../../services/fileStore';

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, string | Uint8Array>();
  readonly deletedTemporaryUris: string[] = [];
  failsWrites = false;
  freeByteCount = 20e9;

  async readText(path: string) {
    return (this.files.get(path) as string | undefined) ?? null;
  }

  async writeFile(path: string, content: string | Uint8Array) {
    throwIfFailing(this.failsWrites);
    this.files.set(path, content);
  }

  importFile(sourceUri: string, path: string) {
    return this.writeFile(path, `content of ${sourceUri}`);
  }

  async getFileUri(path: string) {
    return this.files.has(path) ? `file:///documents/${path}` : null;
  }

  async getFileSize(path: string) {
    return this.files.get(path)?.length ?? null;
  }

  async getDirectorySize(path: string) {
    return this.listPaths(path).reduce(
      (sum, filePath) => sum + this.files.get(filePath)!.length,
      0,
    );
  }

  async createFormPart(path: string, contentType: string) {
    const content = this.files.get(path);
    return content === undefined ? null : new Blob([content as BlobPart], { type: contentType });
  }

  async deleteFile(path: string) {
    this.files.delete(path);
  }

  async deleteDirectory(path: string) {
    this.listPaths(path).forEach((filePath) => this.files.delete(filePath));
  }

  async deleteTemporaryFile(uri: string) {
    this.deletedTemporaryUris.push(uri);
  }

  async getFreeByteCount() {
    return this.freeByteCount;
  }

  listPaths(directory: string) {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }
}
