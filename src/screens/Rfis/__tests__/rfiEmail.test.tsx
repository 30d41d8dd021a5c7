import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import type { RfiEmailRecord } from '../../../api/generated/schema';
import {
  enterText,
  pressButton,
  pressControl,
  waitForPull,
  waitForStatusPoll,
} from '../../../tests/interactions';
import { buildRfiEmail, buildRfiResponse } from '../../../tests/records/rfis';
import type { InMemoryServer } from '../../../tests/server/InMemoryServer';
import { launchOnRfiDetail } from '../../../tests/steps/rfiSteps';

const SEND_ROUTE = 'POST /rfis/:id/email';
const PARTLY_SENT: Partial<RfiEmailRecord> = {
  status: 'sent',
  recipients: ['priya@engineer.example', 'tom@gc.example'],
  refusedRecipients: ['tom@gc.example'],
};

const getSendButton = () => screen.getByRole('button', { name: 'Send' });

async function addressEmail() {
  await pressButton('Email');
  await pressControl('checkbox', /^Priya Nair/);
}

async function launchOnAddressedEmail(fields = {}) {
  const phone = await launchOnRfiDetail(fields);
  await addressEmail();
  return phone;
}

async function addAddress(text: string) {
  await pressButton('Add an email address');
  await enterText('Email address', text);
  await pressButton('Add');
}

/** The server queues the email, and then the connection drops until this resolves. */
async function sendWithLostResponse(server: InMemoryServer) {
  const queueEmail = server.routes[SEND_ROUTE];
  server.routes[SEND_ROUTE] = (request) => {
    queueEmail(request);
    server.isOffline = true;
    throw new AxiosError('Network Error');
  };
  await pressButton('Send');
  server.routes[SEND_ROUTE] = queueEmail;
  server.isOffline = false;
}

test('a double tap sends the previewed thread once', async () => {
  const { server } = await launchOnAddressedEmail({ rfiResponses: [buildRfiResponse()] });

  fireEvent.press(getSendButton());
  await pressButton('Send');

  expect(server.listRequestBodies('POST /rfis/rfi-1/email')).toEqual([
    { recipients: ['priya@engineer.example'], responseIds: ['response-1'] },
  ]);
});

test('sending again after a lost response creates no second email', async () => {
  const { server } = await launchOnAddressedEmail();
  await sendWithLostResponse(server);

  await pressButton('Send');

  expect(server.listRequestBodies('POST /rfis/rfi-1/email')).toHaveLength(2);
  expect(server.project.rfiEmails).toHaveLength(1);
});

test('a recipient added after a lost response is not reported as emailed', async () => {
  const { server } = await launchOnAddressedEmail();
  await sendWithLostResponse(server);
  await addAddress('tom@gc.example');

  await pressButton('Send');

  expect(screen.getByText(/^Your email to Priya Nair already reached/)).toBeOnTheScreen();
});

test('the thread follows a queued email to sent', async () => {
  const { server } = await launchOnAddressedEmail();
  await pressButton('Send');
  server.project.rfiEmails[0].status = 'sent';

  await waitForStatusPoll();

  expect(screen.getByText('Emailed to Priya Nair')).toBeOnTheScreen();
});

test.each<[string, RegExp, Partial<RfiEmailRecord>]>([
  ['Failed', /didn’t go out/, { status: 'failed', failure: 'not_sent' }],
  ['Failed', /refused every address/, { status: 'failed', failure: 'recipients_refused' }],
  ['Unconfirmed', /may have gone out/, { status: 'failed', failure: 'may_have_been_sent' }],
  ['Partly sent', /refused tom@gc.example/, PARTLY_SENT],
])('the thread shows %s with the cause %s', async (expectedStatus, expectedCause, fields) => {
  await launchOnRfiDetail({ rfiEmails: [buildRfiEmail(fields)] });

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
});

test('Email again selects only the refused recipient', async () => {
  await launchOnRfiDetail({ rfiEmails: [buildRfiEmail(PARTLY_SENT)] });

  await pressButton('Email again');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('tom@gc.example');
});

test('Send is disabled offline', async () => {
  const phone = await launchOnAddressedEmail();

  await phone.setOnline(false);

  expect(getSendButton()).toBeDisabled();
  expect(screen.getAllByText("You're offline")).not.toEqual([]);
});

test('Send waits for an unsent response', async () => {
  const { server } = await launchOnRfiDetail();
  server.refuseRoute('POST /rfis/:id/responses', 503, 'service_unavailable');
  await pressButton('Respond');
  await enterText('Your response', 'Moved it.');
  await pressButton('Save');

  await addressEmail();

  expect(getSendButton()).toBeDisabled();
});

describe('with a photo that the server lacks', () => {
  const rfiResponses = [buildRfiResponse({ photoKeys: ['photo-1'] })];

  test('Send is disabled', async () => {
    await launchOnAddressedEmail({ rfiResponses });

    expect(getSendButton()).toBeDisabled();
  });

  test('Send is enabled once the photo arrives', async () => {
    const { server } = await launchOnAddressedEmail({ rfiResponses });
    server.project.mediaFiles.push({ id: 'photo-1', kind: 'photo' });

    await waitForPull();

    expect(getSendButton()).toBeEnabled();
  });
});

test('a thread that changed after the preview is previewed again', async () => {
  const { server } = await launchOnAddressedEmail();
  server.project.rfiResponses.push(buildRfiResponse({ text: 'Approved.' }));
  server.refuseRoute(SEND_ROUTE, 409, 'version_conflict');

  await pressButton('Send');

  expect(screen.getByText(/^The thread just changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email preview')).toHaveTextContent(/Approved\./);
});

test('typed addresses are trimmed and deduplicated before counting', async () => {
  await launchOnAddressedEmail();

  await addAddress(' PRIYA@engineer.example; tom@gc.example, Tom@GC.example ');

  expect(screen.getByText('2 of 20 recipients')).toBeOnTheScreen();
});

test('recipient 21 is rejected', async () => {
  await launchOnAddressedEmail();

  await addAddress(Array.from({ length: 20 }, (_, index) => `crew${index}@gc.example`).join(','));

  expect(screen.getByText('An email goes to at most 20 recipients. Remove 1.')).toBeOnTheScreen();
});
