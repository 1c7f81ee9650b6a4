import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_REDIS_PORT = 6379;

/** Starts a loopback TCP proxy to `redisUrl`, so that test `t` can simulate an outage. */
export async function startRedisProxy(t, redisUrl) {
  const target = new URL(redisUrl);
  const clientSockets = new Set();
  let isAvailable = true;

  const server = createServer((clientSocket) => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const redisSocket = connect(target.port || DEFAULT_REDIS_PORT, target.hostname);
    pipeline(clientSocket, redisSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function startOutage() {
    isAvailable = false;
    for (const socket of clientSockets) socket.destroy();
  }

  t.after(() => {
    startOutage();
    server.close();
  });

  const url = new URL(redisUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    startOutage,
    endOutage() {
      isAvailable = true;
    },
    /** Keeps the connections open but forwards no more commands. */
    stallConnections() {
      for (const socket of clientSockets) socket.unpipe();
    },
  };
}
