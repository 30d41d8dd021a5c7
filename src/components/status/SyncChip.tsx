import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import StatusChip, { type StatusChipProps } from './StatusChip';
import { joinDetails } from '../../domain/text';
import { useIsOnline, useSyncState, useUnsentEntries } from '../../hooks/useSyncState';
import { needsAttention } from '../../sync/queueItem';
import TouchTarget from '../buttons/TouchTarget';

export default function SyncChip(): ReactNode {
  const navigation = useNavigation();
  const chip = useSyncChipProps();
  return (
    <TouchTarget
      label={`Sync status: ${chip.label}`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
    >
      <StatusChip {...chip} />
    </TouchTarget>
  );
}

function useSyncChipProps(): StatusChipProps {
  const isOnline = useIsOnline();
  const hasPullError = useSyncState((state) => state.pullError !== null);
  const hasPulled = useSyncState((state) => state.hasPulled);
  const entries = useUnsentEntries();
  const failingCount = entries.filter(needsAttention).length;
  const waitingLabel = entries.length > 0 && `${entries.length} waiting`;

  if (failingCount > 0) {
    return { label: `${failingCount} not sent`, tone: 'warning', icon: 'warning' };
  }
  if (!isOnline) {
    return { label: joinDetails('Offline', waitingLabel), tone: 'warning', icon: 'cloud-offline' };
  }
  if (waitingLabel) {
    return { label: waitingLabel, tone: 'info', icon: 'cloud-upload' };
  }
  if (hasPullError) {
    return { label: 'Not synced', tone: 'warning', icon: 'warning' };
  }
  if (!hasPulled) {
    return { label: 'Syncing', tone: 'info', icon: 'sync' };
  }
  return { label: 'Synced', tone: 'success', icon: 'cloud-done' };
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '50%' },
});
