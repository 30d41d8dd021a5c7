import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';

/** The space below a bottom action. An open keyboard covers the safe area. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? spacing.medium : Math.max(bottom + spacing.tight, spacing.medium);
}
