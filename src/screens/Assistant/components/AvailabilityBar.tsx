import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '../../../components/buttons/TextButton';
import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { maxFontScale, spacing } from '../../../theme/tokens';
import { AVAILABILITY_NOTICES } from '../availabilityNotices';

interface Props {
  availability: keyof typeof AVAILABILITY_NOTICES;
}

/** Says why a question cannot be sent, and offers the calculators instead. */
export default function AvailabilityBar({ availability }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { icon, title } = AVAILABILITY_NOTICES[availability];
  return (
    <View aria-live="polite" style={styles.bar}>
      <AppIcon name={icon} color="warning" />
      <AppText
        variant="bodyStrong"
        color="warning"
        maxFontSizeMultiplier={maxFontScale.control}
        style={styles.title}
      >
        {title}
      </AppText>
      <TextButton label="Calculators" onPress={() => navigation.navigate('Calculators')} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.warningFill,
  },
  title: { flex: 1, paddingVertical: spacing.small },
}));
