import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../app';
import { features } from '../features';
import { scheduleJobs } from './jobs/schedule';
import { embeddedUpkeep } from './jobs/upkeep';
import { log } from '../platform/faults';
import { openServices } from '../platform/services';
import { checkFitToServe, type Settings } from '../platform/settings';

/** How long requests under way get to finish. */
const GRACE_MS = 10_000;
/** What still waits by then, as on a database that is cut off, is left. Its transaction rolls back. */
const STOP_MS = GRACE_MS + 3_000;
/** Longer than any statement of a request may take. */
const DATABASE_SILENCE_MS = 30_000;

async function listen(app: FastifyInstance, { host, port, tls }: Settings): Promise<string> {
  await app.listen({ host, port }).catch((error: unknown) => {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop what uses it, or set PORT to another.`);
  });
  const bound = app.server.address() as AddressInfo;
  return `${tls ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${bound.port}`;
}

async function drain(app: FastifyInstance): Promise<void> {
  // Closing ends only the connections that are idle at that moment.
  const sweeping = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close().finally(() => {
    clearInterval(sweeping);
    clearTimeout(deadline);
  });
}

/** Serves until the process is asked to stop. */
export async function serve(settings: Settings, build = buildApp): Promise<void> {
  checkFitToServe(settings);
  const services = await openServices(settings);
  const app = await build(services);
  services.limitSilence?.(DATABASE_SILENCE_MS);
  const address = await listen(app, settings);
  const stopJobs = scheduleJobs(services, [
    ...features.flatMap((feature) => feature.jobs ?? []),
    ...(settings.databaseUrl ? [] : embeddedUpkeep),
  ]);

  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => {
    setTimeout(() => {
      log('stopped_unfinished');
      process.exit();
    }, STOP_MS).unref();
    return (closing ??= Promise.all([drain(app), stopJobs()]).then(services.close));
  };
  // Not `once`: under npm, Ctrl-C arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void close());

  console.log(`Food Discovery is at ${address}`);
}
