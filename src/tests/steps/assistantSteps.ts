import { act } from '@testing-library/react-native';

import type { MessageRecord } from '../../api/generated/schema';
import type { ScriptedEvent } from '../fakes/ScriptedSocket';
import { advanceTime, enterText, pressButton } from '../interactions';
import { buildConversation } from '../records/assistant';
import { launchSignedIn, type TestPhone } from '../TestPhone';

type PhoneOptions = Parameters<typeof launchSignedIn>[0];

export async function launchOnAssistantTab(
  conversations = [buildConversation()],
  options?: PhoneOptions,
) {
  const phone = await launchSignedIn(options);
  phone.server.conversations = conversations;
  await pressButton('Assistant');
  return phone;
}

export async function launchInNewChat(options?: PhoneOptions) {
  const phone = await launchOnAssistantTab([], options);
  await pressButton('Ask a question');
  return phone;
}

export async function launchInChat(answerFields?: Partial<MessageRecord>, options?: PhoneOptions) {
  const phone = await launchOnAssistantTab([buildConversation(answerFields)], options);
  await pressButton(/^Module address 37/);
  return phone;
}

export async function sendQuestion(text: string) {
  await enterText('Your question', text);
  await pressButton('Send');
}

export async function emitEvents(phone: TestPhone, ...events: ScriptedEvent[]) {
  act(() => events.forEach((event) => phone.services.assistantSocket.emitEvent(event)));
  await advanceTime();
}

export function listQuestionRequests(phone: TestPhone) {
  return phone.server.requests.filter(({ line }) => line.endsWith('/messages'));
}
