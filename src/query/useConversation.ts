import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { ConversationDetail } from '../api/generated/schema';
import { useAppContext, useWorkspace } from '../context/AppContext';
import { findStreamingAnswer, type StreamEvent } from '../domain/assistant/answerStream';
import { useIsOnline } from '../hooks/useSyncState';
import { openAuthorizedSocket } from '../sync/authorizedSocket';
import { ConversationSync } from '../sync/ConversationSync';

interface LiveConversation {
  detail: ConversationDetail | undefined;
  /** Why the latest fetch failed, or null if it succeeded. */
  fetchError: Error | null;
  refetchConversation: () => Promise<unknown>;
  conversationSync: ConversationSync;
}

// Completes an answer on a network that blocks websockets, or after a socket died silently.
const STREAMING_POLL_INTERVAL_MS = 5_000;

/** The phone's copy of a conversation, kept up to date while the component is mounted. */
export function useConversation(conversationId: string): LiveConversation {
  const { services, sessionStore } = useAppContext();
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const conversationSync = useMemo(
    () => new ConversationSync(workspace, conversationId),
    [workspace, conversationId],
  );
  const detail = useQuery(conversationSync.query.options).data ?? undefined;
  const isStreaming = findStreamingAnswer(detail?.messages ?? []) !== undefined;
  const { error, refetch } = useQuery({
    queryKey: ['conversation-fetch', conversationId, isOnline],
    queryFn: () => conversationSync.fetchConversation().then(() => null),
    refetchInterval: isStreaming && STREAMING_POLL_INTERVAL_MS,
    gcTime: 0,
    // Without data, `refetch` would join a request that began before the socket connected.
    initialData: null,
  });

  // A socket takes up to a minute to notice that the signal was lost or that iOS suspended it, so
  // a change of `isOnline` and foregrounding each open a new one.
  useEffect(() => {
    const authorizer = sessionStore.getState().createAuthorizer(workspace.userId);

    async function handleEvent(event: StreamEvent): Promise<void> {
      if (event.conversationId === conversationId && !(await conversationSync.applyEvent(event))) {
        await refetch();
      }
    }

    function openSocket(): () => void {
      return openAuthorizedSocket(services.assistantSocket, authorizer, {
        onConnect: () => void refetch(),
        onEvent: handleEvent,
      });
    }

    let closeSocket = openSocket();
    const unsubscribe = services.appLifecycle.subscribe((state) => {
      if (state === 'active') {
        closeSocket();
        closeSocket = openSocket();
      }
    });
    return () => {
      unsubscribe();
      closeSocket();
    };
  }, [conversationId, conversationSync, isOnline, refetch, services, sessionStore, workspace]);

  return { detail, fetchError: error, refetchConversation: refetch, conversationSync };
}
