import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { createSplashScreen } from '../splashScreen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

test('creating the service keeps the splash visible', () => {
  createSplashScreen();

  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
});
