import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../../tests/interactions';
import { buildAnswer } from '../../../tests/records/assistant';
import { emitEvents, launchInChat } from '../../../tests/steps/assistantSteps';

const SOURCE = { title: 'Install sheet', url: 'https://maker.example/module.pdf' };

function launchMidAnswer() {
  return launchInChat({ status: 'streaming', thinking: 'Binary weights.', text: 'Turn on' });
}

async function launchWithMissedEvent() {
  const phone = await launchMidAnswer();
  phone.services.assistantSocket.isInterrupted = true;
  await emitEvents(phone, { name: 'answer', delta: ' 1, 3' });
  return phone;
}

test('reconnecting fetches the missed text', async () => {
  const { services } = await launchWithMissedEvent();

  act(() => services.assistantSocket.reconnectClients());

  await advanceTime();
  expect(screen.getByText('Turn on 1, 3')).toBeOnTheScreen();
});

test('foregrounding fetches the missed text', async () => {
  const phone = await launchWithMissedEvent();

  await phone.changeAppState('active');
  expect(screen.getByText('Turn on 1, 3')).toBeOnTheScreen();
});

test('a sequence gap neither loses nor repeats text', async () => {
  const phone = await launchWithMissedEvent();
  phone.services.assistantSocket.isInterrupted = false;

  await emitEvents(phone, { name: 'answer', delta: ' and' }, { name: 'answer', delta: ' 6.' });

  expect(screen.getByText('Turn on 1, 3 and 6.')).toBeOnTheScreen();
});

test('polling continues an answer when the socket delivers nothing', async () => {
  await launchWithMissedEvent();

  await advanceTime(5_000);

  expect(screen.getByText('Turn on 1, 3')).toBeOnTheScreen();
});

test('a slow response does not overwrite newer events', async () => {
  const phone = await launchMidAnswer();
  const staleDetail = JSON.parse(JSON.stringify(phone.server.conversations[0]));
  phone.server.routes['GET /conversations/:id'] = () => staleDetail;
  phone.server.delayMs = 1_000;
  act(() => phone.services.assistantSocket.reconnectClients());
  await advanceTime();

  await emitEvents(phone, { name: 'answer', delta: ' 6.' }, { name: 'done' });

  await advanceTime(1_000);
  expect(screen.getByText('Turn on 6.')).toBeOnTheScreen();
});

test('events arrive again after the server disconnects an expired token', async () => {
  const phone = await launchMidAnswer();
  phone.server.tokenGeneration += 1;
  phone.services.assistantSocket.disconnectClients();
  await advanceTime();

  await emitEvents(phone, { name: 'answer', delta: ' 6.' });

  expect(screen.getByText('Turn on 6.')).toBeOnTheScreen();
});

test('an answer that was started on the web appears in the open chat', async () => {
  const phone = await launchInChat();
  const webAnswer = buildAnswer({ id: 'answer-2', status: 'streaming', text: '' });
  phone.server.conversations[0].messages.push(webAnswer);

  await emitEvents(phone, { name: 'answer', delta: 'Use 14 AWG.' });

  expect(screen.getByText('Use 14 AWG.')).toBeOnTheScreen();
});

test('a failed stream keeps the partial answer and says that it is incomplete', async () => {
  const phone = await launchMidAnswer();

  await emitEvents(phone, { name: 'error' });

  expect(screen.getByText('Turn on')).toBeOnTheScreen();
  expect(screen.getByText('The answer was interrupted')).toBeOnTheScreen();
});

test('losing the signal keeps the partial answer and offers a retry', async () => {
  const phone = await launchMidAnswer();

  await phone.setOnline(false);

  expect(screen.getByText('Turn on')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('Try again replaces a failed answer', async () => {
  const phone = await launchInChat({ status: 'failed', text: 'Turn on' });

  await pressButton('Try again');

  await emitEvents(phone, { name: 'answer', delta: 'Switches 1, 3 and 6.' });
  expect(screen.getByLabelText('Answer')).toHaveTextContent('Switches 1, 3 and 6.');
});

test('Stop keeps the text so far', async () => {
  await launchMidAnswer();

  await pressButton('Stop');

  expect(screen.getByText('Turn on')).toBeOnTheScreen();
  expect(screen.getByText('You stopped this answer')).toBeOnTheScreen();
});

test('an answer completes while storage is full', async () => {
  const phone = await launchMidAnswer();
  phone.services.fileStore.failsWrites = true;

  await emitEvents(phone, { name: 'done' });

  expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

test('a collapsed thinking panel stays collapsed as thinking continues', async () => {
  const phone = await launchInChat({ status: 'streaming', thinking: 'Binary', text: '' });
  await pressButton('Thinking…');

  await emitEvents(phone, { name: 'thinking', delta: ' weights.' });

  expect(screen.queryByText(/^Binary/)).toBeNull();
});

test('a source opens in the browser', async () => {
  const phone = await launchMidAnswer();
  await emitEvents(phone, { name: 'sources', sources: [SOURCE], webSearch: 'succeeded' });

  await pressButton('Install sheet, maker.example');

  expect(screen.getByText('Searched the web · 1 source')).toBeOnTheScreen();
  expect(phone.services.systemBrowser.openLink).toHaveBeenCalledWith(SOURCE.url);
});

test('a failed web search is shown', async () => {
  await launchInChat({ webSearch: 'failed' });

  expect(screen.getByText('Couldn’t search the web')).toBeOnTheScreen();
});

test('leaving the chat closes the socket', async () => {
  const { services } = await launchInChat();

  await pressButton('Back');

  expect(services.assistantSocket.listeners.size).toBe(0);
});
