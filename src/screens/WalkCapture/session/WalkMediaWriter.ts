import { createStore } from 'zustand/vanilla';

import type { WalkInput, WalkMediaInput } from '../../../api/generated/schema';
import type { DeviceServices } from '../../../services/deviceServices';
import { createMutex } from '../../../storage/mutex';
import { buildMediaPath } from '../../../storage/storagePaths';
import type { Workspace } from '../../../sync/workspace';

export interface WalkDependencies {
  services: DeviceServices;
  workspace: Workspace;
  projectId: string;
}

interface UnsavedMedia {
  media: WalkMediaInput;
  sourceUri: string;
}

interface WriterState {
  /** Media that is being saved, or whose save failed. */
  unsavedMedia: UnsavedMedia[];
  failedMedia: UnsavedMedia[];
}

/** Stores captured files and queues their operations. What fails is kept for another attempt. */
export class WalkMediaWriter {
  readonly store = createStore<WriterState>(() => ({ unsavedMedia: [], failedMedia: [] }));

  private readonly runExclusively = createMutex();

  /** A walk that is not stored yet is stored with its first media, so none is ever empty. */
  constructor(
    private readonly dependencies: WalkDependencies,
    private readonly walk: WalkInput,
    public isWalkStored: boolean,
  ) {}

  addMedia(media: WalkMediaInput, sourceUri: string): void {
    this.store.setState(({ unsavedMedia }) => ({
      unsavedMedia: [...unsavedMedia, { media, sourceUri }],
    }));
    void this.flushMedia();
  }

  /** Attempts each unsaved item, and resolves to whether all are saved. */
  flushMedia(): Promise<boolean> {
    return this.runExclusively(async () => {
      const failedMedia: UnsavedMedia[] = [];
      for (const item of this.store.getState().unsavedMedia) {
        try {
          await this.importFile(item);
          await this.saveOperations(item.media);
          await this.releaseItem(item);
        } catch {
          failedMedia.push(item);
        }
      }
      this.store.setState({ failedMedia });
      return failedMedia.length === 0;
    });
  }

  /** Media that fails after this call is kept, since the user has not seen its failure. */
  discardFailedMedia(): Promise<void> {
    const confirmedItems = new Set(this.store.getState().failedMedia);
    return this.runExclusively(async () => {
      const { syncEngine } = this.dependencies.workspace;
      const { failedMedia } = this.store.getState();
      for (const item of failedMedia.filter((other) => confirmedItems.has(other))) {
        // Storage may still be failing, which must not keep the user on the screen.
        await syncEngine.discardMedia(item.media).catch(() => undefined);
        await this.releaseItem(item);
      }
      this.store.setState({ failedMedia: failedMedia.filter((item) => !confirmedItems.has(item)) });
    });
  }

  private async importFile({ media: { id, kind }, sourceUri }: UnsavedMedia): Promise<void> {
    const { fileStore, photoResizer } = this.dependencies.services;
    const path = buildMediaPath(this.dependencies.workspace.userId, id, kind);
    // An earlier attempt may have moved the file and failed afterwards.
    if ((await fileStore.getFileSize(path)) === null) {
      const uri = kind === 'photo' ? await photoResizer.resizePhoto(sourceUri) : sourceUri;
      await fileStore.importFile(uri, path);
    }
  }

  private async saveOperations(media: WalkMediaInput): Promise<void> {
    const { walk } = this;
    const { projectId, workspace } = this.dependencies;
    if (!this.isWalkStored) {
      await workspace.syncEngine.saveOperation({ type: 'startWalk', projectId, payload: { walk } });
      this.isWalkStored = true;
    }
    const payload = { walkId: walk.id, media };
    await workspace.syncEngine.saveOperation({ type: 'addWalkMedia', projectId, payload });
  }

  private releaseItem(item: UnsavedMedia): Promise<void> {
    this.store.setState(({ unsavedMedia }) => ({
      unsavedMedia: unsavedMedia.filter((other) => other !== item),
    }));
    return this.dependencies.services.fileStore.deleteTemporaryFile(item.sourceUri);
  }
}
