import type { ComponentPropsWithRef, ReactNode } from 'react';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

export type FormScrollViewProps = ComponentPropsWithRef<typeof KeyboardAwareScrollView>;

// Between the cursor and the keyboard: a BottomBar, and a field's error or formatting buttons.
const KEYBOARD_OFFSET = 160;

/** A scroll view inside a ScreenFrame that keeps the cursor visible while the keyboard is open. */
export default function FormScrollView(props: FormScrollViewProps): ReactNode {
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      bottomOffset={KEYBOARD_OFFSET}
      // ScreenFrame already ends above the keyboard, so this cancels the library's own inset.
      extraKeyboardSpace={-keyboardHeight}
    />
  );
}
