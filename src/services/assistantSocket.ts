import { io } from 'socket.io-client';

import type { StreamEvent } from '../domain/assistant/answerStream';

export interface SocketListener {
  /** Also called after each reconnection. Events from before it are not replayed. */
  onConnect(): void;
  onEvent(event: StreamEvent): void;
  /** The server refused or ended the connection, which then stays closed. */
  onRefusal(): void;
}

export interface AssistantSocket {
  /** Reconnects by itself after a network failure. Returns the function that closes it. */
  openConnection(accessToken: string, listener: SocketListener): () => void;
}

const EVENT_NAMES: StreamEvent['name'][] = ['thinking', 'answer', 'sources', 'done', 'error'];

export function createAssistantSocket(serverUrl: string): AssistantSocket {
  return {
    openConnection(accessToken, listener) {
      const socket = io(serverUrl, {
        transports: ['websocket'],
        auth: { token: accessToken },
        forceNew: true,
      });

      function reportRefusal(): void {
        if (!socket.active) {
          listener.onRefusal();
        }
      }

      socket.on('connect', listener.onConnect);
      socket.on('connect_error', reportRefusal);
      socket.on('disconnect', reportRefusal);
      for (const name of EVENT_NAMES) {
        socket.on(name, (payload) => listener.onEvent({ ...payload, name }));
      }
      // The listeners go first, because `disconnect()` emits an event that looks like a refusal.
      return () => void socket.off().disconnect();
    },
  };
}
