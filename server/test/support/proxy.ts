import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy to the tests' PostgreSQL that can go silent without closing anything. */
export async function startProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let silent = false;
  const server = createServer({ allowHalfOpen: true }, (near) => {
    const pair = silent ? [near] : [near, connect(target)];
    for (const socket of pair) sockets.add(socket.on('error', () => undefined));
    if (!silent) near.pipe(pair[1]).pipe(near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    goSilent() {
      silent = true;
      for (const socket of sockets) socket.unpipe();
    },
    /** As after a failover: new connections work, and the old ones stay silent. */
    comeBack: () => void (silent = false),
    stop() {
      for (const socket of sockets) socket.destroy();
      server.close();
    },
  };
}
