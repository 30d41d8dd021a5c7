import type { ReactNode } from 'react';

import type { WalkRecord } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import NoticeCard from '../../../components/status/NoticeCard';
import ProgressBar from '../../../components/status/ProgressBar';
import { useCurrentUser } from '../../../context/AppContext';
import type { ProjectData } from '../../../domain/projectData';
import { formatCount } from '../../../domain/text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useSyncState';
import { useWalkRemoval } from '../../../hooks/useWalkRemoval';
import { useWalkUploads } from '../../../hooks/useWalkUploads';

interface Props {
  project: ProjectData;
  walk: WalkRecord;
}

export default function UploadNotice({ project, walk }: Props): ReactNode {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { pendingCount, fraction, lostMediaIds } = useWalkUploads(project, walk);
  const { removeMedia } = useWalkRemoval(project, walk.id);
  const [removeLostMedia, isRemoving] = useAsyncAction(async () => {
    for (const mediaId of lostMediaIds) {
      await removeMedia(mediaId);
    }
  });

  if (lostMediaIds.length > 0) {
    const isSingle = lostMediaIds.length === 1;
    return (
      <NoticeCard
        title={`${formatCount(lostMediaIds.length, 'item')} can’t be uploaded`}
        message={`${isSingle ? 'Its file is' : 'Their files are'} damaged or not on this phone. The rest of the walk is safe.`}
      >
        <ActionButton
          label={isSingle ? 'Continue without it' : 'Continue without them'}
          isBusy={isRemoving}
          onPress={removeLostMedia}
        />
      </NoticeCard>
    );
  }
  const ownMessage = isOnline
    ? 'The report starts once everything has uploaded.'
    : 'Saved on this phone. Uploading starts when you have signal.';
  return (
    <NoticeCard
      title={pendingCount > 0 ? formatCount(pendingCount, 'pending item') : 'Finishing the walk'}
      message={user.id === walk.authorId ? ownMessage : `Waiting for ${walk.authorName}’s phone.`}
      tone={isOnline ? 'info' : 'warning'}
      icon={isOnline ? 'cloud-upload' : 'cloud-offline'}
    >
      <ProgressBar label="Upload progress" fraction={fraction} />
    </NoticeCard>
  );
}
