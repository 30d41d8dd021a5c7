import { createStore, type StoreApi } from 'zustand/vanilla';

import { createMutex } from './mutex';
import { buildUserPath } from './storagePaths';
import { decodeStoredValue, encodeStoredValue } from './storedValue';
import type { KeyValueStorage } from '../services/keyValueStorage';

export type DraftStatus = 'saving' | 'saved' | 'failed';

interface Draft {
  values: unknown;
  status: DraftStatus;
}

interface DraftState {
  drafts: Partial<Record<string, Draft>>;
  saveDraft(key: string, values: unknown): Promise<void>;
  deleteDraft(key: string): Promise<void>;
}

export type DraftStore = StoreApi<DraftState>;

/** Keeps the contents of open forms across restarts. */
export async function loadDraftStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<DraftStore> {
  const keyPrefix = buildUserPath(userId, 'drafts/');
  const runExclusively = createMutex();
  const storedDrafts: DraftState['drafts'] = {};
  for (const text of await storage.readValuesByPrefix(keyPrefix)) {
    const { key, values } = decodeStoredValue<{ key: string; values: unknown }>(text);
    storedDrafts[key] = { values, status: 'saved' };
  }

  return createStore<DraftState>((set, get) => {
    function setDraft(key: string, draft: Draft | undefined): void {
      set({ drafts: { ...get().drafts, [key]: draft } });
    }

    return {
      drafts: storedDrafts,

      async saveDraft(key, values) {
        setDraft(key, { values, status: 'saving' });
        const text = encodeStoredValue({ key, values });
        const [write] = await Promise.allSettled([
          runExclusively(() => storage.writeValue(keyPrefix + key, text)),
        ]);
        if (get().drafts[key]?.values === values) {
          setDraft(key, { values, status: write.status === 'fulfilled' ? 'saved' : 'failed' });
        }
      },

      // A leftover draft loses nothing, so a failure here must not fail the save that preceded it.
      async deleteDraft(key) {
        setDraft(key, undefined);
        await runExclusively(() => storage.deleteValues([keyPrefix + key])).catch(() => undefined);
      },
    };
  });
}
