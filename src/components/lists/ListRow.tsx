import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, maxFontScale, spacing } from '../../theme/tokens';
import TouchTarget from '../buttons/TouchTarget';
import AppIcon from '../content/AppIcon';
import AppText from '../content/AppText';

interface Props {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Limits the height of a row that does not scroll. */
  isCompact?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress?: () => void;
}

const COMPACT_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScale.control };

export default function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  hasChevron,
  isCompact,
  isChecked,
  onPress,
}: Props): ReactNode {
  const textProps = isCompact ? COMPACT_TEXT_PROPS : {};
  const content = (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor} {...textProps}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" {...textProps}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <AppIcon name="chevron-forward" size={18} color="textSubtle" />}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <TouchTarget
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
    >
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: 60,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
