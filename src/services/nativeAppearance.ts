import { Appearance } from 'react-native';

import type { ColorScheme } from '../theme/tokens';

export interface NativeAppearance {
  /** Makes the keyboard and the pickers follow `scheme`, or the phone's if it is undefined. */
  overrideScheme(scheme: ColorScheme | undefined): void;
}

export const nativeAppearance: NativeAppearance = {
  overrideScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
};
