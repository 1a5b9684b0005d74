import { Socket } from 'node:net';
import type pg from 'pg';

function socketOf(client: pg.PoolClient): Socket {
  const { stream } = client.connection;
  if (!(stream instanceof Socket)) throw new Error('The connection has no socket');
  return stream;
}

/**
 * A database that is cut off closes nothing, and would leave its queries waiting for ever. Gives the
 * function that sets how long a connection in use may carry no byte before it fails.
 */
export function watchSilence(pool: pg.Pool): (milliseconds: number) => void {
  const idle = new Set<pg.PoolClient>();
  let limit = 0;
  pool.on('connect', (client) => {
    socketOf(client).on('timeout', () => {
      // The idle ones are probably cut off too, and each would cost a request the same wait.
      for (const lost of [client, ...idle]) socketOf(lost).destroy();
    });
  });
  pool.on('acquire', (client) => {
    idle.delete(client);
    socketOf(client).setTimeout(limit);
  });
  pool.on('release', (_, client) => {
    idle.add(client);
    socketOf(client).setTimeout(0);
  });
  pool.on('remove', (client) => idle.delete(client));
  return (milliseconds) => {
    limit = milliseconds;
  };
}
