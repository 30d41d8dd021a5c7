import { screen } from '@testing-library/react-native';

import { pressButton } from '../interactions';
import { LEAD } from '../records/users';
import { TestPhone } from '../TestPhone';

test('acceptance 1: signing in to an inactive company shows the message and no projects', async () => {
  const phone = new TestPhone({ user: { ...LEAD, company: { ...LEAD.company, active: false } } });
  await phone.launchApp();

  await pressButton('Sign in with your company');

  expect(screen.getByText('Your company account is not active')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  expect(screen.queryByText('Cedar Ridge Medical')).toBeNull();
});
