import type { Authorizer } from '../api/interceptors/authorization';
import type { AssistantSocket, SocketListener } from '../services/assistantSocket';

const RECONNECT_DELAY_MS = 5_000;

/** Reopens a refused connection with a fresh access token. Returns the function that closes it. */
export function openAuthorizedSocket(
  socket: AssistantSocket,
  authorizer: Authorizer,
  listener: Omit<SocketListener, 'onRefusal'>,
): () => void {
  let isClosed = false;
  let delayMs = 0;
  let refusedToken: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closeConnection: (() => void) | undefined;

  async function openConnection(): Promise<void> {
    // A request may have refreshed the token since the refusal.
    if (authorizer.getAccessToken() === refusedToken) {
      await authorizer.refreshAccessToken();
    }
    if (isClosed) {
      return;
    }
    const accessToken = authorizer.getAccessToken();
    closeConnection = socket.openConnection(accessToken, {
      onEvent: listener.onEvent,
      onConnect() {
        delayMs = 0;
        listener.onConnect();
      },
      onRefusal() {
        refusedToken = accessToken;
        closeConnection?.();
        scheduleConnection();
      },
    });
  }

  function scheduleConnection(): void {
    if (!isClosed) {
      timer = setTimeout(() => openConnection().catch(scheduleConnection), delayMs);
      delayMs = RECONNECT_DELAY_MS;
    }
  }

  openConnection().catch(scheduleConnection);
  return () => {
    isClosed = true;
    clearTimeout(timer);
    closeConnection?.();
  };
}
