import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../../../tests/interactions';
import { buildConversation, SLC_QUESTION } from '../../../tests/records/assistant';
import { assistantRoutes } from '../../../tests/server/assistantRoutes';
import { Refusal } from '../../../tests/server/routeTable';
import {
  emitEvents,
  launchInChat,
  launchInNewChat,
  launchOnAssistantTab,
  listQuestionRequests,
  sendQuestion,
} from '../../../tests/steps/assistantSteps';

const QUESTION_ROUTE = 'POST /conversations/:id/messages';

async function launchInAdvancedChat() {
  const scope = { mode: 'advanced' as const, projectId: 'project-1', sheetIds: ['deleted-sheet'] };
  const phone = await launchOnAssistantTab([buildConversation({}, scope)]);
  await pressButton(/^Module address 37/);
  return phone;
}

test('a suggestion fills in the question', async () => {
  await launchInNewChat();

  await pressButton(SLC_QUESTION);

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(SLC_QUESTION);
});

test('a typed question survives a restart', async () => {
  const phone = await launchInNewChat();
  await enterText('Your question', 'Strobe height?');

  await phone.restartApp();

  await pressButton('Assistant');
  await pressButton('Ask a question');
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Strobe height?');
});

test('a new conversation starts empty after a question was sent', async () => {
  await launchInNewChat();
  await sendQuestion('Strobe height?');

  await pressButton('New conversation');

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  expect(screen.getByText('Try asking')).toBeOnTheScreen();
});

test('offline, Send is disabled and the calculators are offered', async () => {
  const phone = await launchInNewChat();
  await enterText('Your question', 'Strobe height?');

  await phone.setOnline(false);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Calculators' })).toBeOnTheScreen();
});

test('without a model the chat says that the office has not set it up', async () => {
  const { server } = await launchOnAssistantTab();
  server.routes['GET /assistant/status'] = () => ({ isConfigured: false });

  await pressButton(/^Module address 37/);

  expect(screen.getByText('Your office has not set up the assistant yet.')).toBeOnTheScreen();
});

test('a refused question stays in the field with the reason', async () => {
  const { server } = await launchInChat();
  server.refuseRoute(QUESTION_ROUTE, 429, 'rate_limited');

  await sendQuestion('And 38?');

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('And 38?');
  expect(screen.getByText(/^That was a lot at once/)).toBeOnTheScreen();
});

test('editing a refused question removes the reason', async () => {
  const { server } = await launchInChat();
  server.refuseRoute(QUESTION_ROUTE, 429, 'rate_limited');
  await sendQuestion('And 38?');

  await enterText('Your question', 'And 39?');

  expect(screen.queryByText(/^That was a lot at once/)).toBeNull();
});

test('sending again after a failure repeats the same request', async () => {
  const phone = await launchInNewChat();
  phone.server.refuseRoute(QUESTION_ROUTE, 503, 'service_unavailable');
  await sendQuestion('Strobe height?');

  await pressButton('Send');

  const [firstRequest, secondRequest] = listQuestionRequests(phone);
  expect(secondRequest).toEqual(firstRequest);
});

test('a question whose response was lost leaves the field once its answer streams', async () => {
  const phone = await launchInChat();
  phone.server.routes[QUESTION_ROUTE] = (request) => {
    assistantRoutes[QUESTION_ROUTE](request);
    throw new Refusal(503, 'service_unavailable');
  };
  await sendQuestion('And 38?');

  await emitEvents(phone, { name: 'answer', delta: '2, 3 and 6.' });

  expect(screen.getByText('And 38?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
});

test('a question over the length limit is not sent', async () => {
  const phone = await launchInNewChat();

  await sendQuestion('x'.repeat(10_001));

  expect(screen.getByText('The limit is 10,000 characters. Remove 1.')).toBeOnTheScreen();
  expect(listQuestionRequests(phone)).toEqual([]);
});

test('sending in Advanced mode without a project asks for one', async () => {
  const phone = await launchInNewChat();
  await pressControl('radio', 'Advanced');
  await pressButton('Close');

  await sendQuestion('How many strobes?');

  expect(screen.getByRole('heading', { name: 'Pick a project' })).toBeOnTheScreen();
  expect(listQuestionRequests(phone)).toEqual([]);
});

test('a follow-up keeps the project and omits a deleted sheet', async () => {
  const phone = await launchInAdvancedChat();

  await sendQuestion('And level 2?');

  expect(listQuestionRequests(phone)).toMatchObject([
    { body: { mode: 'advanced', projectId: 'project-1', sheetIds: [] } },
  ]);
});

test('Standard mode sends no project', async () => {
  const phone = await launchInAdvancedChat();
  await pressControl('radio', 'Standard');

  await sendQuestion('Strobe height?');

  expect(listQuestionRequests(phone)).toMatchObject([
    { body: { mode: 'standard', projectId: null } },
  ]);
});
