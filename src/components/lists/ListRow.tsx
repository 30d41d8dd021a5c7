import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '../../theme/tokens';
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
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress?: () => void;
}

export default function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  hasChevron,
  isChecked,
  onPress,
}: Props): ReactNode {
  const content = (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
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
