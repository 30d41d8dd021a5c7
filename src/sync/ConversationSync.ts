import { coalesceCalls } from './coalesceCalls';
import type { PersistedQuery, RecordCache } from './RecordCache';
import type { Workspace } from './workspace';
import { askQuestion, getConversation, retryAnswer, stopAnswer } from '../api/endpoints/assistant';
import type { ConversationDetail, MessageRecord, QuestionInput } from '../api/generated/schema';
import { getFailureCode } from '../api/RequestError';
import { applyStreamEvent, type StreamEvent } from '../domain/assistant/answerStream';
import { createMutex } from '../storage/mutex';

export function getConversationQuery(
  recordCache: RecordCache,
  conversationId: string,
): PersistedQuery<ConversationDetail> {
  return recordCache.getPersistedQuery(`conversation-${conversationId}`);
}

/**
 * Keeps this phone's copy of one conversation equal to the server's.
 *
 * Requests and events are handled one at a time. The server stores an event before it emits it, so
 * a response includes every event handled so far and can replace the copy.
 */
export class ConversationSync {
  readonly query: PersistedQuery<ConversationDetail>;
  readonly fetchConversation = coalesceCalls(() =>
    this.runRequest(() => this.requestConversation()),
  );

  private readonly runExclusively = createMutex();

  constructor(
    private readonly workspace: Pick<Workspace, 'http' | 'recordCache'>,
    private readonly conversationId: string,
  ) {
    this.query = getConversationQuery(workspace.recordCache, conversationId);
  }

  askQuestion(question: QuestionInput): Promise<void> {
    return this.runRequest(() => askQuestion(this.workspace.http, this.conversationId, question));
  }

  retryAnswer(answer: MessageRecord, newAnswerId: string): Promise<void> {
    return this.runRequest(() =>
      retryAnswer(this.workspace.http, answer, { answerId: newAnswerId }),
    );
  }

  stopAnswer(answer: MessageRecord): Promise<void> {
    return this.runExclusively(async () =>
      this.replaceMessage(await stopAnswer(this.workspace.http, answer)),
    );
  }

  /** Resolves to false if `event` does not follow the copy, which must then be fetched. */
  applyEvent(event: StreamEvent): Promise<boolean> {
    return this.runExclusively(async () => {
      const detail = await this.query.loadData();
      const message = detail?.messages.find(({ id }) => id === event.messageId);
      const nextMessage = message && applyStreamEvent(message, event);
      if (nextMessage && nextMessage !== message) {
        await this.replaceMessage(nextMessage);
      }
      return nextMessage !== undefined;
    });
  }

  private async requestConversation(): Promise<ConversationDetail> {
    try {
      return await getConversation(this.workspace.http, this.conversationId);
    } catch (error) {
      if (getFailureCode(error) === 'not_found') {
        await this.query.deleteData();
      }
      throw error;
    }
  }

  private runRequest(request: () => Promise<ConversationDetail>): Promise<void> {
    return this.runExclusively(async () => this.saveDetail(await request()));
  }

  private async replaceMessage(message: MessageRecord): Promise<void> {
    const detail = await this.query.loadData();
    if (!detail) {
      return;
    }
    const messages = detail.messages.map((other) => (other.id === message.id ? message : other));
    // Deltas arrive ten times a second, so the file is written only when the answer ends.
    if (message.status === 'streaming') {
      this.setDetail({ ...detail, messages });
    } else {
      await this.saveDetail({ ...detail, messages });
    }
  }

  // With full storage the conversation still shows; only its offline copy is missing.
  private saveDetail(detail: ConversationDetail): Promise<void> {
    return this.query.saveData(detail).catch(() => this.setDetail(detail));
  }

  private setDetail(detail: ConversationDetail): void {
    this.workspace.recordCache.queryClient.setQueryData(this.query.options.queryKey, detail);
  }
}
