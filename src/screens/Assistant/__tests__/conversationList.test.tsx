import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../tests/interactions';
import { buildConversation } from '../../../tests/records/assistant';
import {
  emitEvents,
  launchInChat,
  launchInNewChat,
  launchOnAssistantTab,
  sendQuestion,
} from '../../../tests/steps/assistantSteps';
import { launchSignedIn } from '../../../tests/TestPhone';

test('a streamed conversation is readable after a restart without signal', async () => {
  const phone = await launchInNewChat();
  await sendQuestion('Strobe height?');
  await emitEvents(phone, { name: 'answer', delta: '80 to 96 inches.' }, { name: 'done' });
  await phone.setOnline(false);

  await phone.restartApp();

  await pressButton('Assistant');
  await pressButton(/^Strobe height/);
  expect(screen.getByText('80 to 96 inches.')).toBeOnTheScreen();
});

test('a conversation that was never opened loads when the signal returns', async () => {
  const phone = await launchOnAssistantTab();
  await phone.setOnline(false);
  await pressButton(/^Module address 37/);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  await phone.setOnline(true);

  expect(screen.getByText('Turn on switches 1, 3 and 6.')).toBeOnTheScreen();
});

test('the list shows a new name', async () => {
  await launchOnAssistantTab();
  await pressButton('Rename or delete Module address 37');
  await enterText('Name', ' Riser module ');

  await pressButton('Rename');

  expect(screen.getByRole('button', { name: /^Riser module,/ })).toBeOnTheScreen();
});

test('a failed rename keeps the typed name and shows the reason', async () => {
  const phone = await launchOnAssistantTab();
  await pressButton('Rename or delete Module address 37');
  await enterText('Name', 'Riser module');
  await phone.setOnline(false);

  await pressButton('Rename');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Riser module');
  expect(screen.getByText('Can’t reach the server. Check your signal.')).toBeOnTheScreen();
});

test('deleting a conversation also deletes its offline copy', async () => {
  const { services } = await launchInChat();
  await pressButton('Back');
  await pressButton('Rename or delete Module address 37');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(screen.getByText('No conversations yet')).toBeOnTheScreen();
  expect([...services.fileStore.files.values()].join()).not.toContain('Turn on switches');
});

test('a conversation that was deleted on the web says so', async () => {
  const { server } = await launchInChat();
  await pressButton('Back');
  server.conversations = [];

  await pressButton(/^Module address 37/);

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});

test('a first visit without signal lists the conversations', async () => {
  const phone = await launchSignedIn();
  phone.server.conversations = [buildConversation()];
  await phone.restartApp();
  await phone.setOnline(false);

  await pressButton('Assistant');

  expect(screen.getByText('Module address 37')).toBeOnTheScreen();
});

test('an empty list has no search field', async () => {
  await launchOnAssistantTab([]);

  expect(screen.queryByLabelText('Search conversations')).toBeNull();
});

test('an assistant that is not set up does not invite a question', async () => {
  const { server } = await launchSignedIn();
  server.routes['GET /assistant/status'] = () => ({ isConfigured: false });

  await pressButton('Assistant');

  expect(screen.getByText('Your office has not set up the assistant yet.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Ask /)).toBeNull();
});
