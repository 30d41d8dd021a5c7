import { screen } from '@testing-library/react-native';

import { enterText } from '../../../tests/interactions';
import { buildProject } from '../../../tests/records/projects';
import { buildTask } from '../../../tests/records/tasks';
import { launchSignedIn, TestPhone } from '../../../tests/TestPhone';

test('a card counts only open tasks', async () => {
  const tasks = [buildTask(), buildTask({ id: 'task-2', done: true })];

  await launchSignedIn({ projects: [buildProject({ tasks })] });

  expect(screen.getByText('1 task')).toBeOnTheScreen();
});

test('search matches the site city', async () => {
  const garage = buildProject({
    id: 'project-2',
    name: 'Harbor Point Garage',
    siteCity: 'Meridian',
  });
  await launchSignedIn({ projects: [buildProject(), garage] });

  await enterText('Search projects', 'merid');

  expect(screen.getByText('Harbor Point Garage')).toBeOnTheScreen();
  expect(screen.queryByText('Cedar Ridge Medical')).toBeNull();
});

test('a user without projects is told to ask the office', async () => {
  await launchSignedIn({ projects: [] });

  expect(screen.getByText('No projects assigned yet — ask your office.')).toBeOnTheScreen();
});

test('a cold start without signal shows the stored projects', async () => {
  const phone = await launchSignedIn();
  await phone.setOnline(false);

  await phone.restartApp();

  expect(screen.getByText('Cedar Ridge Medical')).toBeOnTheScreen();
  expect(screen.getByText('On this phone')).toBeOnTheScreen();
});

test('a 403 says that the content is not available', async () => {
  const phone = new TestPhone();
  await phone.storeSession();
  phone.server.isForbidden = true;

  await phone.launchApp();

  expect(screen.getByText('Not available to your company.')).toBeOnTheScreen();
});
