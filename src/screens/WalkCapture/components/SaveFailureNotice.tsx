import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import ConfirmSheet from '../../../components/layout/ConfirmSheet';
import NoticeCard from '../../../components/status/NoticeCard';
import { formatCount } from '../../../domain/text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { spacing } from '../../../theme/tokens';
import type { WalkMediaWriter } from '../session/WalkMediaWriter';

interface Props {
  writer: WalkMediaWriter;
}

export default function SaveFailureNotice({ writer }: Props): ReactNode {
  const failedCount = useStore(writer.store, (state) => state.failedMedia.length);
  const [isConfirming, setIsConfirming] = useState(false);
  const [retrySave, isRetrying] = useAsyncAction(() => writer.flushMedia());
  const itemCount = formatCount(failedCount, 'item');
  return (
    <>
      {failedCount > 0 && (
        <View role="alert" style={styles.notice}>
          <NoticeCard title={`${itemCount} not saved`} message="This phone may be out of space.">
            <ButtonRow>
              <ActionButton
                label="Discard"
                variant="onTint"
                onPress={() => setIsConfirming(true)}
              />
              <ActionButton label="Try again" isBusy={isRetrying} onPress={retrySave} />
            </ButtonRow>
          </NoticeCard>
        </View>
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Discard what is not saved?"
          message="The rest of the walk stays as it is. This can’t be undone."
          confirmLabel={`Discard ${itemCount}`}
          onConfirm={() => writer.discardFailedMedia()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.small },
});
