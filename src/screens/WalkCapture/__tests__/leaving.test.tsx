import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, waitForPull } from '../../../tests/interactions';
import { startWalk, takePhotos } from '../../../tests/steps/walkSteps';
import { launchSignedIn } from '../../../tests/TestPhone';

async function expireSessionDuringWalk() {
  const { server } = await launchSignedIn();
  await startWalk();
  server.tokenGeneration += 1;
  server.refuseRoute('POST /auth/refresh', 401, 'refresh_token_rejected');
  await takePhotos(1);
}

test('Finish waits for a photo in flight and the last segment', async () => {
  const { server, services } = await launchSignedIn();
  services.CameraPreview.takePhoto.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve('file:///cache/slow.jpg'), 2_000)),
  );
  await startWalk();
  await takePhotos(1);

  await pressButton('Finish');
  await advanceTime(2_000);

  const { walks, walkMedia } = server.project;
  expect(walkMedia.map(({ kind }) => kind)).toEqual(['audio', 'photo']);
  expect(server.listRequestBodies(`POST /walks/${walks[0].id}/finish`)).toMatchObject([
    { mediaIds: walkMedia.map(({ id }) => id) },
  ]);
});

test('a file that the server reports missing at Finish is uploaded again', async () => {
  const { server } = await launchSignedIn();
  await startWalk();
  await takePhotos(1);
  const [lostFile] = server.project.mediaFiles.splice(0);

  await pressButton('Finish');

  expect(server.project.mediaFiles).toContainEqual(lostFile);
});

test('capture stops when a teammate deletes the walk', async () => {
  const { server, services } = await launchSignedIn();
  await startWalk();
  await takePhotos(1);

  server.project.walks = [];
  await waitForPull();

  expect(screen.getByText('This walk is closed')).toBeOnTheScreen();
  expect(services.audioRecorder.isOpen).toBe(false);
});

test('Finish without content says what is missing', async () => {
  await launchSignedIn();
  await startWalk();

  await pressButton('Finish');

  expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
});

test('opening and closing capture leaves no walk and no recording', async () => {
  const { services } = await launchSignedIn();
  await startWalk();
  await advanceTime(2_000);

  await pressButton('Close camera');

  expect(screen.getByText('No walks yet')).toBeOnTheScreen();
  expect(services.fileStore.deletedTemporaryUris).toEqual(['file:///documents/recording-1.m4a']);
});

test('closing a walk that has only narration asks first', async () => {
  await launchSignedIn();
  await startWalk();
  await advanceTime(10_000);

  await pressButton('Close camera');

  expect(screen.getByText('Leave this walk?')).toBeOnTheScreen();
});

test('Save for later leaves a walk to resume, and releases the microphone and screen', async () => {
  const { services } = await launchSignedIn();
  await startWalk();
  await takePhotos(1);
  await pressButton('Close camera');

  await pressButton(/^Save for later/);

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(services.audioRecorder.isOpen).toBe(false);
  expect(services.wakeLock.isHeld).toBe(false);
});

test('a walk discarded offline uploads nothing', async () => {
  const phone = await launchSignedIn();
  await phone.setOnline(false);
  await startWalk();
  await takePhotos(1);
  await pressButton('Close camera');
  await pressButton('Discard walk');
  await pressButton('Discard walk');

  await phone.setOnline(true);

  expect(screen.getByText('No walks yet')).toBeOnTheScreen();
  expect(phone.server.listRequestBodies('POST /media')).toEqual([]);
});

test('unmounting saves the open segment', async () => {
  const phone = await launchSignedIn();
  await startWalk();
  await advanceTime(10_000);

  screen.unmount();
  await advanceTime();

  await phone.launchApp();
  expect(phone.server.project.walkMedia).toMatchObject([{ kind: 'audio' }]);
});

test('an expired session does not interrupt the walk', async () => {
  await expireSessionDuringWalk();

  await takePhotos(1);

  expect(screen.getByText('2 of 200 photos')).toBeOnTheScreen();
});

test('an expired session leads to sign-in once the walk is finished', async () => {
  await expireSessionDuringWalk();

  await pressButton('Finish');

  expect(screen.getByRole('button', { name: 'Sign in with your company' })).toBeOnTheScreen();
});
