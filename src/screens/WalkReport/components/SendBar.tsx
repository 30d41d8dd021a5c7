import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WalkRecord } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import BottomBar from '../../../components/layout/BottomBar';
import { useCurrentUser } from '../../../context/AppContext';
import { formatDayAndTime } from '../../../domain/dates';
import { getRecipientName, getSendDisabledReason } from '../../../domain/reports/reportRules';
import { joinDetails } from '../../../domain/text';
import { useIsOnline } from '../../../hooks/useSyncState';
import { maxFontScale, spacing } from '../../../theme/tokens';
import type { ReportDelivery } from '../hooks/useReportDelivery';

interface Props {
  walk: WalkRecord;
  hasPm: boolean;
  hasUnsavedEdits: boolean;
  delivery: ReportDelivery;
}

export default function SendBar({ walk, hasPm, hasUnsavedEdits, delivery }: Props): ReactNode {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const recipientName = getRecipientName(walk);
  if (walk.status === 'sent') {
    return (
      <BottomBar>
        <View style={styles.receipt}>
          <AppIcon name="checkmark-circle" size={32} color="success" />
          <View style={styles.receiptText}>
            <AppText variant="bodyStrong" maxFontSizeMultiplier={maxFontScale.control}>
              Sent to {recipientName}
            </AppText>
            <AppText variant="secondary" maxFontSizeMultiplier={maxFontScale.control}>
              {joinDetails(walk.sentAt && formatDayAndTime(walk.sentAt), 'Read-only')}
            </AppText>
          </View>
        </View>
      </BottomBar>
    );
  }
  const disabledReason = getSendDisabledReason(walk, { user, hasPm, isOnline, hasUnsavedEdits });
  return (
    <BottomBar
      hint={walk.sendStatus === 'sending' ? `Sending to ${recipientName}` : disabledReason}
    >
      <ActionButton
        label="Send to PM"
        icon="send"
        isDisabled={disabledReason !== undefined}
        isBusy={delivery.isSending}
        onPress={delivery.sendReport}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  receipt: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  receiptText: { flex: 1 },
});
