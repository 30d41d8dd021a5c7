import { screen } from '@testing-library/react-native';

import type { ProjectData } from '../../../domain/projectData';
import { buildMediaDirectory } from '../../../storage/storagePaths';
import {
  advanceTime,
  chooseOption,
  enterText,
  openProjectTab,
  pressButton,
  waitForPull,
} from '../../../tests/interactions';
import { buildDailyLog } from '../../../tests/records/dailyLogs';
import { buildMarkerEvent } from '../../../tests/records/markers';
import { buildProject } from '../../../tests/records/projects';
import { LEAD, TECH } from '../../../tests/records/users';
import { launchOnProjectTab, launchSignedIn, type TestPhone } from '../../../tests/TestPhone';

async function openNewLog() {
  await openProjectTab('Logs');
  await pressButton('New log');
}

async function launchOnNewLog(fields: Partial<ProjectData> = {}) {
  const phone = await launchSignedIn({ projects: [buildProject(fields)] });
  await openNewLog();
  return phone;
}

async function launchOnLog({ user = LEAD, authorId = LEAD.id } = {}) {
  const dailyLogs = [buildDailyLog({ authorId })];
  const phone = await launchOnProjectTab('Logs', { dailyLogs }, user);
  await pressButton(/^Yesterday/);
  return phone;
}

function listMediaPaths({ services }: TestPhone) {
  return services.fileStore.listPaths(buildMediaDirectory(LEAD.id));
}

test('a new log starts from the local date and the last crew count', async () => {
  const { server } = await launchOnNewLog({ dailyLogs: [buildDailyLog({ crewCount: 6 })] });

  await pressButton('Save');

  expect(server.project.dailyLogs[1]).toMatchObject({ date: '2027-01-08', crewCount: 6 });
});

test('a log saved offline is listed as waiting', async () => {
  const phone = await launchOnNewLog();
  await phone.setOnline(false);

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Today.*Waiting$/ })).toBeOnTheScreen();
});

test('Save sends each field and uploads the photos', async () => {
  const { server } = await launchOnNewLog();
  await enterText('Date', '2027-01-05');
  await pressButton('Increase crew');
  await enterText('Weather', 'Hazy ');
  await enterText('Notes', 'Lift was late.');
  await pressButton('Take a photo');

  await pressButton('Save');

  const photoKeys = [server.project.mediaFiles[0].id];
  expect(server.project.dailyLogs).toMatchObject([
    { date: '2027-01-05', crewCount: 2, weather: 'Hazy', notes: 'Lift was late.', photoKeys },
  ]);
});

test('a picked condition keeps the typed temperature', async () => {
  await launchOnNewLog();
  await enterText('Weather', 'Clear, 28°F');
  await chooseOption('Conditions', 'Light snow');

  expect(screen.getByLabelText('Weather')).toHaveDisplayValue('Light snow, 28°F');
});

test('the day’s marker updates are added to the notes as a line', async () => {
  const { server } = await launchOnNewLog({ markerEvents: [buildMarkerEvent()] });
  await enterText('Notes', 'Lift was late.');
  await pressButton('Add to notes');

  await pressButton('Save');

  expect(server.project.dailyLogs[0].notes).toBe('Lift was late.\nMarker updates: 1 box set.');
});

test('notes over the limit cannot be saved', async () => {
  await launchOnNewLog();

  await enterText('Notes', 'x'.repeat(10_001));

  expect(screen.getByText('The limit is 10,000 characters. Remove 1.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('unsaved notes and photos survive a restart', async () => {
  const phone = await launchOnNewLog();
  await enterText('Notes', 'Lift was late.');
  await pressButton('Choose from library');

  await phone.restartApp();

  await openNewLog();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Lift was late.');
  expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

test('a photo removed in a discarded edit is still uploaded', async () => {
  const phone = await launchOnNewLog();
  await phone.setOnline(false);
  await pressButton('Take a photo');
  await pressButton('Save');
  await pressButton(/^Today/);
  await pressButton('Edit log');
  await pressButton('Remove photo 1');
  await pressButton('Discard draft');
  await pressButton('Discard');

  await phone.setOnline(true);

  expect(phone.server.project.mediaFiles).toHaveLength(1);
});

test('Discard draft deletes the files of its photos', async () => {
  const phone = await launchOnNewLog();
  await pressButton('Take a photo');
  await pressButton('Discard draft');

  await pressButton('Discard');

  expect(listMediaPaths(phone)).toEqual([]);
});

test.each([true, false])('Discard draft keeps a saved photo when isOnline=%s', async (isOnline) => {
  const phone = await launchOnNewLog();
  await phone.setOnline(isOnline);
  await pressButton('Take a photo');
  await pressButton('Save');
  await pressButton(/^Today/);
  await pressButton('Edit log');
  await enterText('Weather', 'Hazy');
  await pressButton('Discard draft');

  await pressButton('Discard');

  expect(listMediaPaths(phone)).toHaveLength(1);
});

test('an import that outlasts Discard draft does not bring back a deleted photo', async () => {
  const { services } = await launchOnNewLog();
  await pressButton('Take a photo');
  services.photoResizer.resizePhoto = (uri) =>
    new Promise((resolve) => setTimeout(resolve, 5_000, uri));
  await pressButton('Choose from library');
  await pressButton('Discard draft');
  await pressButton('Discard');

  await advanceTime(5_000);

  expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(1);
});

test('removing a photo from a reopened draft deletes its file', async () => {
  const phone = await launchOnNewLog();
  await pressButton('Take a photo');
  await phone.restartApp();
  await openNewLog();

  await pressButton('Remove photo 1');

  expect(listMediaPaths(phone)).toEqual([]);
});

test('Discard draft returns to the saved log', async () => {
  await launchOnLog();
  await pressButton('Edit log');
  await enterText('Weather', 'Hazy');
  await pressButton('Discard draft');

  await pressButton('Discard');

  expect(screen.getByLabelText('Weather')).toHaveDisplayValue('Light snow, 28°F');
});

test('the camera notice goes away on return from the settings that allowed it', async () => {
  const phone = await launchOnNewLog();
  phone.services.permissions.deniedNames.add('camera');
  await pressButton('Take a photo');
  await pressButton('Open settings');
  phone.services.permissions.deniedNames.clear();

  await phone.changeAppState('active');

  expect(screen.queryByText('Camera is off')).toBeNull();
});

test('the author edits a log', async () => {
  const { server } = await launchOnLog();
  await pressButton('Edit log');
  await enterText('Crew count', '12');

  await pressButton('Save');

  expect(server.project.dailyLogs).toEqual([buildDailyLog({ crewCount: 12 })]);
});

test('an edit to a log that a teammate deleted meanwhile is saved as a new log', async () => {
  const { server } = await launchOnLog();
  await pressButton('Edit log');
  await enterText('Notes', 'Lift was late.');
  server.project.dailyLogs = [];
  await waitForPull();

  await pressButton('Save');

  expect(server.project.dailyLogs).toMatchObject([{ date: '2027-01-07', notes: 'Lift was late.' }]);
});

test('a lead deletes the log of a tech', async () => {
  const { server } = await launchOnLog({ authorId: TECH.id });
  await pressButton('Delete log');

  await pressButton('Delete');

  expect(server.project.dailyLogs).toEqual([]);
  expect(screen.getByText('No daily logs yet')).toBeOnTheScreen();
});

test('a lead cannot edit the log of another', async () => {
  await launchOnLog({ authorId: TECH.id });

  expect(screen.queryByRole('button', { name: 'Edit log' })).toBeNull();
});

test('a tech cannot delete the log of another', async () => {
  await launchOnLog({ user: TECH });

  expect(screen.queryByRole('button', { name: 'Delete log' })).toBeNull();
});

test('a second log for one day can be replaced by an edit of the first', async () => {
  const dailyLogs = [buildDailyLog({ date: '2027-01-08', authorId: LEAD.id })];
  const { server } = await launchOnNewLog({ dailyLogs });
  await pressButton('Edit that log');
  await enterText('Notes', 'Inspector came at 3.');

  await pressButton('Save');

  expect(server.project.dailyLogs).toMatchObject([{ notes: 'Inspector came at 3.' }]);
});

test('the log of another user for the same day is not offered', async () => {
  await launchOnNewLog({ dailyLogs: [buildDailyLog({ date: '2027-01-08', authorId: TECH.id })] });

  expect(screen.queryByText('Edit that log')).toBeNull();
});
