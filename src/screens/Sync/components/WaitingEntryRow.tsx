import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppIcon from '../../../components/content/AppIcon';
import ListRow from '../../../components/lists/ListRow';
import PhotoImage from '../../../components/photos/PhotoImage';
import StatusChip from '../../../components/status/StatusChip';
import { useSyncState } from '../../../hooks/useSyncState';
import type { UnsentEntry } from '../../../sync/unsentEntries';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius } from '../../../theme/tokens';
import { useEntrySummary } from '../hooks/useEntrySummary';

interface Props {
  entry: UnsentEntry;
}

export default function WaitingEntryRow({ entry }: Props): ReactNode {
  const styles = useStyles();
  const {
    title,
    origin,
    photoIds: [photoId],
  } = useEntrySummary(entry);
  const fraction = useSyncState(({ activeUpload }) =>
    activeUpload?.id === entry.id ? activeUpload.fraction : null,
  );
  const isUpload = entry.queueName === 'uploads';
  const preview =
    isUpload && photoId ? (
      <PhotoImage mediaId={photoId} style={styles.preview} />
    ) : (
      <View style={styles.preview}>
        <AppIcon name={isUpload ? 'mic-outline' : 'create-outline'} />
      </View>
    );
  const progress =
    fraction === null ? (
      <AppIcon name="time-outline" color="textSubtle" />
    ) : (
      <StatusChip label={`${Math.floor(fraction * 100)}%`} tone="info" icon="arrow-up" />
    );
  return <ListRow title={title} subtitle={origin} leading={preview} trailing={progress} />;
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceInset,
  },
}));
