import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import NoticeCard from './NoticeCard';
import { hideNotice, registerNoticeHost } from '../../hooks/notices';
import { FLOATING_SHADOW, radius, spacing } from '../../theme/tokens';

/** Shows what `showSuccessNotice` and `showWarningNotice` are given. */
export default function NoticeHost(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      ref={registerNoticeHost}
      canRegisterAsDefault={false}
      animated={!isMotionReduced}
      position="top"
      MessageComponent={FloatingNotice}
    />
  );
}

function FloatingNotice({ message }: MessageComponentProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const isSuccess = message.type === 'success';
  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPress={hideNotice}
      style={[styles.notice, { marginTop: top + spacing.tight }]}
    >
      <NoticeCard
        tone={isSuccess ? 'success' : 'warning'}
        icon={isSuccess ? 'checkmark-circle' : 'warning'}
        title={message.message}
        message={message.description}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: spacing.gutter,
    borderRadius: radius.card,
    boxShadow: FLOATING_SHADOW,
  },
});
