import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../../tests/interactions';
import { startWalk, takePhotos } from '../../../tests/steps/walkSteps';
import { launchSignedIn } from '../../../tests/TestPhone';

test('a walk starts with narration on and the screen awake', async () => {
  const { services } = await launchSignedIn();

  await startWalk();

  expect(screen.getByText('Recording 0:00')).toBeOnTheScreen();
  expect(services.wakeLock.isHeld).toBe(true);
});

test('a denied camera blocks capture, with a link to settings', async () => {
  const { services } = await launchSignedIn();
  services.permissions.deniedNames.add('camera');

  await startWalk();

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(services.audioRecorder.isOpen).toBe(false);
});

test.each(['camera', 'microphone'] as const)(
  'recording starts after the %s is allowed in settings',
  async (name) => {
    const phone = await launchSignedIn();
    phone.services.permissions.deniedNames.add(name);
    await startWalk();
    phone.services.permissions.deniedNames.clear();

    await phone.changeAppState('active');

    expect(screen.getByText('Recording 0:00')).toBeOnTheScreen();
  },
);

test('with location denied, photos are saved without coordinates', async () => {
  const { server, services } = await launchSignedIn();
  services.permissions.deniedNames.add('location');
  await startWalk();
  services.positionTracker.reportFix(43.6, -116.2);

  await takePhotos(1);

  expect(server.project.walkMedia).toMatchObject([{ lat: null, lng: null }]);
});

test('backgrounding saves the open segment', async () => {
  const phone = await launchSignedIn();
  await startWalk();
  await advanceTime(10_000);

  await phone.changeAppState('background');

  expect(phone.server.project.walkMedia).toMatchObject([{ kind: 'audio' }]);
  expect(phone.services.audioRecorder.isOpen).toBe(false);
});

test('returning from the background starts a new segment', async () => {
  const phone = await launchSignedIn();
  await startWalk();
  await phone.changeAppState('background');

  await phone.changeAppState('active');

  expect(phone.services.audioRecorder.isOpen).toBe(true);
});

test('under 500 MB free, capture warns and continues', async () => {
  const { services } = await launchSignedIn();
  services.fileStore.freeByteCount = 499e6;

  await startWalk();

  expect(screen.getByText(/^This phone is low on storage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('under 100 MB free, capture stops and keeps the narration so far', async () => {
  const { server, services } = await launchSignedIn();
  await startWalk();
  await advanceTime(10_000);

  services.fileStore.freeByteCount = 99e6;
  await advanceTime(5_000);

  expect(screen.getByText('This phone is full')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(server.project.walkMedia).toMatchObject([{ kind: 'audio' }]);
});

describe.each(['fileStore', 'keyValueStorage'] as const)('when a write to %s fails', (name) => {
  async function takeUnsavedPhoto() {
    const phone = await launchSignedIn();
    await startWalk();
    phone.services[name].failsWrites = true;
    await takePhotos(1);
    return phone;
  }

  test('the counter does not rise and the failure is shown', async () => {
    await takeUnsavedPhoto();

    expect(screen.getByText('0 of 200 photos')).toBeOnTheScreen();
    expect(screen.getByText('1 item not saved')).toBeOnTheScreen();
  });

  test('Try again saves the photo', async () => {
    const { server, services } = await takeUnsavedPhoto();
    services[name].failsWrites = false;

    await pressButton('Try again');

    expect(screen.getByText('1 of 200 photos')).toBeOnTheScreen();
    expect(server.project.mediaFiles).toHaveLength(1);
  });

  test('Discard drops the photo and its file', async () => {
    const { server, services } = await takeUnsavedPhoto();
    services[name].failsWrites = false;
    await pressButton('Discard');

    await pressButton('Discard 1 item');

    expect(screen.queryByText('1 item not saved')).toBeNull();
    expect(services.fileStore.listPaths(`users/${server.user.id}/media`)).toEqual([]);
  });

  test('Finish keeps the walk open and recording', async () => {
    await takeUnsavedPhoto();

    await pressButton('Finish');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByText(/^Recording/)).toBeOnTheScreen();
  });
});
