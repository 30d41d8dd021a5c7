import { type ReactNode, useState } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';

import IconButton from '../../../components/buttons/IconButton';
import FieldError from '../../../components/forms/FieldError';
import BottomBar from '../../../components/layout/BottomBar';
import { getLengthError, MAX_TEXT_LENGTH } from '../../../domain/limits';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useColorTokens } from '../../../theme/AppearanceProvider';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { maxFontScale, MIN_TARGET_SIZE, spacing, typography } from '../../../theme/tokens';
import { useRequestAction } from '../hooks/useRequestAction';

interface Props {
  text: string;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => Promise<void>;
  /** Replaces Send with Stop. */
  onStop?: () => Promise<void>;
}

export default function QuestionComposer({
  text,
  canSend,
  onChangeText,
  onSend,
  onStop,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColorTokens();
  const [sentText, setSentText] = useState<string>();
  const [sendQuestion, isSending, sendError] = useRequestAction(() => {
    setSentText(text);
    return onSend();
  });
  const [stopAnswer] = useAsyncAction(async () => onStop?.(), 'Not stopped');
  const isBlank = text.trim() === '';
  const lengthError = getLengthError(text, MAX_TEXT_LENGTH);
  const button = onStop ? (
    <IconButton
      icon="stop"
      label="Stop"
      color="background"
      onPress={stopAnswer}
      style={[styles.button, styles.stopButton]}
    />
  ) : (
    <IconButton
      icon="arrow-up"
      label="Send"
      color="onAccent"
      isDisabled={!canSend || isBlank || lengthError !== undefined}
      onPress={sendQuestion}
      style={styles.button}
    />
  );
  return (
    <BottomBar>
      <FieldError message={text === sentText ? sendError : lengthError} />
      <View style={styles.row}>
        <TextInput
          aria-label="Your question"
          placeholder="Ask a question"
          placeholderTextColor={colors.textSubtle}
          multiline
          readOnly={isSending}
          maxFontSizeMultiplier={maxFontScale.control}
          value={text}
          onChangeText={onChangeText}
          style={[styles.input, text === '' && styles.emptyInput]}
        />
        {isSending ? (
          <View style={styles.button}>
            <ActivityIndicator aria-label="Sending" color={colors.onAccent} />
          </View>
        ) : (
          button
        )}
      </View>
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.small },
  input: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacing.gutter,
    paddingTop: 14,
    paddingBottom: spacing.small,
    borderRadius: MIN_TARGET_SIZE / 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surfaceInset,
    color: colors.text,
    fontSize: typography.body.fontSize,
    textAlignVertical: 'top',
  },
  emptyInput: { height: MIN_TARGET_SIZE },
  button: {
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.accent,
  },
  stopButton: { backgroundColor: colors.text },
}));
