import type { AnswerSource, MessageRecord, WebSearchStatus } from '../../api/generated/schema';
import type { StreamEvent } from '../../domain/assistant/answerStream';
import type { AssistantSocket, SocketListener } from '../../services/assistantSocket';
import type { InMemoryServer } from '../server/InMemoryServer';

export type ScriptedEvent =
  | { name: 'thinking' | 'answer'; delta: string }
  | { name: 'sources'; sources: AnswerSource[]; webSearch: WebSearchStatus }
  | { name: 'done' | 'error' };

/** Replays events for the server's streaming answer. Like the real server, it stores each first. */
export class ScriptedSocket implements AssistantSocket {
  /** While true, events are stored but not delivered. */
  isInterrupted = false;
  readonly listeners = new Set<SocketListener>();

  constructor(private readonly server: InMemoryServer) {}

  openConnection(accessToken: string, listener: SocketListener) {
    const timer = setTimeout(() => {
      if (accessToken !== this.server.accessToken) {
        listener.onRefusal();
      } else if (!this.server.isOffline) {
        this.listeners.add(listener);
        listener.onConnect();
      }
    });
    return () => {
      clearTimeout(timer);
      this.listeners.delete(listener);
    };
  }

  emitEvent(scriptedEvent: ScriptedEvent) {
    const answer = this.server.conversations
      .flatMap(({ messages }) => messages)
      .find(({ status }) => status === 'streaming')!;
    storeEvent(answer, scriptedEvent);
    const { conversationId, id: messageId, sequence } = answer;
    const event = { ...scriptedEvent, conversationId, messageId, sequence, message: { ...answer } };
    if (!this.isInterrupted) {
      this.listeners.forEach((listener) => listener.onEvent(event as StreamEvent));
    }
  }

  reconnectClients() {
    this.isInterrupted = false;
    this.listeners.forEach((listener) => listener.onConnect());
  }

  disconnectClients() {
    [...this.listeners].forEach((listener) => listener.onRefusal());
  }
}

function storeEvent(answer: MessageRecord, event: ScriptedEvent) {
  answer.sequence += 1;
  if ('delta' in event) {
    answer[event.name === 'thinking' ? 'thinking' : 'text'] += event.delta;
  } else if ('sources' in event) {
    Object.assign(answer, { sources: event.sources, webSearch: event.webSearch });
  } else {
    answer.status = event.name === 'done' ? 'done' : 'failed';
  }
}
