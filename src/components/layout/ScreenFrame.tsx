import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface Props {
  children: ReactNode;
}

/** The root of a screen. It keeps its children below the status bar and above the keyboard. */
export default function ScreenFrame({ children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
