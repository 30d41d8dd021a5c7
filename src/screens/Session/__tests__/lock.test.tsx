import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  openProjectTab,
  pressButton,
  pressControl,
} from '../../../tests/interactions';
import { launchWithLock } from '../../../tests/steps/lockSteps';

const SIGN_IN_LABEL = 'Sign in with your company';

async function launchLocked() {
  const phone = await launchWithLock();
  await phone.restartApp();
  return { phone, biometrics: phone.services.biometrics };
}

test('unlocking opens the last screen', async () => {
  const phone = await launchWithLock();
  await openProjectTab('Tasks');
  await phone.restartApp();

  await phone.services.biometrics.answerPrompt('success');

  expect(screen.getByText('Nothing on your list')).toBeOnTheScreen();
});

test('the third failed prompt leads to Sign-in, also across a relaunch', async () => {
  const { phone, biometrics } = await launchLocked();
  await biometrics.answerPrompt('failure');
  await pressButton('Unlock');
  await biometrics.answerPrompt('failure');
  await phone.restartApp();

  await biometrics.answerPrompt('failure');

  expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeOnTheScreen();
});

test('a system lockout leads to Sign-in and deletes nothing', async () => {
  const { phone, biometrics } = await launchLocked();
  const fileCount = phone.services.fileStore.files.size;

  await biometrics.answerPrompt('lockout');

  expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeOnTheScreen();
  expect(phone.services.fileStore.files.size).toBe(fileCount);
});

test('a prompt that the system cancels is not a failure', async () => {
  const { biometrics } = await launchLocked();

  await biometrics.answerPrompt('interrupted');

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  expect(screen.queryByText('Not unlocked')).toBeNull();
});

test('signing in with the password unlocks', async () => {
  const { biometrics } = await launchLocked();
  await biometrics.answerPrompt('lockout');

  await pressButton(SIGN_IN_LABEL);

  expect(screen.getByText('Cedar Ridge Medical')).toBeOnTheScreen();
});

test.each([
  ['background', 5, true],
  ['background', 4, false],
  ['inactive', 10, false],
] as const)('returning from %s after %i min locks: %s', async (appState, minutes, isLocked) => {
  const phone = await launchWithLock();
  await phone.changeAppState(appState);
  await advanceTime(minutes * 60_000);

  await phone.changeAppState('active');

  expect(phone.services.biometrics.isPrompting).toBe(isLocked);
});

test('with the lock on, the app switcher shows no content', async () => {
  const { phone, biometrics } = await launchLocked();

  await biometrics.answerPrompt('success');

  expect(phone.services.appSwitcher.isContentHidden).toBe(true);
});

test('turning the lock off shows content in the app switcher again', async () => {
  const { services } = await launchWithLock();
  await pressButton('Settings');

  await pressControl('switch', 'Unlock with Face ID');

  expect(services.appSwitcher.isContentHidden).toBe(false);
});
