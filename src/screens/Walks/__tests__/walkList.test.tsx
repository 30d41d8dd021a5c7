import { screen } from '@testing-library/react-native';

import { openProjectTab, pressButton, pressControl } from '../../../tests/interactions';
import { TECH } from '../../../tests/records/users';
import { buildUnfinishedWalk, buildWalkMedia } from '../../../tests/records/walks';
import { startWalk, takePhotos, waitForReport } from '../../../tests/steps/walkSteps';
import { launchOnProjectTab, launchSignedIn } from '../../../tests/TestPhone';

async function restartDuringOfflineWalk() {
  const phone = await launchSignedIn();
  await phone.setOnline(false);
  await startWalk();
  await pressControl('switch', 'Narration');
  await takePhotos(2);
  await phone.restartApp();
  await openProjectTab('Walks');
}

test('after a crash, Resume continues the same walk', async () => {
  await restartDuringOfflineWalk();

  await pressButton('Resume');

  expect(screen.getByText('2 of 200 photos')).toBeOnTheScreen();
});

test('after a crash, Finish queues the walk with what was saved', async () => {
  await restartDuringOfflineWalk();

  await pressButton('Finish');

  expect(screen.getByText(/^2 pending items saved on this phone/)).toBeOnTheScreen();
});

test('a walk finished later ends at its last capture', async () => {
  const { server } = await launchOnProjectTab('Walks', {
    walks: [buildUnfinishedWalk()],
    walkMedia: [buildWalkMedia({ kind: 'audio', durationSeconds: 120 })],
  });

  await pressButton('Finish');

  expect(server.project.walks[0].endedAt).toBe(new Date(2027, 0, 8, 9, 32).toISOString());
});

test('an unfinished walk without media can be discarded', async () => {
  await launchOnProjectTab('Walks', { walks: [buildUnfinishedWalk()] });

  await pressButton('Discard');

  expect(screen.getByText('No walks yet')).toBeOnTheScreen();
});

test('a teammate’s walk in progress cannot be resumed', async () => {
  await launchOnProjectTab('Walks', { walks: [buildUnfinishedWalk({ authorId: TECH.id })] });

  expect(screen.getByText('In progress')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});

test('a file that neither the server nor the phone has is pointed out', async () => {
  await launchOnProjectTab('Walks', {
    walks: [buildUnfinishedWalk({ status: 'uploading', missingMediaIds: ['photo-1'] })],
    walkMedia: [buildWalkMedia()],
  });

  expect(screen.getByText(/^1 item can’t be uploaded/)).toBeOnTheScreen();
});

test('a report that is drafting becomes ready in the list', async () => {
  await launchOnProjectTab('Walks', { walks: [buildUnfinishedWalk({ status: 'drafting' })] });

  await waitForReport();

  expect(screen.getByText('Ready')).toBeOnTheScreen();
});
