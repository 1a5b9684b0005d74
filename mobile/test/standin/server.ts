import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pathOf } from '@food/core';

/** Starts what `npm run stand-in` starts, on a free port. */
export async function startStandIn() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/src/standin/main.ts'], {
    cwd: join(__dirname, '../../..'),
    env: { ...process.env, PORT: '0', SAMPLE_DATA: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const address = await new Promise((resolve, reject) => {
    child.on('exit', (code) => reject(new Error(`The stand-in ended with ${code}`)));
    child.stdout.on('data', (text) => {
      const found = /http:\/\/[\w.]+:\d+/.exec(text);
      if (found) resolve(found[0]);
    });
  });

  async function send(method, path, body, token) {
    const headers = {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const sent = request(address + path, { method, headers, agent: false });
    const [answer] = await once(sent.end(body && JSON.stringify(body)), 'response');
    const bytes = await buffer(answer);
    if (answer.statusCode !== 200) throw new Error(`${path}: ${answer.statusCode} ${bytes}`);
    return bytes;
  }

  return {
    address,
    download: (path, token) => send('GET', `/v1/media/${path}`, undefined, token),
    async call(route, { params, query, body } = {}, token = undefined) {
      const path = `/v1${pathOf(route, params)}?${Object.entries(query ?? {})
        .map((pair) => pair.join('='))
        .join('&')}`;
      return JSON.parse(await send(route.method, path, body, token));
    },
    switchOn: (fault) => send('POST', '/stand-in/faults', fault),
    switchOff: () => send('DELETE', '/stand-in/faults'),
    stop: () => child.kill() && once(child, 'exit'),
  };
}
