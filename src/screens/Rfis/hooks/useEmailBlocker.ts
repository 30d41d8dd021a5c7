import { useStore } from 'zustand';

import type { IconName } from '../../../components/content/AppIcon';
import { useWorkspace } from '../../../context/AppContext';
import type { ProjectData } from '../../../domain/projectData';
import { countMissingPhotos } from '../../../domain/rfis/rfiThread';
import { formatCount } from '../../../domain/text';
import { useIsOnline } from '../../../hooks/useSyncState';
import { getDefinition } from '../../../sync/operations/operation';
import { isUnsent } from '../../../sync/queueItem';

export interface EmailBlocker {
  icon: IconName;
  title: string;
  message: string;
}

/** Why the server cannot build the RFI's email yet, or null. */
export function useEmailBlocker(project: ProjectData, rfiId: string): EmailBlocker | null {
  const isOnline = useIsOnline();
  const hasUnsentOperation = useStore(useWorkspace().syncEngine.operations.store, ({ items }) =>
    items
      .filter(isUnsent)
      .some(({ content }) => getDefinition(content).listEntityIds(content.payload).includes(rfiId)),
  );
  const missingPhotoCount = countMissingPhotos(project, rfiId);
  if (!isOnline) {
    return {
      icon: 'cloud-offline',
      title: "You're offline",
      message: 'Email needs signal. You can pick recipients now and send later.',
    };
  }
  if (hasUnsentOperation) {
    return {
      icon: 'cloud-upload',
      title: 'Waiting for this RFI to sync',
      message: 'You can send once the server has your changes.',
    };
  }
  if (missingPhotoCount > 0) {
    return {
      icon: 'cloud-upload',
      title: `Waiting for ${formatCount(missingPhotoCount, 'photo')}`,
      message: 'You can send once every photo in the thread has uploaded.',
    };
  }
  return null;
}
