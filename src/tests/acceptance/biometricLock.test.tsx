import { screen } from '@testing-library/react-native';

import { launchWithLock } from '../steps/lockSteps';

test('acceptance 12: a relaunch prompts for face unlock before any content is shown', async () => {
  const phone = await launchWithLock();

  await phone.restartApp();

  expect(phone.services.biometrics.isPrompting).toBe(true);
  expect(
    screen.queryByText(/Cedar Ridge|Northline|Luis/, { includeHiddenElements: true }),
  ).toBeNull();
});
