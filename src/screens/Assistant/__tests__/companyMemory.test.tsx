import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../../../tests/interactions';
import { TECH } from '../../../tests/records/users';
import { launchInChat, launchOnAssistantTab } from '../../../tests/steps/assistantSteps';

const SAVE_LABEL = 'Save as a standard or AHJ note';

test('a lead saves a line of an answer as an AHJ note', async () => {
  const { server } = await launchInChat({
    text: 'Two things:\n\n- Boise asks for a **red** lock.',
  });
  await pressButton(SAVE_LABEL);
  await pressControl('radio', 'AHJ note');
  await pressButton('Boise asks for a red lock.');

  await pressButton('Save');

  expect(server.companyMemory).toMatchObject([
    { kind: 'ahj_note', text: 'Boise asks for a red lock.' },
  ]);
});

test('a tech is not offered to save a line', async () => {
  await launchInChat({}, { user: TECH });

  expect(screen.getByLabelText('Answer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: SAVE_LABEL })).toBeNull();
});

test('a standard of only whitespace is rejected', async () => {
  await launchInChat();
  await pressButton(SAVE_LABEL);
  await enterText('What to remember', ' \n');

  await pressButton('Save');

  expect(screen.getByText('Write it down first.')).toBeOnTheScreen();
});

test('the list shows a standard after it is saved', async () => {
  await launchOnAssistantTab();
  await pressButton(/^Company memory/);
  await pressButton('Add a standard or note');
  await enterText('What to remember', 'Wire every SLC as Class A.');

  await pressButton('Save');

  expect(screen.getByText('Wire every SLC as Class A.')).toBeOnTheScreen();
});

test('a first visit without signal lists the standards', async () => {
  const phone = await launchInChat();
  await pressButton(SAVE_LABEL);
  await enterText('What to remember', 'Wire every SLC as Class A.');
  await pressButton('Save');
  await pressButton('Back');
  await phone.setOnline(false);

  await pressButton(/^Company memory/);

  expect(screen.getByText('Wire every SLC as Class A.')).toBeOnTheScreen();
});
