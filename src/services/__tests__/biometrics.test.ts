import * as LocalAuthentication from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';

import { biometrics } from '../biometrics';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FACIAL_RECOGNITION: 2 },
  authenticateAsync: jest.fn(async () => ({ success: true })),
  hasHardwareAsync: jest.fn(async () => true),
  isEnrolledAsync: async () => true,
  supportedAuthenticationTypesAsync: jest.fn(async () => [2]),
}));

const library = jest.mocked(LocalAuthentication);

beforeEach(() => {
  AppState.currentState = 'active';
});

test('the passcode cannot unlock', async () => {
  await biometrics.promptUser();

  expect(library.authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});

test.each([
  ['user_cancel', 'failure'],
  ['authentication_failed', 'failure'],
  ['system_cancel', 'interrupted'],
  ['lockout', 'lockout'],
] as const)('the error %s is the result %s', async (error, expectedResult) => {
  library.authenticateAsync.mockResolvedValueOnce({ success: false, error });

  expect(await biometrics.promptUser()).toBe(expectedResult);
});

test('a prompt that is canceled by backgrounding is an interruption', async () => {
  AppState.currentState = 'background';
  library.authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });

  expect(await biometrics.promptUser()).toBe('interrupted');
});

test('a prompt that iOS could not show yet is an interruption', async () => {
  const error = 'unknown: -1004, User interaction required.' as 'unknown';
  library.authenticateAsync.mockResolvedValueOnce({ success: false, error });

  expect(await biometrics.promptUser()).toBe('interrupted');
});

test('only iOS calls face recognition Face ID', async () => {
  const hardware = await biometrics.findHardware();

  expect(hardware?.name).toBe(Platform.select({ ios: 'Face ID', android: 'face or fingerprint' }));
});

test('a sensor that the app may not use still counts as hardware', async () => {
  library.hasHardwareAsync.mockResolvedValue(false);

  expect(await biometrics.findHardware()).not.toBeNull();
});

test('a phone without a sensor has no hardware', async () => {
  library.supportedAuthenticationTypesAsync.mockResolvedValueOnce([]);
  library.hasHardwareAsync.mockResolvedValueOnce(false);

  expect(await biometrics.findHardware()).toBeNull();
});
