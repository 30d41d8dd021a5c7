import type { FailureCode } from '../api/RequestError';

const MAX_RETRY_DELAY_MS = 5 * 60_000;
const RETRY_DELAYS_MS = [5_000, 30_000, MAX_RETRY_DELAY_MS];

export interface QueueItem<Content> {
  id: string;
  /** Creation order, which does not depend on the phone's clock. */
  sequence: number;
  createdAt: string;
  content: Content;
  /** A confirmed item stays until a pull that includes its effect is stored. */
  status: 'waiting' | 'refused' | 'confirmed';
  attempts: number;
  failureCode: FailureCode | null;
}

export function getRetryDelayMs(attempts: number): number {
  return RETRY_DELAYS_MS[attempts - 1] ?? MAX_RETRY_DELAY_MS;
}

export function isUnsent(item: QueueItem<unknown>): boolean {
  return item.status !== 'confirmed';
}

export function needsAttention(item: QueueItem<unknown>): boolean {
  return item.status === 'refused' || (isUnsent(item) && item.attempts > RETRY_DELAYS_MS.length);
}

/** The oldest item that is due and shares no entity with an earlier unsent item. */
export function findSendableItem<Content>(
  items: QueueItem<Content>[],
  isDelayed: (id: string) => boolean,
  listEntityIds: (content: Content) => string[],
): QueueItem<Content> | undefined {
  const blockedEntityIds = new Set<string>();
  for (const item of items.filter(isUnsent)) {
    const entityIds = listEntityIds(item.content);
    const isBlocked = entityIds.some((id) => blockedEntityIds.has(id));
    if (item.status === 'waiting' && !isDelayed(item.id) && !isBlocked) {
      return item;
    }
    entityIds.forEach((id) => blockedEntityIds.add(id));
  }
  return undefined;
}
