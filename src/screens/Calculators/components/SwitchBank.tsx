import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import TouchTarget from '../../../components/buttons/TouchTarget';
import AppText from '../../../components/content/AppText';
import ContentCard from '../../../components/layout/ContentCard';
import type { DipSwitch } from '../../../domain/calculators/dipSwitch';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { maxFontScale, MIN_TARGET_SIZE, radius, spacing } from '../../../theme/tokens';

interface Props {
  switches: DipSwitch[];
  onToggle: (dipSwitch: DipSwitch) => void;
}

const WRAPPED_COLUMN_WIDTH = '25%';

/** One row from edge to edge, as on the device, or rows of four where the targets would not fit. */
export default function SwitchBank({ switches, onToggle }: Props): ReactNode {
  const styles = useStyles();
  const isSingleRow = useWindowDimensions().width >= switches.length * MIN_TARGET_SIZE;
  return (
    <ContentCard style={[styles.bank, isSingleRow ? styles.singleRow : styles.wrapped]}>
      {switches.map((dipSwitch) => (
        <TouchTarget
          key={dipSwitch.number}
          role="switch"
          label={`Switch ${dipSwitch.number}, value ${dipSwitch.value}`}
          aria-checked={dipSwitch.isOn}
          onPress={() => onToggle(dipSwitch)}
          style={[styles.column, !isSingleRow && styles.wrappedColumn]}
        >
          <AppText variant="label" allowFontScaling={false} style={styles.value}>
            +{dipSwitch.value}
          </AppText>
          <View style={[styles.track, dipSwitch.isOn && styles.trackOn]}>
            <View style={[styles.thumb, dipSwitch.isOn && styles.thumbOn]} />
          </View>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={maxFontScale.control}>
            {dipSwitch.number}
          </AppText>
        </TouchTarget>
      ))}
    </ContentCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bank: { flexDirection: 'row', gap: 0, padding: 0 },
  singleRow: {
    marginHorizontal: -spacing.gutter,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  wrapped: { flexWrap: 'wrap' },
  column: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: spacing.medium },
  wrappedColumn: { minWidth: WRAPPED_COLUMN_WIDTH, maxWidth: WRAPPED_COLUMN_WIDTH },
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
