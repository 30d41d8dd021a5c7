import type { IconName } from '../../../components/content/AppIcon';
import type { ProjectData } from '../../../domain/projectData';
import { countMissingPhotos } from '../../../domain/rfis/rfiThread';
import { formatCount } from '../../../domain/text';
import { useHasUnsentOperation, useIsOnline } from '../../../hooks/useSyncState';

interface EmailBlocker {
  icon: IconName;
  title: string;
  message: string;
}

/** Why the server cannot build the RFI's email yet, or null. */
export function useEmailBlocker(project: ProjectData, rfiId: string): EmailBlocker | null {
  const isOnline = useIsOnline();
  const hasUnsentOperation = useHasUnsentOperation(rfiId);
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
