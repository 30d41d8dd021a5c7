import * as LocalAuthentication from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';

export type BiometricResult = 'success' | 'failure' | 'lockout' | 'interrupted';

export interface BiometricHardware {
  /** What the phone calls it, such as "Face ID". */
  name: string;
  isEnrolled: boolean;
}

export interface Biometrics {
  findHardware(): Promise<BiometricHardware | null>;
  promptUser(): Promise<BiometricResult>;
}

// Single mismatches never reach JavaScript, so any other unsuccessful prompt is a failure.
const RESULTS_BY_ERROR: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, BiometricResult>
> = {
  app_cancel: 'interrupted',
  system_cancel: 'interrupted',
  lockout: 'lockout',
};

// LAError.notInteractive, which the library does not name: the app was not in the foreground yet.
const NOT_INTERACTIVE_PREFIX = 'unknown: -1004';

function classifyError(error: LocalAuthentication.LocalAuthenticationError): BiometricResult {
  // Android reports its own cancellation, by a call or the screen turning off, as the user's.
  const isSystemCancel = error === 'user_cancel' && AppState.currentState === 'background';
  if (isSystemCancel || error.startsWith(NOT_INTERACTIVE_PREFIX)) {
    return 'interrupted';
  }
  return RESULTS_BY_ERROR[error] ?? 'failure';
}

function getHardwareName(types: LocalAuthentication.AuthenticationType[]): string {
  const hasFace = types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION);
  if (Platform.OS === 'ios') {
    return hasFace ? 'Face ID' : 'Touch ID';
  }
  return hasFace ? 'face or fingerprint' : 'fingerprint';
}

export const biometrics: Biometrics = {
  async findHardware() {
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    // `hasHardwareAsync` is false once Face ID is denied, when the lock still needs its off switch.
    if (types.length === 0 && !(await LocalAuthentication.hasHardwareAsync())) {
      return null;
    }
    return {
      name: getHardwareName(types),
      isEnrolled: await LocalAuthentication.isEnrolledAsync(),
    };
  },

  async promptUser() {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: 'Unlock Redloop',
      disableDeviceFallback: true,
      // Without a fallback, Android requires a cancel label; an empty label hides the iOS button.
      cancelLabel: 'Cancel',
      fallbackLabel: '',
    });
    return result.success ? 'success' : classifyError(result.error);
  },
};
