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
  failedCount: number;
}

/** Stores captured files and queues their operations. What fails is kept for another attempt. */
export class WalkMediaWriter {
  readonly store = createStore<WriterState>(() => ({ unsavedMedia: [], failedCount: 0 }));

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
      let failedCount = 0;
      for (const item of this.store.getState().unsavedMedia) {
        try {
          await this.importFile(item);
          await this.saveOperations(item.media);
          await this.releaseItem(item);
        } catch {
          failedCount += 1;
        }
      }
      this.store.setState({ failedCount });
      return failedCount === 0;
    });
  }

  discardUnsavedMedia(): Promise<void> {
    return this.runExclusively(async () => {
      const { syncEngine } = this.dependencies.workspace;
      for (const item of this.store.getState().unsavedMedia) {
        // Storage may still be failing, which must not keep the user on the screen.
        await syncEngine.discardMedia(item.media).catch(() => undefined);
        await this.releaseItem(item);
      }
      this.store.setState({ failedCount: 0 });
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
