import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

export async function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_ADDRESS);
  const [connection] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return connection.status === 'fulfilled';
}
