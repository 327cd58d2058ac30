import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback TCP proxy to the test database, which can simulate an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isReachable = true;

  const server = createServer((socket) => {
    if (!isReachable) return socket.destroy();
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setReachable(newValue) {
    isReachable = newValue;
    if (!isReachable) sockets.forEach((socket) => socket.destroy());
  }
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    setReachable,
    stop() {
      setReachable(false);
      server.close();
    },
  };
}
