import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import AppText from '../../../components/content/AppText';
import FieldError from '../../../components/forms/FieldError';
import Stepper from '../../../components/forms/Stepper';
import ContentCard from '../../../components/layout/ContentCard';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { BUTTON_HEIGHT, HEADING_FONT, maxFontScale, radius, spacing } from '../../../theme/tokens';

interface Props {
  text: string;
  address: number;
  maxAddress: number;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export default function AddressStepper({
  text,
  address,
  maxAddress,
  error,
  onChangeText,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <ContentCard style={styles.card}>
      <AppText variant="label" style={styles.label}>
        Address
      </AppText>
      <View style={styles.row}>
        <Stepper
          value={address}
          maxValue={error ? address : maxAddress}
          decrementLabel="Previous address"
          incrementLabel="Next address"
          buttonStyle={styles.button}
          onChange={(nextAddress) => onChangeText(String(nextAddress))}
        >
          <TextInput
            aria-label="Address"
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={maxFontScale.figure}
            value={text}
            onChangeText={onChangeText}
            style={styles.input}
          />
        </Stepper>
      </View>
      <FieldError message={error} />
    </ContentCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0 },
  label: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  button: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    borderRadius: radius.button,
    backgroundColor: colors.surfaceInset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    borderRadius: radius.input,
    color: colors.text,
    fontFamily: HEADING_FONT,
    fontSize: 64,
    textAlign: 'center',
  },
}));
