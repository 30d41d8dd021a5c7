import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import TouchTarget from './TouchTarget';
import { maxFontScale } from '../../theme/tokens';
import AppText from '../content/AppText';

interface Props {
  label: string;
  onPress: () => void;
}

/** A red text action at the end of a row or header. */
export default function TextButton({ label, onPress }: Props): ReactNode {
  return (
    <TouchTarget label={label} onPress={() => onPress()} style={styles.button}>
      <AppText variant="bodyStrong" color="accentText" maxFontSizeMultiplier={maxFontScale.control}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end', justifyContent: 'center' },
});
