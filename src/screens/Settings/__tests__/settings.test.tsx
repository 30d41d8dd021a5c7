import { screen } from '@testing-library/react-native';

import {
  buildCacheDirectory,
  buildMediaDirectory,
  buildMediaPath,
} from '../../../storage/storagePaths';
import { pressButton, pressControl } from '../../../tests/interactions';
import { buildProject } from '../../../tests/records/projects';
import { LEAD, TECH } from '../../../tests/records/users';
import { launchWithUnsentWork } from '../../../tests/steps/taskSteps';
import { launchSignedIn, type TestPhone } from '../../../tests/TestPhone';

async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

async function signInAs(phone: TestPhone, user: typeof LEAD) {
  phone.server.user = user;
  await phone.setOnline(true);
  await pressButton('Sign in with your company');
}

test('the biometric toggle is hidden without hardware', async () => {
  const { services } = await launchSignedIn();
  services.biometrics.hardware = null;

  await pressButton('Settings');

  expect(screen.queryByRole('switch')).toBeNull();
});

test('the theme survives a restart', async () => {
  const phone = await launchSignedIn();
  await pressButton('Settings');
  await pressControl('radio', 'Dark');

  await phone.restartApp();

  await pressButton('Settings');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('Sync now pulls at once', async () => {
  const { server } = await launchSignedIn();
  await pressButton('Settings');
  server.project.name = 'Cedar Ridge East';

  await pressButton('Sync now');

  await pressButton('Projects');
  expect(screen.getByText('Cedar Ridge East')).toBeOnTheScreen();
});

test('freeing space deletes uploaded media and keeps unsent media', async () => {
  const projects = [buildProject({ mediaFiles: [{ id: 'uploaded', kind: 'photo' }] })];
  const { fileStore } = (await launchSignedIn({ projects })).services;
  const unsentPath = buildMediaPath(LEAD.id, 'unsent', 'photo');
  await fileStore.writeFile(buildMediaPath(LEAD.id, 'uploaded', 'photo'), 'photo');
  await fileStore.writeFile(unsentPath, 'photo');
  await pressButton('Settings');
  await pressButton('Storage used');

  await pressButton('Free up space');

  expect(fileStore.listPaths(buildMediaDirectory(LEAD.id))).toEqual([unsentPath]);
});

test('signing out warns with the count of unsent items', async () => {
  await launchWithUnsentWork();
  await pressButton('Back');
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(screen.getByText(/You have 1 unsent item\./)).toBeOnTheScreen();
});

test('signing out clears the tokens and the caches', async () => {
  const { services } = await launchSignedIn();

  await signOut();

  expect(services.secureStorage.secrets.size).toBe(0);
  expect(services.fileStore.listPaths(buildCacheDirectory(LEAD.id))).toEqual([]);
});

test('the next user neither sees nor sends unsent work', async () => {
  const phone = await launchWithUnsentWork();
  await pressButton('Back');
  await signOut();

  await signInAs(phone, TECH);

  expect(screen.getByText('1 task')).toBeOnTheScreen();
  expect(phone.server.project.tasks[0].done).toBe(false);
});

test('unsent work is sent when its author signs in again', async () => {
  const phone = await launchWithUnsentWork();
  await pressButton('Back');
  await signOut();

  await signInAs(phone, LEAD);

  expect(phone.server.project.tasks[0].done).toBe(true);
});
