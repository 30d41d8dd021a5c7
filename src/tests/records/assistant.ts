import type {
  ConversationDetail,
  ConversationRecord,
  MessageRecord,
} from '../../api/generated/schema';

export const SLC_QUESTION = 'Which DIP switches give me SLC address 37?';

export function buildAnswer(fields: Partial<MessageRecord> = {}): MessageRecord {
  return {
    id: 'answer-1',
    conversationId: 'conversation-1',
    role: 'assistant',
    status: 'done',
    mode: 'standard',
    text: 'Turn on switches 1, 3 and 6.',
    thinking: '',
    thinkingSeconds: null,
    sources: [],
    webSearch: 'not_used',
    sequence: 0,
    createdAt: '2027-01-08T16:40:00Z',
    ...fields,
  };
}

export function buildConversation(
  answerFields: Partial<MessageRecord> = {},
  fields: Partial<ConversationRecord> = {},
): ConversationDetail {
  const conversation: ConversationRecord = {
    id: 'conversation-1',
    title: 'Module address 37',
    mode: 'standard',
    projectId: null,
    sheetIds: [],
    updatedAt: '2027-01-08T16:40:00Z',
    ...fields,
  };
  const conversationId = conversation.id;
  return {
    conversation,
    messages: [
      buildAnswer({ conversationId, id: 'question-1', role: 'user', text: SLC_QUESTION }),
      buildAnswer({ conversationId, ...answerFields }),
    ],
  };
}
