import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '../../../components/content/AppText';
import FieldError from '../../../components/forms/FieldError';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';

interface Props {
  label: string;
  icon?: ReactNode;
  error?: string;
  children: ReactNode;
}

/** Gives a row of controls the look of one LabeledInput. */
export default function FieldFrame({ label, icon, error, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.frame}>
        {icon && <View style={styles.icon}>{icon}</View>}
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  icon: { paddingLeft: 14, paddingRight: spacing.small },
}));
