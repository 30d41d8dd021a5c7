import type { ReactNode } from 'react';

import TouchTarget from '../../../components/buttons/TouchTarget';
import AppIcon, { type IconName } from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { maxFontScale, radius, spacing } from '../../../theme/tokens';

interface Props {
  label: string;
  icon?: IconName;
  text?: string;
  onPress: () => void;
}

/** A compact action inside a report's card. */
export default function ToolButton({ label, icon, text, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <TouchTarget label={label} onPress={() => onPress()} style={styles.button}>
      {icon && <AppIcon name={icon} size={20} />}
      {text ? (
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={maxFontScale.control}
          style={styles.text}
        >
          {text}
        </AppText>
      ) : null}
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radius.button,
    backgroundColor: colors.surfaceInset,
  },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
