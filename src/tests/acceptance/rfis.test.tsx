import { screen } from '@testing-library/react-native';

import { pressButton } from '../interactions';
import { TECH } from '../records/users';
import { launchOnRfiDetail } from '../steps/rfiSteps';

test('acceptance 8: Email is unavailable to a tech', async () => {
  await launchOnRfiDetail({}, TECH);

  expect(screen.getByRole('button', { name: 'Email' })).toBeDisabled();
  expect(screen.getByText('Only a lead or PM can email an RFI.')).toBeOnTheScreen();
});

test('acceptance 8: Send is disabled for a lead with 0 recipients', async () => {
  await launchOnRfiDetail();

  await pressButton('Email');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Pick at least one recipient.')).toBeOnTheScreen();
});

test('acceptance 9: a response with no text and no photo is rejected', async () => {
  const { server } = await launchOnRfiDetail();
  await pressButton('Respond');

  await pressButton('Save');

  expect(screen.getByText('Write a response or add a photo.')).toBeOnTheScreen();
  expect(server.project.rfiResponses).toEqual([]);
});
