import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSyncState } from './useSyncState';
import type { WalkRecord } from '../api/generated/schema';
import { useWorkspace } from '../context/AppContext';
import type { ProjectData } from '../domain/projectData';
import { listWalkMedia } from '../domain/walks/walks';

interface WalkUploads {
  /** The walk's photos and narration segments. */
  totalCount: number;
  /** Those whose file the server does not have yet. */
  pendingCount: number;
  /** From 0 to 1, including the progress of the file in transit. */
  fraction: number;
  /** The user's own pending files that this phone cannot deliver: they are gone or were refused. */
  lostMediaIds: string[];
}

export function useWalkUploads(project: ProjectData, walk: WalkRecord): WalkUploads {
  const { syncEngine, userId } = useWorkspace();
  const { walkMedia, mediaFiles } = project;
  const uploadItems = useStore(syncEngine.uploads.store, (state) => state.items);

  const { totalCount, pendingIds, lostMediaIds } = useMemo(() => {
    const missingIds = new Set(walk.missingMediaIds);
    const mediaIds = new Set([
      ...listWalkMedia({ walkMedia }, walk.id).map(({ id }) => id),
      ...missingIds,
    ]);
    const storedIds = new Set(mediaFiles.map(({ id }) => id));
    const statusById = new Map(uploadItems.map(({ id, status }) => [id, status]));
    const isPending = (id: string): boolean =>
      !storedIds.has(id) && statusById.get(id) !== 'confirmed';
    // SyncEngine queues each missing file that is on this phone, so an unqueued one is gone.
    const isLost = (id: string): boolean =>
      statusById.has(id) ? statusById.get(id) === 'refused' : missingIds.has(id);
    const pendingIds = [...mediaIds].filter(isPending);
    return {
      totalCount: mediaIds.size,
      pendingIds,
      lostMediaIds: walk.authorId === userId ? pendingIds.filter(isLost) : [],
    };
  }, [mediaFiles, uploadItems, userId, walk, walkMedia]);

  const activeFraction = useSyncState(({ activeUpload }) =>
    activeUpload && pendingIds.includes(activeUpload.id) ? activeUpload.fraction : 0,
  );
  const pendingCount = pendingIds.length;
  const fraction = totalCount === 0 ? 1 : (totalCount - pendingCount + activeFraction) / totalCount;
  return { totalCount, pendingCount, fraction, lostMediaIds };
}
