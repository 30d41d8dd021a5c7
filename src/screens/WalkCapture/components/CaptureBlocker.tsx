import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import ActionButton from '../../../components/buttons/ActionButton';
import EmptyState from '../../../components/placeholders/EmptyState';
import { useServices } from '../../../context/AppContext';

export type BlockReason = 'cameraDenied' | 'cameraFailed' | 'storageFull' | 'walkClosed';

interface Props {
  reason: BlockReason;
  onRetry: () => void;
}

const EXPLANATIONS: Record<BlockReason, ComponentProps<typeof EmptyState>> = {
  cameraDenied: {
    icon: 'camera-outline',
    title: 'Camera access is off',
    message: 'A walk needs the camera. Allow it in settings, then come back.',
  },
  cameraFailed: {
    icon: 'camera-outline',
    title: 'The camera did not start',
    message: 'Another app may be using it. What you captured so far is saved.',
  },
  storageFull: {
    icon: 'server-outline',
    title: 'This phone is full',
    message: 'Less than 100 MB is free. Free up space to go on, or finish with what you have.',
  },
  walkClosed: {
    icon: 'close-circle-outline',
    title: 'This walk is closed',
    message: 'It was finished or removed elsewhere. Anything not sent is on the Sync screen.',
  },
};

/** Replaces the camera picture while capture is not possible. */
export default function CaptureBlocker({ reason, onRetry }: Props): ReactNode {
  const { permissions } = useServices();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState tone="warning" {...EXPLANATIONS[reason]}>
        {reason === 'cameraDenied' && (
          <ActionButton label="Open settings" onPress={permissions.openSettings} />
        )}
        {reason === 'cameraFailed' && <ActionButton label="Restart camera" onPress={onRetry} />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
