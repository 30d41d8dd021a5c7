import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl } from '../../../tests/interactions';
import { buildMarker } from '../../../tests/records/markers';
import { buildProject } from '../../../tests/records/projects';
import { TECH } from '../../../tests/records/users';
import {
  buildReport,
  buildUnfinishedWalk,
  buildWalk,
  buildWalkMedia,
} from '../../../tests/records/walks';
import { launchOnReport, openReport } from '../../../tests/steps/reportSteps';
import { waitForReport } from '../../../tests/steps/walkSteps';
import { launchSignedIn } from '../../../tests/TestPhone';

const buildFailedWalk = (draftFailureCount: number) =>
  buildUnfinishedWalk({ status: 'failed', draftFailureCount });

function launchWithMissingFile(options = {}) {
  const walk = buildUnfinishedWalk({ status: 'uploading', missingMediaIds: ['photo-1'] });
  return launchOnReport({ ...options, walk, project: { walkMedia: [buildWalkMedia()] } });
}

test('a drafting walk is polled every 3 seconds', async () => {
  const walk = buildUnfinishedWalk({ status: 'drafting' });
  const { server } = await launchSignedIn({ projects: [buildProject({ walks: [walk] })] });
  const getWalk = jest.fn(() => walk);
  server.routes['GET /walks/:id'] = getWalk;
  await openReport();
  getWalk.mockClear();

  await advanceTime(9_000);

  expect(getWalk).toHaveBeenCalledTimes(3);
});

test('the report appears once a poll finds it ready', async () => {
  await launchOnReport({ walk: buildUnfinishedWalk({ status: 'drafting' }) });

  await advanceTime(3_000);

  expect(screen.getByText('Wire is pulled to the last box.')).toBeOnTheScreen();
});

test('a ready walk is not polled', async () => {
  const { server } = await launchOnReport();

  await advanceTime(10_000);

  expect(server.listRequestBodies('GET /walks/walk-1')).toEqual([]);
});

test('a report reads after a restart without signal', async () => {
  const phone = await launchOnReport();
  await phone.setOnline(false);

  await phone.restartApp();

  await openReport();
  expect(screen.getByText('Wire is pulled to the last box.')).toBeOnTheScreen();
});

test('the author continues without a file that is missing on the phone too', async () => {
  await launchWithMissingFile();

  await pressButton('Continue without it');

  expect(screen.getByText('Writing the report')).toBeOnTheScreen();
});

test('a teammate waits for a missing file and cannot drop it', async () => {
  await launchWithMissingFile({ user: TECH });

  expect(screen.getByText('1 pending item')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue without it' })).toBeNull();
});

test('Try again drafts a failed report', async () => {
  await launchOnReport({ walk: buildFailedWalk(1) });

  await pressButton('Try again');

  await waitForReport();
  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

test('two failures do not offer the manual report', async () => {
  await launchOnReport({ walk: buildFailedWalk(2) });

  expect(screen.queryByRole('button', { name: 'Write it myself' })).toBeNull();
});

test('after three failures a manual report starts with the photos under their tags', async () => {
  const walkMedia = [buildWalkMedia({ locationTag: 'Stair 2' })];
  const { server } = await launchOnReport({ walk: buildFailedWalk(3), project: { walkMedia } });
  await pressButton('Write it myself');

  await pressButton('Save');

  expect(server.project.walks[0].report?.sections).toMatchObject([
    { heading: 'Stair 2', photos: [{ mediaId: 'photo-1' }] },
  ]);
});

test('a report of 200 photos mounts only those near the screen', async () => {
  const photoIds = Array.from({ length: 200 }, (_, index) => `photo-${index}`);

  await launchOnReport({ walk: buildWalk({ report: buildReport(photoIds) }) });

  expect(screen.getAllByLabelText(/^Open photo \d+ of 200/).length).toBeLessThan(60);
});

test('a device label in the text opens its marker', async () => {
  const walk = buildWalk({ report: { ...buildReport(), summary: 'Cable for L2D004 is coiled.' } });
  await launchOnReport({ walk, project: { markers: [buildMarker()] } });

  await pressControl('link', 'L2D004');

  expect(screen.getByRole('heading', { name: 'L2D004' })).toBeOnTheScreen();
});

test('Share PDF hands the share sheet a file named after the report', async () => {
  const walk = buildWalk({ report: { ...buildReport(), title: 'Level 2 rough-in: ../east' } });
  const { services } = await launchOnReport({ walk });

  await pressButton('Share PDF');

  expect(services.shareSheet.sharePdf).toHaveBeenCalledWith(
    expect.stringMatching(/\/viewed\/Level 2 rough-in east\.pdf$/),
    'Level 2 rough-in: ../east',
  );
});

test('a lead deletes the walk of a tech', async () => {
  const { server } = await launchOnReport({ walk: buildWalk({ authorId: TECH.id }) });
  await pressButton('Delete walk');

  await pressButton('Delete');

  expect(server.project.walks).toEqual([]);
  expect(screen.queryByText('Walk report')).toBeNull();
});

test('a tech can neither edit nor delete the walk of another', async () => {
  await launchOnReport({ user: TECH });

  expect(screen.queryAllByRole('button', { name: /^(Edit|Delete walk)$/ })).toEqual([]);
});
