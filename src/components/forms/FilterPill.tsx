import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScale, spacing } from '../../theme/tokens';
import AppIcon, { type IconName } from '../content/AppIcon';
import AppText from '../content/AppText';

interface Props {
  label: string;
  icon?: IconName;
  isActive?: boolean;
}

/** The look of a filter. The control around it takes the touch. */
export default function FilterPill({ label, icon, isActive }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.pill, isActive && styles.active]}>
      <AppText
        variant="secondaryStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.control}
        style={styles.label}
      >
        {label}
      </AppText>
      {icon && <AppIcon name={icon} size={16} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    minHeight: 40,
    marginVertical: spacing.tight,
    paddingHorizontal: spacing.medium,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 20,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  label: { flexShrink: 1 },
}));
