import Ionicons from '@expo/vector-icons/Ionicons';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createLockStore } from './src/auth/lockStore';
import { createSessionStore } from './src/auth/sessionStore';
import PrivacyCover from './src/components/layout/PrivacyCover';
import NoticeHost from './src/components/status/NoticeHost';
import { AppContext, type AppContextValue } from './src/context/AppContext';
import SessionGate from './src/navigation/SessionGate';
import RecoveryScreen from './src/screens/Recovery/RecoveryScreen';
import type { DeviceServices } from './src/services/deviceServices';
import { createPreferenceStore } from './src/storage/preferenceStore';
import AppearanceProvider from './src/theme/AppearanceProvider';
import { HEADING_FONT } from './src/theme/tokens';

interface Props {
  services: DeviceServices;
}

const FONTS = { [HEADING_FONT]: BarlowSemiCondensed_600SemiBold, ...Ionicons.font };

export default function App({ services }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [context] = useState(() => createContextValue(services));
  const scheme = useStore(context.preferenceStore, ({ theme }) =>
    theme === 'auto' ? undefined : theme,
  );

  useEffect(() => {
    services.nativeAppearance.overrideScheme(scheme);
  }, [services, scheme]);

  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppearanceProvider scheme={scheme}>
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => (
                  <RecoveryScreen onRetry={resetErrorBoundary} />
                )}
              >
                <SessionGate />
              </ErrorBoundary>
              <NoticeHost />
              <PrivacyCover />
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

function createContextValue(services: DeviceServices): AppContextValue {
  const sessionStore = createSessionStore(services);
  return {
    services,
    sessionStore,
    lockStore: createLockStore(services, sessionStore),
    preferenceStore: createPreferenceStore(services.keyValueStorage),
  };
}
