import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, spacing } from '../../theme/tokens';
import IconButton from '../buttons/IconButton';
import AppText from '../content/AppText';

interface Props {
  title: string;
  subtitle?: string;
  /** Chips and actions at the end of the header. */
  children?: ReactNode;
}

export default function ScreenHeader({ title, subtitle, children }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label="Back"
        onPress={navigation.goBack}
        style={styles.backButton}
      />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.control}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale.control}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: 60,
    paddingVertical: spacing.tight,
    paddingRight: spacing.gutter,
  },
  backButton: { marginRight: -spacing.medium },
  text: { flex: 1 },
});
