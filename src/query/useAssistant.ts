import { useQueryClient } from '@tanstack/react-query';

import { type CachedResource, useCachedResource } from './useCachedResource';
import {
  getAssistantStatus,
  listCompanyMemory,
  listConversations,
} from '../api/endpoints/assistant';
import type { ConversationRecord, MemoryRecord } from '../api/generated/schema';
import { useWorkspace } from '../context/AppContext';
import { useIsOnline } from '../hooks/useSyncState';
import { getConversationQuery } from '../sync/ConversationSync';

export type AssistantAvailability = 'available' | 'offline' | 'notConfigured';

const CONVERSATION_LIST_NAME = 'conversations';
const COMPANY_MEMORY_NAME = 'company-memory';

export function useAssistantAvailability(): AssistantAvailability {
  const isOnline = useIsOnline();
  const { data: status } = useCachedResource('assistant-status', getAssistantStatus);
  if (!isOnline) {
    return 'offline';
  }
  return status?.isConfigured === false ? 'notConfigured' : 'available';
}

/** Also removes the offline copies of conversations that were deleted, here or on the web. */
export function useConversationList(): CachedResource<ConversationRecord[]> {
  const { recordCache } = useWorkspace();
  return useCachedResource<ConversationRecord[]>(CONVERSATION_LIST_NAME, async (http, stored) => {
    const conversations = await listConversations(http);
    const listedIds = new Set(conversations.map(({ id }) => id));
    for (const { id } of stored ?? []) {
      if (!listedIds.has(id)) {
        await getConversationQuery(recordCache, id).deleteData();
      }
    }
    return conversations;
  });
}

export function useCompanyMemory(): CachedResource<MemoryRecord[]> {
  return useCachedResource(COMPANY_MEMORY_NAME, listCompanyMemory);
}

/** Each function refetches the list if a screen shows it. */
export function useAssistantInvalidation(): Record<
  'invalidateConversationList' | 'invalidateCompanyMemory',
  () => Promise<void>
> {
  const queryClient = useQueryClient();
  return {
    invalidateConversationList: () =>
      queryClient.invalidateQueries({ queryKey: [CONVERSATION_LIST_NAME] }),
    invalidateCompanyMemory: () =>
      queryClient.invalidateQueries({ queryKey: [COMPANY_MEMORY_NAME] }),
  };
}
