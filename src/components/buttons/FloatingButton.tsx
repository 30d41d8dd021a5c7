import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import ActionButton from './ActionButton';
import { BUTTON_HEIGHT, FLOATING_SHADOW, spacing } from '../../theme/tokens';
import type { IconName } from '../content/AppIcon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A tab's primary action. RecordList leaves room for it below the last row. */
export default function FloatingButton(props: Props): ReactNode {
  return <ActionButton {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    paddingHorizontal: spacing.large,
    borderRadius: BUTTON_HEIGHT / 2,
    boxShadow: FLOATING_SHADOW,
  },
});
