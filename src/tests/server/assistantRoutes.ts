import type { InMemoryServer } from './InMemoryServer';
import { findRecord, Refusal, type RouteTable } from './routeTable';
import { buildAnswer, buildConversation } from '../records/assistant';

function findConversation(server: InMemoryServer, id: string) {
  const detail = server.conversations.find(({ conversation }) => conversation.id === id);
  if (!detail) {
    throw new Refusal(404, 'not_found');
  }
  return detail;
}

function buildEmptyAnswer(conversationId: string, id: string) {
  return buildAnswer({ id, conversationId, status: 'streaming', text: '' });
}

export const assistantRoutes: RouteTable = {
  'GET /assistant/status': () => ({ isConfigured: true }),

  'GET /conversations': ({ server }) =>
    server.conversations.map(({ conversation }) => conversation).filter(({ title }) => title),

  'POST /conversations': ({ server, body }) => {
    server.conversations.push({ ...buildConversation({}, { ...body, title: '' }), messages: [] });
  },

  'GET /conversations/:id': ({ server, ids: [id] }) => findConversation(server, id),

  'PATCH /conversations/:id': ({ server, ids: [id], body }) =>
    Object.assign(findConversation(server, id).conversation, body),

  'DELETE /conversations/:id': ({ server, ids: [id] }) => {
    server.conversations = server.conversations.filter((detail) => detail.conversation.id !== id);
  },

  'POST /conversations/:id/messages': ({ server, ids: [conversationId], body }) => {
    const { id, answerId, text, ...scope } = body;
    const detail = findConversation(server, conversationId);
    Object.assign(detail.conversation, scope, { title: detail.conversation.title || text });
    detail.messages.push(
      buildAnswer({ id, conversationId, role: 'user', text }),
      buildEmptyAnswer(conversationId, answerId),
    );
    return detail;
  },

  'POST /conversations/:id/messages/:id/stop': ({ server, ids: [conversationId, id] }) => {
    const answer = findRecord(findConversation(server, conversationId).messages, id);
    return Object.assign(answer, { status: 'stopped', sequence: answer.sequence + 1 });
  },

  'POST /conversations/:id/messages/:id/retry': ({ server, ids: [conversationId, id], body }) => {
    const detail = findConversation(server, conversationId);
    Object.assign(findRecord(detail.messages, id), buildEmptyAnswer(conversationId, body.answerId));
    return detail;
  },

  'GET /company-memory': ({ server }) => server.companyMemory,

  'POST /company-memory': ({ server, body }) => {
    const createdAt = new Date().toISOString();
    server.companyMemory.push({ ...body, authorName: server.user.name, createdAt });
  },
};
