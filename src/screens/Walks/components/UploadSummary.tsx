import type { ReactNode } from 'react';

import type { WalkRecord } from '../../../api/generated/schema';
import AppText from '../../../components/content/AppText';
import FieldError from '../../../components/forms/FieldError';
import ProgressBar from '../../../components/status/ProgressBar';
import { useCurrentUser } from '../../../context/AppContext';
import type { ProjectData } from '../../../domain/projectData';
import { formatCount } from '../../../domain/text';
import { useIsOnline } from '../../../hooks/useSyncState';
import { useWalkUploads } from '../../../hooks/useWalkUploads';

interface Props {
  project: ProjectData;
  walk: WalkRecord;
}

export default function UploadSummary({ project, walk }: Props): ReactNode {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { pendingCount, fraction, lostMediaIds } = useWalkUploads(project, walk);
  const pendingItems = formatCount(pendingCount, 'pending item');

  if (walk.authorId !== user.id) {
    return (
      <AppText variant="secondary">{`${pendingItems} on ${walk.authorName}’s phone.`}</AppText>
    );
  }
  if (lostMediaIds.length > 0) {
    const lostItems = formatCount(lostMediaIds.length, 'item');
    return <FieldError message={`${lostItems} can’t be uploaded. Open the walk to go on.`} />;
  }
  if (!isOnline) {
    return (
      <AppText variant="secondary">
        {pendingCount > 0
          ? `${pendingItems} saved on this phone. Uploading starts when you have signal.`
          : 'The report starts when you have signal.'}
      </AppText>
    );
  }
  return (
    <>
      <ProgressBar label="Upload progress" fraction={fraction} />
      <AppText variant="secondary">{pendingCount > 0 ? pendingItems : 'All uploaded'}</AppText>
    </>
  );
}
