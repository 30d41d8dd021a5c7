import type { ReactNode } from 'react';

import TouchTarget from '../../../components/buttons/TouchTarget';
import AppIcon, { type IconName } from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { maxFontScale, radius, spacing } from '../../../theme/tokens';

interface Props {
  icon: IconName;
  text: string;
  /** What a screen reader says. Defaults to `text`. */
  label?: string;
  onPress: () => void;
}

export default function ActionTile({ icon, text, label = text, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <TouchTarget label={label} onPress={() => onPress()} style={styles.tile}>
      <AppIcon name={icon} size={20} />
      <AppText variant="secondaryStrong" maxFontSizeMultiplier={maxFontScale.control}>
        {text}
      </AppText>
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    padding: spacing.small,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
}));
