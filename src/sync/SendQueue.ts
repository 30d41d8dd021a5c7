import { findSendableItem, getRetryDelayMs, type QueueItem } from './queueItem';
import type { QueueStore } from './queueStore';
import { getFailureCode, isRefusal } from '../api/RequestError';

export interface QueueTransport<Content> {
  sendItem(item: QueueItem<Content>): Promise<void>;
  /** Items that share an entity are sent strictly in order. */
  listEntityIds(content: Content): string[];
}

interface QueueEnvironment {
  canSend(): boolean;
  /** Called when nothing is left to send, if the server answered at least one item. */
  onDrained(): void;
}

type Timers = Map<string, ReturnType<typeof setTimeout>>;

/** Sends stored items one at a time and retries failures. It never drops an item by itself. */
export class SendQueue<Content> {
  private readonly retryTimers: Timers = new Map();
  private readonly undoTimers: Timers = new Map();
  private readonly discardingIds = new Set<string>();
  private activeDrain: Promise<void> | null = null;

  constructor(
    readonly store: QueueStore<Content>,
    private readonly transport: QueueTransport<Content>,
    private readonly environment: QueueEnvironment,
  ) {}

  /** Resolves once the item is stored. It is not sent for `undoDelayMs`. */
  async enqueueItem(id: string, content: Content, undoDelayMs = 0): Promise<void> {
    if (undoDelayMs > 0) {
      this.delayItem(this.undoTimers, id, undoDelayMs);
    }
    await this.store.getState().addItem(id, content);
    void this.drainItems();
  }

  /** Resolves to false once the undo delay is over, since the item may have been sent. */
  async undoItem(id: string): Promise<boolean> {
    const canUndo = this.undoTimers.has(id);
    if (canUndo) {
      await this.discardItem(id);
    }
    return canUndo;
  }

  async discardItem(id: string): Promise<void> {
    this.discardingIds.add(id);
    try {
      await this.store.getState().removeItems([id]);
    } finally {
      this.discardingIds.delete(id);
      void this.drainItems();
    }
  }

  async retryItem(id: string): Promise<void> {
    await this.store.getState().updateItem(id, { status: 'waiting' });
    await this.flushItems();
  }

  /** Sends the waiting items without their retry delays. Undo delays still apply. */
  flushItems(): Promise<void> {
    clearTimers(this.retryTimers);
    return this.drainItems();
  }

  cancelTimers(): void {
    clearTimers(this.retryTimers);
    clearTimers(this.undoTimers);
  }

  private async drainItems(): Promise<void> {
    if (!this.activeDrain && this.findNextItem()) {
      this.activeDrain = this.sendDueItems();
    }
    await this.activeDrain;
  }

  private async sendDueItems(): Promise<void> {
    let hasResponse = false;
    for (let item = this.findNextItem(); item; item = this.findNextItem()) {
      try {
        await this.transport.sendItem(item);
        hasResponse = true;
        await this.store.getState().updateItem(item.id, { status: 'confirmed', failureCode: null });
      } catch (error) {
        hasResponse ||= isRefusal(error);
        await this.recordFailure(item, error);
      }
    }
    this.activeDrain = null;
    if (hasResponse) {
      this.environment.onDrained();
    }
  }

  private async recordFailure(item: QueueItem<Content>, error: unknown): Promise<void> {
    const failureCode = getFailureCode(error);
    if (isRefusal(error)) {
      await this.store.getState().updateItem(item.id, { status: 'refused', failureCode });
    } else if (this.environment.canSend()) {
      // A failure while known to be offline counts no attempt.
      const attempts = item.attempts + 1;
      this.delayItem(this.retryTimers, item.id, getRetryDelayMs(attempts));
      await this.store.getState().updateItem(item.id, { attempts, failureCode });
    }
  }

  private findNextItem(): QueueItem<Content> | undefined {
    if (!this.environment.canSend()) {
      return undefined;
    }
    return findSendableItem(
      this.store.getState().items,
      (id) => this.retryTimers.has(id) || this.undoTimers.has(id) || this.discardingIds.has(id),
      this.transport.listEntityIds,
    );
  }

  private delayItem(timers: Timers, id: string, delayMs: number): void {
    const timer = setTimeout(() => {
      timers.delete(id);
      void this.drainItems();
    }, delayMs);
    timers.set(id, timer);
  }
}

function clearTimers(timers: Timers): void {
  timers.forEach((timer) => clearTimeout(timer));
  timers.clear();
}
