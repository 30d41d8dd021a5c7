import { io } from 'socket.io-client';

import { createAssistantSocket } from '../assistantSocket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

class FakeSocketClient {
  active = true;
  private readonly handlers = new Map<string, (payload?: object) => void>();

  on(name: string, handler: () => void) {
    this.handlers.set(name, handler);
  }

  off() {
    this.handlers.clear();
    return this;
  }

  disconnect() {
    this.active = false;
    this.receiveEvent('disconnect');
  }

  receiveEvent(name: string, payload?: object) {
    this.handlers.get(name)?.(payload);
  }
}

function openConnection() {
  const client = new FakeSocketClient();
  const listener = { onConnect: jest.fn(), onEvent: jest.fn(), onRefusal: jest.fn() };
  (io as jest.Mock).mockReturnValue(client);
  const closeConnection = createAssistantSocket('https://redloop.test').openConnection(
    'access-1',
    listener,
  );
  return { client, listener, closeConnection };
}

test('the token is sent in the handshake over the websocket transport', () => {
  openConnection();

  expect(io).toHaveBeenLastCalledWith(
    'https://redloop.test',
    expect.objectContaining({ transports: ['websocket'], auth: { token: 'access-1' } }),
  );
});

test.each(['thinking', 'answer', 'sources', 'done', 'error'])('%s reaches the listener', (name) => {
  const { client, listener } = openConnection();

  client.receiveEvent(name, { sequence: 1 });

  expect(listener.onEvent).toHaveBeenCalledWith({ name, sequence: 1 });
});

test.each([
  ['disconnect', false, 1],
  ['connect_error', false, 1],
  ['disconnect', true, 0],
  ['connect_error', true, 0],
])('%s with active=%s reports %d refusals', (name, isActive, expectedCount) => {
  const { client, listener } = openConnection();
  client.active = isActive;

  client.receiveEvent(name);

  expect(listener.onRefusal).toHaveBeenCalledTimes(expectedCount);
});

test('closing the connection is not reported as a refusal', () => {
  const { client, listener, closeConnection } = openConnection();

  closeConnection();

  expect(client.active).toBe(false);
  expect(listener.onRefusal).not.toHaveBeenCalled();
});
