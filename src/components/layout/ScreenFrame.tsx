import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../context/AppContext';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface Props {
  children: ReactNode;
}

/** The root of a screen. It keeps its children below the status bar and above the keyboard. */
export default function ScreenFrame({ children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { splashScreen } = useServices();
  // Whichever screen comes first replaces the splash.
  useEffect(() => void splashScreen.hideSplash(), [splashScreen]);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
