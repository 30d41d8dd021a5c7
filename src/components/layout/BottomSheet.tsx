import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BottomSheetContent from './BottomSheetContent';
import PrivacyCover from './PrivacyCover';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { fixedColors, maxFontScale, spacing } from '../../theme/tokens';
import IconButton from '../buttons/IconButton';
import AppText from '../content/AppText';
import NoticeHost from '../status/NoticeHost';

interface Props {
  title: string;
  onClose: () => void;
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A short form or menu. It is open for as long as it is mounted. */
export default function BottomSheet({ title, onClose, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top }]}>
        <Pressable accessible={false} focusable={false} onPress={onClose} style={styles.backdrop} />
        <View style={[styles.sheet, { paddingBottom }]}>
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={maxFontScale.control}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <BottomSheetContent>{children}</BottomSheetContent>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <NoticeHost />
      <PrivacyCover />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: fixedColors.scrim },
  backdrop: { flex: 1, minHeight: spacing.large },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: spacing.large,
    borderTopRightRadius: spacing.large,
    backgroundColor: colors.background,
    // In the dark scheme the scrim alone does not separate the sheet from the screen.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.small,
    paddingLeft: spacing.gutter,
  },
  title: { flex: 1, paddingVertical: spacing.small },
  footer: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingTop: spacing.medium },
}));
