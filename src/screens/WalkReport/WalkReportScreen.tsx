import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import ProgressNotice from './components/ProgressNotice';
import ReportBody from './components/ReportBody';
import ReportNotices from './components/ReportNotices';
import SendBar from './components/SendBar';
import SentConfirmation from './components/SentConfirmation';
import withWalk, { type WalkScreenProps } from './components/withWalk';
import { useReportDelivery } from './hooks/useReportDelivery';
import { useReportDraft } from './hooks/useReportDraft';
import DeleteButton from '../../components/buttons/DeleteButton';
import IconButton from '../../components/buttons/IconButton';
import TextButton from '../../components/buttons/TextButton';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { useCurrentUser } from '../../context/AppContext';
import { canChangeReport, isReportReadOnly } from '../../domain/reports/reportRules';
import { canDeleteRecord } from '../../domain/roles';
import { useWalkRemoval } from '../../hooks/useWalkRemoval';
import { useWalkPolling } from '../../query/useWalkPolling';
import { MIN_TARGET_SIZE } from '../../theme/tokens';

function WalkReportScreen({ project, walk }: WalkScreenProps): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const draft = useReportDraft(project, walk);
  const delivery = useReportDelivery(walk);
  const { deleteWalk } = useWalkRemoval(project, walk.id);
  const [isConfirmationClosed, setIsConfirmationClosed] = useState(false);
  useWalkPolling(walk);
  const canEdit = canChangeReport(user, walk) && !isReportReadOnly(walk) && !delivery.isSending;

  function openEditor(): void {
    navigation.navigate('ReportEditor', { projectId: project.id, walkId: walk.id });
  }

  const notice = walk.report ? (
    <ReportNotices walk={walk} draft={draft} onEdit={openEditor} />
  ) : (
    <ProgressNotice project={project} walk={walk} />
  );
  const footer = canDeleteRecord(user, walk.authorId) ? (
    <DeleteButton
      recordName="walk"
      message="Its report, photos and narration are removed for everyone. This can’t be undone."
      // A refused save would hold the deletion back in the queue.
      onDelete={() => deleteWalk().then(draft.discardEdits)}
    />
  ) : null;

  return (
    <ScreenFrame>
      <ScreenHeader title="Walk report" subtitle={project.name}>
        {walk.report && (
          <View style={styles.actions}>
            {delivery.isSharing ? (
              <ActivityIndicator aria-label="Preparing the PDF" style={styles.spinner} />
            ) : (
              <IconButton icon="share-outline" label="Share PDF" onPress={delivery.shareReport} />
            )}
            {canEdit && <TextButton label="Edit" onPress={openEditor} />}
          </View>
        )}
      </ScreenHeader>
      {walk.status === 'sent' && delivery.hasRequestedSend && !isConfirmationClosed ? (
        <SentConfirmation walk={walk} onViewReport={() => setIsConfirmationClosed(true)} />
      ) : (
        <>
          <ReportBody
            project={project}
            walk={walk}
            document={draft.storedDocument}
            notice={notice}
            footer={footer}
          />
          <SendBar
            walk={walk}
            hasPm={project.pmUserId !== null}
            hasUnsavedEdits={draft.hasUnsavedEdits}
            delivery={delivery}
          />
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  spinner: { width: MIN_TARGET_SIZE },
});

export default withWalk(WalkReportScreen);
