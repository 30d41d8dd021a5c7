import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Phase } from '../../../api/generated/schema';
import PhaseRing from '../../../components/status/PhaseRing';
import AppearanceProvider from '../../../theme/AppearanceProvider';
import { colorTokens, fixedColors } from '../../../theme/tokens';

interface Props {
  phase: Phase | null;
  isHighlighted: boolean;
}

/** A marker as it is drawn on a plan, which is white in both schemes. */
export default function PhasePin({ phase, isHighlighted }: Props): ReactNode {
  return (
    <AppearanceProvider scheme="light">
      <View style={[styles.pin, isHighlighted && styles.highlighted]}>
        <PhaseRing phase={phase} size={20} />
      </View>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  pin: {
    padding: 2,
    borderWidth: 1,
    borderColor: colorTokens.light.border,
    borderRadius: 16,
    backgroundColor: fixedColors.white,
  },
  highlighted: { padding: 3, borderWidth: 3, borderColor: colorTokens.light.accent },
});
