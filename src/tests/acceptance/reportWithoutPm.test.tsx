import { screen } from '@testing-library/react-native';

import { launchOnReport } from '../steps/reportSteps';

test('acceptance 7: with a ready report and no PM, Send to PM is disabled with an explanation', async () => {
  await launchOnReport({ project: { pmUserId: null, pmName: null } });

  expect(screen.getByText('Ready')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send to PM' })).toBeDisabled();
  expect(screen.getByText('This project has no PM. Ask your office to set one.')).toBeOnTheScreen();
});
