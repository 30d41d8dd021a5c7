import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import UploadNotice from './UploadNotice';
import type { WalkRecord } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import NoticeCard from '../../../components/status/NoticeCard';
import { useCurrentUser, useWorkspace } from '../../../context/AppContext';
import type { ProjectData } from '../../../domain/projectData';
import { canChangeReport, canWriteManualReport } from '../../../domain/reports/reportRules';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useSyncState';

interface Props {
  project: ProjectData;
  walk: WalkRecord;
}

/** Says why a walk has no report yet, and what to do about it. */
export default function ProgressNotice({ project, walk }: Props): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { syncEngine } = useWorkspace();
  const isOnline = useIsOnline();
  const projectId = project.id;
  const { id: walkId, draftFailureCount } = walk;
  const [retryReport, isRetrying] = useAsyncAction(() =>
    syncEngine.saveOperation({
      type: 'retryWalkReport',
      projectId,
      payload: { walkId, draftFailureCount },
    }),
  );

  if (walk.status === 'capturing') {
    return (
      <NoticeCard
        title="This walk is still going"
        message={`The report starts when ${walk.authorName} finishes it.`}
        tone="info"
        icon="walk"
      />
    );
  }
  if (walk.status === 'uploading') {
    return <UploadNotice project={project} walk={walk} />;
  }
  if (walk.status === 'drafting') {
    return (
      <NoticeCard
        title="Writing the report"
        message={
          isOnline
            ? 'You can leave this screen. The report shows here when it’s ready.'
            : 'The report shows here when you have signal.'
        }
        tone="info"
        icon="hourglass"
      />
    );
  }
  const canRetry = canChangeReport(user, walk);
  return (
    <NoticeCard
      title="The report couldn’t be written"
      message={
        canRetry
          ? 'Nothing from the walk is lost.'
          : `Nothing is lost. ${walk.authorName} or a lead can try again.`
      }
    >
      {canRetry && (
        <ButtonRow>
          <ActionButton label="Try again" isBusy={isRetrying} onPress={retryReport} />
          {canWriteManualReport(walk) && (
            <ActionButton
              label="Write it myself"
              variant="onTint"
              onPress={() => navigation.navigate('ReportEditor', { projectId, walkId })}
            />
          )}
        </ButtonRow>
      )}
    </NoticeCard>
  );
}
