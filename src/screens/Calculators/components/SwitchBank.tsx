import type { ReactNode } from 'react';
import { View } from 'react-native';

import TouchTarget from '../../../components/buttons/TouchTarget';
import AppText from '../../../components/content/AppText';
import ContentCard from '../../../components/layout/ContentCard';
import type { DipSwitch } from '../../../domain/calculators/dipSwitch';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';

interface Props {
  switches: DipSwitch[];
  onToggle: (dipSwitch: DipSwitch) => void;
}

export default function SwitchBank({ switches, onToggle }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ContentCard style={styles.bank}>
      {switches.map((dipSwitch) => (
        <TouchTarget
          key={dipSwitch.number}
          role="switch"
          label={`Switch ${dipSwitch.number}, value ${dipSwitch.value}`}
          aria-checked={dipSwitch.isOn}
          onPress={() => onToggle(dipSwitch)}
          style={styles.column}
        >
          <AppText variant="label" maxFontSizeMultiplier={1} style={styles.value}>
            +{dipSwitch.value}
          </AppText>
          <View style={[styles.track, dipSwitch.isOn && styles.trackOn]}>
            <View style={[styles.thumb, dipSwitch.isOn && styles.thumbOn]} />
          </View>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
            {dipSwitch.number}
          </AppText>
        </TouchTarget>
      ))}
    </ContentCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bank: { flexDirection: 'row', gap: 0, paddingHorizontal: 2, paddingVertical: 0 },
  // The row must match the device, so the targets are tall and narrow instead of wrapping.
  column: { flex: 1, alignItems: 'center', gap: 6, minWidth: 0, paddingVertical: spacing.medium },
  value: { letterSpacing: 0 },
  track: {
    justifyContent: 'flex-end',
    height: 56,
    padding: 3,
    borderRadius: radius.chip,
    backgroundColor: colors.surfaceInset,
  },
  trackOn: { justifyContent: 'flex-start' },
  thumb: { width: 23, height: 23, borderRadius: 5, backgroundColor: colors.textSubtle },
  thumbOn: { backgroundColor: colors.accent },
}));
