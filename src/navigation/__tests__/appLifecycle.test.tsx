import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../tests/interactions';
import { launchWithLock } from '../../tests/steps/lockSteps';
import { launchSignedIn, TestPhone } from '../../tests/TestPhone';

const COVER_QUERY = { name: 'Content hidden' };

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

test('the splash stays while the session is being read', async () => {
  const phone = new TestPhone();
  phone.services.secureStorage.readSecret = () => new Promise(() => undefined);

  await phone.launchApp();

  expect(phone.services.splashScreen.hideSplash).not.toHaveBeenCalled();
});

test.each([false, true])(
  'the first screen hides the splash with failsReads=%s',
  async (failsReads) => {
    const phone = new TestPhone();
    phone.services.keyValueStorage.failsReads = failsReads;

    await phone.launchApp();

    expect(phone.services.splashScreen.hideSplash).toHaveBeenCalled();
  },
);

test.each(['inactive', 'background'] as const)(
  'the lock covers content while %s',
  async (state) => {
    const { appLifecycle } = (await launchWithLock()).services;

    act(() => appLifecycle.changeState(state));

    expect(screen.getByRole('img', COVER_QUERY)).toBeOnTheScreen();
  },
);

test('returning to the app removes the cover', async () => {
  const { appLifecycle } = (await launchWithLock()).services;
  act(() => appLifecycle.changeState('background'));

  act(() => appLifecycle.changeState('active'));
  await advanceTime();

  expect(screen.queryByRole('img', COVER_QUERY)).toBeNull();
});

test('without the lock nothing is covered', async () => {
  const { appLifecycle } = (await launchSignedIn()).services;

  act(() => appLifecycle.changeState('background'));

  expect(screen.queryByRole('img', COVER_QUERY)).toBeNull();
});

test('returning from the background refetches the queries on the screen', async () => {
  const { appLifecycle, biometrics } = (await launchSignedIn()).services;
  await pressButton('Settings');
  act(() => appLifecycle.changeState('background'));
  biometrics.hardware = { name: 'Touch ID', isEnrolled: true };

  act(() => appLifecycle.changeState('active'));
  await advanceTime();

  expect(screen.getByRole('switch', { name: 'Unlock with Touch ID' })).toBeOnTheScreen();
});
