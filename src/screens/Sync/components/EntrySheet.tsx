import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getFailureMessage } from '../../../api/errorMessages';
import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import AppText from '../../../components/content/AppText';
import BottomSheet from '../../../components/layout/BottomSheet';
import ContentCard from '../../../components/layout/ContentCard';
import TileGrid from '../../../components/layout/TileGrid';
import PhotoImage from '../../../components/photos/PhotoImage';
import { useWorkspace } from '../../../context/AppContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { UnsentEntry } from '../../../sync/unsentEntries';
import { useEntrySummary } from '../hooks/useEntrySummary';

interface Props {
  entry: UnsentEntry;
  onClose: () => void;
}

/** Shows the content of work that could not be sent, and lets the user discard it. */
export default function EntrySheet({ entry, onClose }: Props): ReactNode {
  const { syncEngine } = useWorkspace();
  const { title, text, origin, photoIds } = useEntrySummary(entry);
  const [isConfirming, setIsConfirming] = useState(false);
  const [discardEntry, isDiscarding] = useAsyncAction(
    () =>
      entry.queueName === 'uploads'
        ? syncEngine.discardMedia(entry.content)
        : syncEngine.operations.discardItem(entry.id),
    'Not discarded',
  );

  // The buttons change sides, so that a double tap on "Discard" lands on "Keep it".
  const footer = isConfirming ? (
    <ButtonRow>
      <ActionButton label="Keep it" variant="secondary" onPress={onClose} />
      <ActionButton label="Yes, discard" isBusy={isDiscarding} onPress={discardEntry} />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <ActionButton label="Discard" variant="secondary" onPress={() => setIsConfirming(true)} />
      <ActionButton label="Keep for now" variant="secondary" onPress={onClose} />
    </ButtonRow>
  );
  return (
    <BottomSheet
      title={isConfirming ? 'Discard this for good?' : title}
      onClose={onClose}
      footer={footer}
    >
      <AppText>
        {isConfirming
          ? 'It is not on the server, and you can’t get it back.'
          : getFailureMessage(entry.failureCode)}
      </AppText>
      <ContentCard>
        {isConfirming && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="secondary">{origin}</AppText>
        {text ? <AppText selectable>{text}</AppText> : null}
        {photoIds.length > 0 && (
          <TileGrid columnCount={2}>
            {photoIds.map((mediaId) => (
              <PhotoImage key={mediaId} mediaId={mediaId} style={styles.photo} />
            ))}
          </TileGrid>
        )}
      </ContentCard>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3 },
});
