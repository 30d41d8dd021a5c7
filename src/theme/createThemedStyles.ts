import { StyleSheet } from 'react-native';

import { useActiveScheme } from './AppearanceProvider';
import { type ColorTokens, colorTokens } from './tokens';

/** Builds a stylesheet for each scheme once, and returns the hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ColorTokens) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorTokens.light)),
    dark: StyleSheet.create(buildStyles(colorTokens.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useActiveScheme()];
  };
}
