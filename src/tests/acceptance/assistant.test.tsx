import { screen } from '@testing-library/react-native';

import { listConversations } from '../../api/endpoints/assistant';
import { createHttpClient } from '../../api/httpClient';
import { pressButton, pressControl } from '../interactions';
import { SLC_QUESTION } from '../records/assistant';
import { buildProject } from '../records/projects';
import { buildSheet } from '../records/sheets';
import {
  emitEvents,
  launchInNewChat,
  listQuestionRequests,
  sendQuestion,
} from '../steps/assistantSteps';

const SHEET_NUMBERS = ['FA-101', 'FA-102', 'FA-103', 'FA-104', 'FA-105', 'FA-106'];

async function askSlcQuestion() {
  const phone = await launchInNewChat();
  await sendQuestion(SLC_QUESTION);
  return phone;
}

async function selectSixSheets() {
  const sheets = SHEET_NUMBERS.map((sheetNumber) => buildSheet({ id: sheetNumber, sheetNumber }));
  const phone = await launchInNewChat({ projects: [buildProject({ sheets })] });
  await pressControl('radio', 'Advanced');
  await pressButton('Cedar Ridge Medical, Boise');
  for (const sheetNumber of SHEET_NUMBERS) {
    await pressControl('checkbox', new RegExp(`^${sheetNumber}`));
  }
  return phone;
}

test('acceptance 10: thinking streams before there is an answer', async () => {
  const phone = await askSlcQuestion();

  await emitEvents(
    phone,
    { name: 'thinking', delta: '37 is ' },
    { name: 'thinking', delta: '32 + 4 + 1.' },
  );

  expect(screen.getByRole('button', { name: 'Thinking…' })).toBeExpanded();
  expect(screen.getByText('37 is 32 + 4 + 1.')).toBeOnTheScreen();
});

test('acceptance 10: the answer streams below the thinking', async () => {
  const phone = await askSlcQuestion();
  await emitEvents(phone, { name: 'thinking', delta: 'Binary weights.' });

  await emitEvents(phone, { name: 'answer', delta: 'Turn on ' }, { name: 'answer', delta: '1, 3' });

  expect(screen.getByLabelText('Answer')).toHaveTextContent(/Binary weights\.Turn on 1, 3$/);
});

test('acceptance 10: a second client of the user lists the conversation', async () => {
  const { server, services } = await askSlcQuestion();
  const webClient = createHttpClient(services);
  webClient.defaults.headers.Authorization = `Bearer ${server.accessToken}`;

  const conversations = await listConversations(webClient);

  expect(conversations).toMatchObject([{ title: SLC_QUESTION }]);
});

test('acceptance 11: selecting 6 sheets is blocked at 5', async () => {
  await selectSixSheets();

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
  expect(screen.getByRole('checkbox', { name: /^FA-106/ })).not.toBeChecked();
  expect(screen.getByText(/^The assistant reads up to 5 sheets/)).toBeOnTheScreen();
});

test('acceptance 11: the question carries only the first 5 sheets', async () => {
  const phone = await selectSixSheets();
  await pressButton('Done');

  await sendQuestion('How many strobes?');

  expect(listQuestionRequests(phone)).toMatchObject([
    { body: { mode: 'advanced', projectId: 'project-1', sheetIds: SHEET_NUMBERS.slice(0, 5) } },
  ]);
});
