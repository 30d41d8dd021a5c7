import type { SocketListener } from '../../services/assistantSocket';
import { openAuthorizedSocket } from '../authorizedSocket';

function openRefusedSocket() {
  let tokenGeneration = 1;
  const sentTokens: string[] = [];
  const socket = {
    openConnection(accessToken: string, listener: SocketListener) {
      sentTokens.push(accessToken);
      const timer = setTimeout(listener.onRefusal, 10);
      return () => clearTimeout(timer);
    },
  };
  const authorizer = {
    getAccessToken: () => `access-${tokenGeneration}`,
    refreshAccessToken: jest.fn(async () => void (tokenGeneration += 1)),
    onCompanyInactive: jest.fn(),
  };
  const listener = { onConnect: jest.fn(), onEvent: jest.fn() };
  const closeSocket = openAuthorizedSocket(socket, authorizer, listener);
  return { sentTokens, authorizer, closeSocket };
}

test('the first refusal reconnects at once and later ones after 5 s', async () => {
  const { sentTokens } = openRefusedSocket();

  await jest.advanceTimersByTimeAsync(6_000);

  expect(sentTokens).toEqual(['access-1', 'access-2', 'access-3']);
});

test('a failed token refresh is tried again', async () => {
  const { sentTokens, authorizer } = openRefusedSocket();
  authorizer.refreshAccessToken.mockRejectedValueOnce(new Error('Request timed out'));

  await jest.advanceTimersByTimeAsync(6_000);

  expect(sentTokens).toEqual(['access-1', 'access-2']);
});

test('a closed socket does not reconnect', async () => {
  const { sentTokens, closeSocket } = openRefusedSocket();
  await jest.advanceTimersByTimeAsync(1_000);

  closeSocket();

  await jest.advanceTimersByTimeAsync(60_000);
  expect(sentTokens).toHaveLength(2);
});
