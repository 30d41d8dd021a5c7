import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { appSwitcher } from '../appSwitcher';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => undefined),
  preventScreenCaptureAsync: jest.fn(async () => undefined),
}));

const EXPECTED_CALL_COUNT = Platform.OS === 'android' ? 1 : 0;

beforeEach(() => {
  jest.clearAllMocks();
});

test('hideContent prevents screen capture only on Android', () => {
  appSwitcher.hideContent();

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(EXPECTED_CALL_COUNT);
});

test('the returned function allows screen capture again', () => {
  const showContent = appSwitcher.hideContent();

  showContent();

  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(EXPECTED_CALL_COUNT);
});
