import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import NoticeCard from './NoticeCard';
import { FLOATING_SHADOW, radius, spacing } from '../../theme/tokens';

/** Shows what `showSuccessNotice` and `showWarningNotice` are given. */
export default function NoticeHost(): ReactNode {
  return <FlashMessage position="top" MessageComponent={FloatingNotice} />;
}

function FloatingNotice({ message }: MessageComponentProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const isSuccess = message.type === 'success';
  return (
    <View style={[styles.notice, { marginTop: top + spacing.tight }]}>
      <NoticeCard
        tone={isSuccess ? 'success' : 'warning'}
        icon={isSuccess ? 'checkmark-circle' : 'warning'}
        title={message.message}
        message={message.description}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: spacing.gutter,
    borderRadius: radius.card,
    boxShadow: FLOATING_SHADOW,
  },
});
