import type {
  AnswerRetryInput,
  AssistantStatus,
  ConversationDetail,
  ConversationInput,
  ConversationRecord,
  ConversationTitleInput,
  MemoryInput,
  MemoryRecord,
  MessageRecord,
  QuestionInput,
} from '../generated/schema';
import type { HttpClient } from '../httpClient';

export async function getAssistantStatus(http: HttpClient): Promise<AssistantStatus> {
  return (await http.get<AssistantStatus>('/assistant/status')).data;
}

export async function listConversations(http: HttpClient): Promise<ConversationRecord[]> {
  return (await http.get<ConversationRecord[]>('/conversations')).data;
}

export async function createConversation(http: HttpClient, data: ConversationInput): Promise<void> {
  await http.post('/conversations', data);
}

export async function getConversation(
  http: HttpClient,
  conversationId: string,
): Promise<ConversationDetail> {
  return (await http.get<ConversationDetail>(`/conversations/${conversationId}`)).data;
}

export async function renameConversation(
  http: HttpClient,
  conversationId: string,
  data: ConversationTitleInput,
): Promise<void> {
  await http.patch(`/conversations/${conversationId}`, data);
}

export async function deleteConversation(http: HttpClient, conversationId: string): Promise<void> {
  await http.delete(`/conversations/${conversationId}`);
}

export async function askQuestion(
  http: HttpClient,
  conversationId: string,
  data: QuestionInput,
): Promise<ConversationDetail> {
  const url = `/conversations/${conversationId}/messages`;
  return (await http.post<ConversationDetail>(url, data)).data;
}

export async function stopAnswer(http: HttpClient, answer: MessageRecord): Promise<MessageRecord> {
  const url = `/conversations/${answer.conversationId}/messages/${answer.id}/stop`;
  return (await http.post<MessageRecord>(url)).data;
}

export async function retryAnswer(
  http: HttpClient,
  answer: MessageRecord,
  data: AnswerRetryInput,
): Promise<ConversationDetail> {
  const url = `/conversations/${answer.conversationId}/messages/${answer.id}/retry`;
  return (await http.post<ConversationDetail>(url, data)).data;
}

export async function listCompanyMemory(http: HttpClient): Promise<MemoryRecord[]> {
  return (await http.get<MemoryRecord[]>('/company-memory')).data;
}

export async function addCompanyMemory(http: HttpClient, data: MemoryInput): Promise<void> {
  await http.post('/company-memory', data);
}
