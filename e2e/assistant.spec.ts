import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { LEAD_EMAIL, type PreviewPhone, TEST_PASSWORD } from './support/PreviewPhone';
import type { ConversationDetail } from '../src/api/generated/schema';

async function askInNewChat(phone: PreviewPhone, question: string) {
  await phone.signIn();
  await phone.openTab('Assistant');
  await phone.pressButton('Ask a question');
  await phone.page.getByLabel('Your question').fill(question);
  const [request] = await Promise.all([
    phone.page.waitForRequest('**/messages'),
    phone.pressButton('Send'),
  ]);
  return request;
}

/** Closes the socket after the first `answer` event, and leaves later connections alone. */
async function closeSocketMidAnswer(page: Page) {
  const socketState = { wasClosed: false, connectionCount: 0 };
  await page.routeWebSocket(/socket\.io/, (client) => {
    const server = client.connectToServer();
    const isReconnection = socketState.wasClosed;
    socketState.connectionCount += 1;
    server.onMessage((frame) => {
      if (isReconnection || !socketState.wasClosed) {
        client.send(frame);
      }
      if (!socketState.wasClosed && String(frame).startsWith('42["answer"')) {
        socketState.wasClosed = true;
        void client.close();
      }
    });
  });
  // The route applies only to documents that load afterwards.
  await page.reload();
  return socketState;
}

/** Removes punctuation and layout, so that Markdown compares with its rendering. */
function extractWords(text: string) {
  return text.match(/[\p{L}\d]+/gu)?.join(' ');
}

test('after a socket is cut in mid-answer the final text equals the stored message', async ({
  phone,
  page,
}) => {
  const socketState = await closeSocketMidAnswer(page);

  const request = await askInNewChat(phone, 'Which DIP switches give me SLC address 119?');

  await expect(phone.getButton('Save as a standard or AHJ note')).toBeVisible();
  await expect.poll(() => socketState).toEqual({ wasClosed: true, connectionCount: 2 });
  const response = await page.request.get(request.url().replace('/messages', ''), {
    headers: { authorization: request.headers().authorization },
  });
  const { thinking, text } = ((await response.json()) as ConversationDetail).messages[1];
  expect(extractWords(await page.getByRole('article').innerText())).toContain(
    extractWords(`${thinking} ${text} Searched the web`),
  );
});

test('acceptance 10: a conversation from the phone continues on the office page', async ({
  phone,
  page,
  browser,
}) => {
  const question = 'Which DIP switches give me SLC address 37?';
  await askInNewChat(phone, question);
  await expect(phone.getButton('Save as a standard or AHJ note')).toBeVisible();
  const office = await browser.newPage({ viewport: { width: 1280, height: 800 } });
  await office.goto('/office/assistant');
  await office.getByLabel('Work email').fill(LEAD_EMAIL);
  await office.getByLabel('Password').fill(TEST_PASSWORD);
  await office.getByRole('button', { name: 'Sign in' }).click();
  await office.getByRole('link', { name: question }).click();

  await office.getByLabel('Question').fill('And address 12?');
  await office.getByRole('button', { name: 'Send' }).click();

  const expectedAnswers = [/Turn on switches 1, 3 and 6/, /Turn on switches 3 and 4/];
  await expect(office.getByRole('article')).toHaveText(expectedAnswers);
  await expect(page.getByRole('article')).toHaveText(expectedAnswers);
  await office.close();
});

test('a failed model stream keeps its partial answer until a retry completes', async ({
  phone,
  page,
  server,
}) => {
  await server.setSwitches('dropNextStream');
  await askInNewChat(phone, 'Which DIP switches give me SLC address 5?');
  await expect(page.getByRole('article')).toHaveText(/Turn on.*The answer was interrupted/s);

  await phone.pressButton('Try again');

  await expect(page.getByRole('article')).toContainText('No language model is connected.');
  await expect(phone.getText('The answer was interrupted')).toBeHidden();
});
