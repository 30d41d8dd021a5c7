import { downloadFile } from '../api/endpoints/media';
import type { HttpClient } from '../api/httpClient';
import type { FileStore } from '../services/fileStore';

/** Local copies of the server's immutable files. Only the HTTP client ever handles the token. */
export class FileCache {
  private readonly downloadsInFlight = new Map<string, Promise<void>>();

  constructor(
    private readonly http: HttpClient,
    private readonly fileStore: FileStore,
    readonly directory: string,
  ) {}

  findFileUri(url: string, extension = ''): Promise<string | null> {
    return this.fileStore.getFileUri(this.buildPath(url, extension));
  }

  /** Downloads the file if it is missing. iOS plays audio only from a file with an `extension`. */
  async loadFileUri(url: string, extension = ''): Promise<string> {
    const existingUri = await this.findFileUri(url, extension);
    if (existingUri) {
      return existingUri;
    }
    await this.downloadOnce(url, this.buildPath(url, extension));
    const uri = await this.findFileUri(url, extension);
    if (!uri) {
      throw new Error(`The download of url=${url} was deleted`);
    }
    return uri;
  }

  deleteFile(url: string): Promise<void> {
    return this.fileStore.deleteFile(this.buildPath(url, ''));
  }

  private async downloadOnce(url: string, path: string): Promise<void> {
    if (!this.downloadsInFlight.has(path)) {
      const download = downloadFile(this.http, url)
        .then((bytes) => this.fileStore.writeFile(path, bytes))
        .finally(() => this.downloadsInFlight.delete(path));
      this.downloadsInFlight.set(path, download);
    }
    await this.downloadsInFlight.get(path);
  }

  private buildPath(url: string, extension: string): string {
    return `${this.directory}/${url.replace(/[^\w-]/g, '_')}${extension}`;
  }
}
