import Ionicons from '@expo/vector-icons/Ionicons';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { useFonts } from 'expo-font';
import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createSessionStore } from './src/auth/sessionStore';
import NoticeHost from './src/components/NoticeHost';
import { AppContext, type AppContextValue } from './src/context/AppContext';
import SessionGate from './src/navigation/SessionGate';
import RecoveryScreen from './src/screens/Recovery/RecoveryScreen';
import type { DeviceServices } from './src/services/deviceServices';
import AppearanceProvider from './src/theme/AppearanceProvider';
import { HEADING_FONT } from './src/theme/tokens';

interface Props {
  services: DeviceServices;
}

const FONTS = { [HEADING_FONT]: BarlowSemiCondensed_600SemiBold, ...Ionicons.font };

export default function App({ services }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [context] = useState<AppContextValue>(() => ({
    services,
    sessionStore: createSessionStore(services),
  }));

  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppearanceProvider>
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => (
                  <RecoveryScreen onRetry={resetErrorBoundary} />
                )}
              >
                <SessionGate />
              </ErrorBoundary>
              <NoticeHost />
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
