import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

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

async function getHardwareName(): Promise<string> {
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  const hasFace = types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION);
  if (Platform.OS === 'ios') {
    return hasFace ? 'Face ID' : 'Touch ID';
  }
  return hasFace ? 'face or fingerprint' : 'fingerprint';
}

export const biometrics: Biometrics = {
  async findHardware() {
    if (!(await LocalAuthentication.hasHardwareAsync())) {
      return null;
    }
    return {
      name: await getHardwareName(),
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
    return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failure');
  },
};
