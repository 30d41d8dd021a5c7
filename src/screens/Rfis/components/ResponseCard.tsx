import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RfiResponseRecord } from '../../../api/generated/schema';
import IconButton from '../../../components/buttons/IconButton';
import AppText from '../../../components/content/AppText';
import AuthorLine from '../../../components/content/AuthorLine';
import ConfirmSheet from '../../../components/layout/ConfirmSheet';
import ContentCard from '../../../components/layout/ContentCard';
import PhotoGrid from '../../../components/photos/PhotoGrid';
import { useCurrentUser, useWorkspace } from '../../../context/AppContext';
import { formatDayAndTime } from '../../../domain/dates';
import { isPendingRecord } from '../../../domain/projectData';
import { canDeleteRecord } from '../../../domain/roles';
import { spacing } from '../../../theme/tokens';

interface Props {
  projectId: string;
  response: RfiResponseRecord;
}

export default function ResponseCard({ projectId, response }: Props): ReactNode {
  const user = useCurrentUser();
  const { syncEngine } = useWorkspace();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function deleteResponse(): Promise<string> {
    const payload = { rfiId: response.rfiId, responseId: response.id };
    return syncEngine.saveOperation({ type: 'deleteRfiResponse', projectId, payload });
  }

  return (
    <ContentCard>
      <AuthorLine
        name={response.userName}
        detail={formatDayAndTime(response.at)}
        isWaiting={isPendingRecord(response)}
      >
        {canDeleteRecord(user, response.userId) && (
          <IconButton
            icon="trash-outline"
            color="textSubtle"
            label={`Delete response from ${response.userName}`}
            onPress={() => setIsConfirmingDeletion(true)}
            style={styles.deleteButton}
          />
        )}
      </AuthorLine>
      {response.text !== '' && <AppText selectable>{response.text}</AppText>}
      <PhotoGrid mediaIds={response.photoKeys} />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this response?"
          message="It’s removed for everyone on the job. Emails that already went out keep it."
          confirmLabel="Delete"
          onConfirm={deleteResponse}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginHorizontal: -spacing.medium, marginVertical: -spacing.tight },
});
