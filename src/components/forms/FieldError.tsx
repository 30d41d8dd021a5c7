import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon from '../content/AppIcon';
import AppText from '../content/AppText';

interface Props {
  message: string | undefined;
}

export default function FieldError({ message }: Props): ReactNode {
  if (!message) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <AppIcon name="warning" size={16} color="warning" />
      <AppText variant="secondaryStrong" color="warning" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
