import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  openProjectTab,
  pressButton,
  pressControl,
} from '../../../tests/interactions';
import { buildProject } from '../../../tests/records/projects';
import { buildUnfinishedWalk, buildWalkMedia } from '../../../tests/records/walks';
import { startWalk, takePhotos } from '../../../tests/steps/walkSteps';
import { launchSignedIn } from '../../../tests/TestPhone';

async function resumeWalk(walkMedia: ReturnType<typeof buildWalkMedia>[]) {
  await launchSignedIn({ projects: [buildProject({ walks: [buildUnfinishedWalk()], walkMedia })] });
  await openProjectTab('Walks');
  await pressButton('Resume');
}

async function removePhoto(photoNumber: number) {
  await pressButton(`Review photo ${photoNumber}`);
  await pressButton('Remove photo');
  await pressButton('Remove');
}

test('with signal, a photo uploads while the walk is still capturing', async () => {
  const { server } = await launchSignedIn();
  await startWalk();

  await takePhotos(1);

  expect(server.project.mediaFiles).toHaveLength(1);
  expect(server.project.walks).toMatchObject([{ status: 'capturing' }]);
});

test('the camera’s full-size file is deleted once the photo is saved', async () => {
  const { services } = await launchSignedIn();
  await startWalk();

  await takePhotos(1);

  expect(services.fileStore.deletedTemporaryUris).toEqual(['file:///cache/walk-photo.jpg']);
});

test('the shutter does not wait for the first GPS fix', async () => {
  const { server } = await launchSignedIn();
  await startWalk();

  await takePhotos(1);

  expect(server.project.walkMedia).toMatchObject([{ lat: null, lng: null }]);
});

test.each([
  ['a recent fix is saved with the photo', 10_000, 43.6],
  ['a fix older than 5 minutes is left out', 301_000, null],
])('%s', async (_, fixAgeMs, expectedLat) => {
  const { server, services } = await launchSignedIn();
  await startWalk();
  await pressControl('switch', 'Narration');
  services.positionTracker.reportFix(43.6, -116.2);
  await advanceTime(fixAgeMs);

  await takePhotos(1);

  expect(server.project.walkMedia).toMatchObject([{ lat: expectedLat }]);
});

test('a location tag applies to the photos that follow', async () => {
  const { server } = await launchSignedIn();
  await startWalk();
  await takePhotos(1);
  await pressButton('Tag a location');
  await enterText('Location of the next photos', ' Stair 2 ');
  await pressButton('Use this location');

  await takePhotos(1);

  expect(server.project.walkMedia.map(({ locationTag }) => locationTag)).toEqual(['', 'Stair 2']);
});

test('the flashlight switch lights the torch', async () => {
  await launchSignedIn();
  await startWalk();

  await pressControl('switch', 'Flashlight');

  expect(screen.getByLabelText('Camera with torch')).toBeOnTheScreen();
});

test('a photo removed offline is never uploaded', async () => {
  const phone = await launchSignedIn();
  await phone.setOnline(false);
  await startWalk();
  await takePhotos(2);
  await removePhoto(1);

  await phone.setOnline(true);

  expect(screen.getByText('1 of 200 photos')).toBeOnTheScreen();
  expect(phone.server.listRequestBodies('POST /media')).toHaveLength(1);
});

test('the shutter works again after a failed capture', async () => {
  const { services } = await launchSignedIn();
  services.CameraPreview.takePhoto.mockRejectedValueOnce(new Error('Simulated camera failure'));
  await startWalk();

  await takePhotos(2);

  expect(screen.getByText('Photo not taken')).toBeOnTheScreen();
  expect(screen.getByText('1 of 200 photos')).toBeOnTheScreen();
});

test('photo 201 is blocked', async () => {
  await resumeWalk(Array.from({ length: 199 }, (_, index) => buildWalkMedia({ id: `${index}` })));

  await takePhotos(2);

  expect(screen.getByText('200 of 200 photos')).toBeOnTheScreen();
  expect(screen.getByText(/^A walk holds up to 200 photos\./)).toBeOnTheScreen();
});

test('photos continue after 60 minutes of narration', async () => {
  await resumeWalk([buildWalkMedia({ kind: 'audio', durationSeconds: 3600 })]);

  await takePhotos(1);

  expect(screen.getByText('1 of 200 photos')).toBeOnTheScreen();
  expect(screen.getByText(/^Narration stopped at 60 minutes/)).toBeOnTheScreen();
});
