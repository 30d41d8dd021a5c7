import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  pressButton,
  waitForStatusPoll,
} from '../../../tests/interactions';
import { TECH } from '../../../tests/records/users';
import { buildWalk } from '../../../tests/records/walks';
import { launchOnReport } from '../../../tests/steps/reportSteps';

const SEND_ROUTE = 'POST /walks/:id/send';
const SEND_LINE = 'POST /walks/walk-1/send';
const SAVE_ROUTE = 'PUT /walks/:id/report';

const getSendButton = () => screen.getByRole('button', { name: 'Send to PM' });

async function editSummary(closingButtonName: 'Save' | 'Back') {
  await pressButton('Edit');
  await enterText('Summary', 'Ready for cover.');
  await pressButton(closingButtonName);
}

test('the confirmation shows only once the server reports the email as sent', async () => {
  const { server } = await launchOnReport();
  const restoreRoute = server.refuseRoute('GET /walks/:id', 503, 'service_unavailable');
  await pressButton('Send to PM');
  expect(screen.getByText('Sending to Dana Whitfield')).toBeOnTheScreen();

  restoreRoute();

  await waitForStatusPoll();
  expect(screen.getByRole('heading', { name: 'Sent to Dana Whitfield' })).toBeOnTheScreen();
});

test('a double tap sends once, with the version of the report', async () => {
  const { server } = await launchOnReport({ walk: buildWalk({ reportVersion: 4 }) });
  const button = getSendButton();

  fireEvent.press(button);
  fireEvent.press(button);

  await advanceTime();
  expect(server.listRequestBodies(SEND_LINE)).toEqual([{ reportVersion: 4 }]);
});

test('a lost response leads to the confirmation without a second request or a warning', async () => {
  const { server } = await launchOnReport();
  const handleSend = server.routes[SEND_ROUTE];
  server.routes[SEND_ROUTE] = (request) => handleSend(request) ?? 'not a receipt';

  await pressButton('Send to PM');

  await waitForStatusPoll();
  expect(screen.getByRole('heading', { name: 'Sent to Dana Whitfield' })).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t send the report')).toBeNull();
  expect(server.listRequestBodies(SEND_LINE)).toHaveLength(1);
});

test('Send delivers a pending edit first and carries its version', async () => {
  const { server } = await launchOnReport();
  const restoreRoute = server.refuseRoute(SAVE_ROUTE, 503, 'service_unavailable');
  await editSummary('Save');
  restoreRoute();

  await pressButton('Send to PM');

  expect(server.project.walks[0].report?.summary).toBe('Ready for cover.');
  expect(server.listRequestBodies(SEND_LINE)).toEqual([{ reportVersion: 2 }]);
});

test('nothing is sent while an edit cannot be delivered', async () => {
  const { server } = await launchOnReport();
  server.refuseRoute(SAVE_ROUTE, 503, 'service_unavailable');
  await editSummary('Save');

  await pressButton('Send to PM');

  expect(screen.getByText('Couldn’t send the report')).toBeOnTheScreen();
  expect(server.listRequestBodies(SEND_LINE)).toEqual([]);
});

test('a report that a teammate has just edited is not sent unseen', async () => {
  const { server } = await launchOnReport();
  server.project.walks[0].reportVersion = 2;

  await pressButton('Send to PM');

  expect(screen.getByText('Someone else edited this at the same time.')).toBeOnTheScreen();
});

test('a tech sees Send disabled with the reason', async () => {
  await launchOnReport({ user: TECH });

  expect(getSendButton()).toBeDisabled();
  expect(screen.getByText('Only a lead or PM can send a report.')).toBeOnTheScreen();
});

test('Send is disabled offline', async () => {
  const phone = await launchOnReport();

  await phone.setOnline(false);

  expect(getSendButton()).toBeDisabled();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('Send is disabled while the editor holds unsaved text', async () => {
  await launchOnReport();

  await editSummary('Back');

  expect(getSendButton()).toBeDisabled();
  expect(screen.getByText('You have unsaved edits')).toBeOnTheScreen();
});

test.each([
  ['failed', 'The report was not sent'],
  ['unconfirmed', 'The report may have been sent'],
] as const)('sendStatus=%s says so and allows another send', async (sendStatus, expectedTitle) => {
  await launchOnReport({ walk: buildWalk({ sendStatus }) });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(getSendButton()).toBeEnabled();
});

test('a sent report is read-only', async () => {
  await launchOnReport({ walk: buildWalk({ status: 'sent', recipientName: 'Dana Whitfield' }) });

  expect(screen.getByText('Sent to Dana Whitfield')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^(Edit|Send to PM)$/ })).toEqual([]);
});
