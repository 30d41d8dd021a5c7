import { createStore, type StoreApi } from 'zustand/vanilla';

import type { QueueItem } from './queueItem';
import { getCurrentTimestamp } from '../domain/dates';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { createMutex } from '../storage/mutex';
import { decodeStoredValue, encodeStoredValue } from '../storage/storedValue';

type DeliveryFields = Pick<QueueItem<unknown>, 'status' | 'attempts' | 'failureCode'>;

interface QueueState<Content> {
  /** In creation order. */
  items: QueueItem<Content>[];
  /** Resolves once the item is stored; until then it is not in `items`. */
  addItem(id: string, content: Content): Promise<void>;
  updateItem(id: string, fields: Partial<DeliveryFields>): Promise<void>;
  removeItems(ids: string[]): Promise<void>;
}

export type QueueStore<Content> = StoreApi<QueueState<Content>>;

/** Stores each item under its own key. Rejects if the read fails, which is not an empty queue. */
export async function loadQueueStore<Content>(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<QueueStore<Content>> {
  const storedItems = (await storage.readValuesByPrefix(keyPrefix))
    .map(decodeStoredValue<QueueItem<Content>>)
    .sort((first, second) => first.sequence - second.sequence);
  const itemIds = new Set(storedItems.map((item) => item.id));
  const runExclusively = createMutex();
  let lastSequence = storedItems.at(-1)?.sequence ?? 0;

  function writeItem(item: QueueItem<Content>): Promise<void> {
    return storage.writeValue(keyPrefix + item.id, encodeStoredValue(item));
  }

  return createStore<QueueState<Content>>((set, get) => ({
    items: storedItems,

    addItem: (id, content) =>
      runExclusively(async () => {
        if (itemIds.has(id)) {
          return;
        }
        lastSequence += 1;
        const item: QueueItem<Content> = {
          id,
          sequence: lastSequence,
          createdAt: getCurrentTimestamp(),
          content,
          status: 'waiting',
          attempts: 0,
          failureCode: null,
        };
        await writeItem(item);
        itemIds.add(id);
        set({ items: get().items.concat([item]) });
      }),

    updateItem: (id, fields) =>
      runExclusively(async () => {
        const item = get().items.find((candidate) => candidate.id === id);
        if (!item) {
          return;
        }
        const updatedItem = { ...item, ...fields };
        set({ items: get().items.map((other) => (other === item ? updatedItem : other)) });
        // If this write fails, the item is sent again after a restart, which is a harmless replay.
        await writeItem(updatedItem).catch(() => undefined);
      }),

    removeItems: (ids) =>
      runExclusively(async () => {
        if (ids.length === 0) {
          return;
        }
        await storage.deleteValues(ids.map((id) => keyPrefix + id));
        ids.forEach((id) => itemIds.delete(id));
        set({ items: get().items.filter((item) => itemIds.has(item.id)) });
      }),
  }));
}
