import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import SegmentedControl from '../../../components/forms/SegmentedControl';
import { usePreferences } from '../../../context/AppContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ThemePreference } from '../../../storage/preferenceStore';
import { spacing } from '../../../theme/tokens';

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function ThemeRow(): ReactNode {
  const preferences = usePreferences((state) => state);
  const [saveTheme] = useAsyncAction(preferences.saveTheme);
  return (
    <View style={styles.row}>
      <AppIcon name="contrast" />
      <AppText variant="bodyStrong" style={styles.title}>
        Theme
      </AppText>
      <View style={styles.control}>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={saveTheme}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  title: { flexGrow: 1 },
  control: { flexGrow: 1 },
});
