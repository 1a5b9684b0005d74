import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api } from '@food/core';
import { expect, onTestFinished, test } from 'vitest';
import { postgresUrl } from '../support/database';
import { freePorts } from '../support/free-port';
import { signUpAt } from '../support/http-client';
import { addVenue } from '../support/places';
import { startProxy } from '../support/proxy';
import { dataForTest, serverForTest } from './running';

const hasPgBouncer = spawnSync('pgbouncer', ['--version']).status === 0;

/** With its default settings. Gives the address of the same database through it. */
async function behindPgBouncer(databaseUrl: string): Promise<string> {
  const url = new URL(databaseUrl);
  const folder = await mkdtemp(join(tmpdir(), 'pgbouncer-'));
  await chmod(folder, 0o755);
  const [port] = await freePorts();
  const login = `user=${url.username} ${url.password && `password=${url.password}`}`;
  const lines = [
    '[databases]',
    `* = host=${url.hostname} port=${url.port || 5432} ${login}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
  ];
  await writeFile(join(folder, 'pgbouncer.ini'), lines.join('\n'));
  // It does not run as root.
  const user = process.getuid?.() === 0 ? ['-u', 'nobody'] : [];
  const pooler = spawn('pgbouncer', [...user, join(folder, 'pgbouncer.ini')]);
  let output = '';
  pooler.stderr.on('data', (text) => (output += text));
  onTestFinished(async () => {
    pooler.kill('SIGKILL');
    await once(pooler, 'close');
    await rm(folder, { recursive: true });
  });
  await expect.poll(() => output, { timeout: 20_000 }).toContain('process up');
  url.host = `127.0.0.1:${port}`;
  return url.href;
}

test.runIf(postgresUrl && hasPgBouncer)(
  'two servers migrate and serve behind PgBouncer',
  async () => {
    const settings = await dataForTest(true);
    settings.DATABASE_URL = await behindPgBouncer(settings.DATABASE_URL);
    const [first, second] = await Promise.all([serverForTest(settings), serverForTest(settings)]);
    const { id } = await addVenue(await signUpAt(first.url), { name: 'Pooled' });
    const other = await signUpAt(second.url);
    expect((await other.call(api.getVenue, { params: { id } })).name).toBe('Pooled');
  },
);

test.runIf(postgresUrl)(
  'with the database silent, /health answers and SIGTERM ends the server',
  async () => {
    const settings = await dataForTest(true);
    const proxy = await startProxy(settings.DATABASE_URL);
    onTestFinished(proxy.stop);
    const server = await serverForTest({ ...settings, DATABASE_URL: proxy.url });
    proxy.goSilent();
    const health = await fetch(`${server.url}/health`, { signal: AbortSignal.timeout(9000) });
    expect(health.status).toBe(503);
    const asked = Date.now();
    expect(await server.stop()).toBe(0);
    expect(Date.now() - asked).toBeLessThan(20_000);
  },
);
