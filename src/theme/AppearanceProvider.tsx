import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { type ColorScheme, type ColorTokens, colorTokens } from './tokens';

interface Props {
  /** Defaults to the phone's scheme. A screen that is always dark nests its own provider. */
  scheme?: ColorScheme;
  children: ReactNode;
}

const SchemeContext = createContext<ColorScheme>('light');

export default function AppearanceProvider({ scheme, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme ?? systemScheme}>{children}</SchemeContext>;
}

export function useActiveScheme(): ColorScheme {
  return useContext(SchemeContext);
}

export function useColorTokens(): ColorTokens {
  return colorTokens[useActiveScheme()];
}
