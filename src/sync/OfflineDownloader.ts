import type { FileCache } from './FileCache';
import type { SyncStore } from './syncStore';
import { buildMediaUrl } from '../api/endpoints/media';
import type { SheetRecord } from '../api/generated/schema';
import { isRefusal } from '../api/RequestError';
import { listSheetTiles } from '../domain/plans/sheetTiles';
import type { ProjectData } from '../domain/projectData';

const DOWNLOAD_CONCURRENCY = 3;
// One failure may concern only its file; this many in a row mean no server or a full disk.
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** Downloads the images that a project needs in order to open without signal. */
export class OfflineDownloader {
  private readonly savedUrls = new Set<string>();
  private consecutiveFailureCount = 0;

  constructor(
    private readonly fileCache: FileCache,
    private readonly syncStore: SyncStore,
    private readonly canDownload: () => boolean,
  ) {}

  /** `projects` is every project on this phone. A file that fails is tried again on the next call. */
  async downloadProjects(projects: ProjectData[]): Promise<void> {
    this.consecutiveFailureCount = 0;
    for (const project of projects) {
      await this.findSavedFiles(project.sheets.flatMap(listSheetUrls));
      this.reportProgress(project);
    }
    for (const project of projects) {
      for (const sheet of project.sheets) {
        this.reportProgress(project);
        await this.downloadFiles(listSheetUrls(sheet));
      }
      // Users go offline once the last sheet is reported, so the snapshots come before that.
      await this.downloadFiles(listSnapshotUrls(project));
      this.reportProgress(project);
    }
    const previewUrls = projects.flatMap(listPreviewUrls);
    await this.downloadFiles(previewUrls);
    const sheetUrls = projects.flatMap((project) => project.sheets.flatMap(listSheetUrls));
    await this.deleteUnusedFiles(new Set([...sheetUrls, ...previewUrls]));
  }

  private async findSavedFiles(urls: string[]): Promise<void> {
    for (const url of urls.filter((candidate) => !this.savedUrls.has(candidate))) {
      if (await this.fileCache.findFileUri(url).catch(() => null)) {
        this.savedUrls.add(url);
      }
    }
  }

  private async downloadFiles(urls: string[]): Promise<void> {
    // The workers share one iterator, so each URL goes to one of them.
    const missingUrls = urls.filter((url) => !this.savedUrls.has(url)).values();
    const runWorker = async (): Promise<void> => {
      for (const url of missingUrls) {
        if (await this.ensureFile(url).catch(() => null)) {
          this.savedUrls.add(url);
        }
      }
    };
    await Promise.all(Array.from({ length: DOWNLOAD_CONCURRENCY }, runWorker));
  }

  /** Without the server, the rest of a pass only counts the files that are already on the phone. */
  private async ensureFile(url: string): Promise<string | null> {
    const existingUri = await this.fileCache.findFileUri(url);
    if (
      existingUri ||
      !this.canDownload() ||
      this.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT
    ) {
      return existingUri;
    }
    try {
      const uri = await this.fileCache.loadFileUri(url);
      this.consecutiveFailureCount = 0;
      return uri;
    } catch (error) {
      if (!isRefusal(error)) {
        this.consecutiveFailureCount += 1;
      }
      return null;
    }
  }

  private async deleteUnusedFiles(usedUrls: Set<string>): Promise<void> {
    for (const url of [...this.savedUrls].filter((candidate) => !usedUrls.has(candidate))) {
      this.savedUrls.delete(url);
      await this.fileCache.deleteFile(url).catch(() => undefined);
    }
  }

  private reportProgress({ id, sheets }: ProjectData): void {
    const savedSheets = sheets.filter((sheet) =>
      listSheetUrls(sheet).every((url) => this.savedUrls.has(url)),
    );
    const progress = { savedCount: savedSheets.length, totalCount: sheets.length };
    this.syncStore.setState((state) => ({
      sheetDownloads: { ...state.sheetDownloads, [id]: progress },
    }));
  }
}

function listSheetUrls(sheet: SheetRecord): string[] {
  return [sheet.imageUrl, ...listSheetTiles(sheet).map((tile) => tile.url)];
}

function listSnapshotUrls({ rfis }: ProjectData): string[] {
  return rfis.flatMap((rfi) => rfi.snapshotUrl ?? []);
}

function listPreviewUrls(project: ProjectData): string[] {
  const photos = project.mediaFiles.filter((media) => media.kind === 'photo');
  return [
    ...listSnapshotUrls(project),
    ...photos.map((photo) => buildMediaUrl(photo.id, 'thumbnail')),
  ];
}
