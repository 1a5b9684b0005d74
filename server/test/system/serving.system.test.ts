import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { users } from '../../src/platform/db/schema';
import { postgresUrl } from '../support/database';
import { runExecutable, WITH_SAMPLE } from '../support/executable';
import { signUpAt } from '../support/http-client';
import { dataForTest, inspect, serverForTest } from './running';

test('production refuses to start without PostgreSQL and HTTPS, and creates nothing', async () => {
  const settings = await dataForTest(false, { HOST: '0.0.0.0', PORT: '0' });
  const { code, output } = await runExecutable(settings);
  expect(code).toBe(1);
  expect(output).toMatch(/DATABASE_URL[^]*TLS_CERT_FILE[^]*TRUST_PROXY/);
  expect(existsSync(join(settings.DATA_DIR, 'database'))).toBe(false);
});

test.runIf(postgresUrl)(
  'production serves HTTPS with its own certificate, and no sample',
  async () => {
    const settings = await dataForTest(true, { MODE: 'production', SAMPLE_DATA: '1' });
    const [cert, key] = ['cert.pem', 'key.pem'].map((name) => join(settings.DATA_DIR, name));
    const selfSigned =
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...selfSigned.split(' '), '-out', cert, '-keyout', key], {
      stdio: 'ignore',
    });

    const wrong = await runExecutable({ ...settings, TLS_CERT_FILE: key, TLS_KEY_FILE: key });
    expect(wrong.output).toMatch(/^Cannot use TLS_CERT_FILE/);

    const server = await serverForTest(
      { ...settings, TLS_CERT_FILE: cert, TLS_KEY_FILE: key },
      WITH_SAMPLE,
    );
    const [response] = await once(
      get(`${server.url}/v1/me`, { ca: readFileSync(cert) }),
      'response',
    );
    expect((await json(response)).error.code).toBe('not_signed_in');
    expect(response.headers['strict-transport-security']).toBeDefined();
    expect(await inspect(settings, ({ db }) => db.$count(users))).toBe(0);
  },
);

test('a second server is told why it cannot have the same data or port', async () => {
  const settings = await dataForTest(false);
  const { port } = await serverForTest(settings);
  expect((await runExecutable({ ...settings, PORT: '0' })).output).toContain(
    'in use by another process',
  );
  expect(await runExecutable(await dataForTest(undefined, { PORT: port }))).toEqual({
    code: 1,
    output: `Port ${port} is in use. Stop what uses it, or set PORT to another.\n`,
  });
});

test('asked to stop, a server takes no new connection, finishes its request and exits with 0', async () => {
  const server = await serverForTest(await dataForTest(undefined));
  const { token } = await signUpAt(server.url);
  const slow = request(`${server.url}/v1/me/profile`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const exited = server.stop('SIGTERM');
  const accepts = () =>
    fetch(`${server.url}/health`).then(
      () => true,
      () => false,
    );
  await expect.poll(accepts, { timeout: 8000 }).toBe(false);
  slow.end(JSON.stringify({ bio: 'Last words' }));
  const [response] = await once(slow, 'response');
  expect((await json(response)).bio).toBe('Last words');
  expect(await exited).toBe(0);
});
