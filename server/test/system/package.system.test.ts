import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { api } from '@food/core';
import { expect, onTestFinished, test } from 'vitest';
import { packageFile } from '../../src/paths';
import { runAdmin } from '../support/executable';
import { signUpAt } from '../support/http-client';
import { addDish, addVenue, LISBON } from '../support/places';
import { plainJpeg } from '../support/posts';
import { review } from '../support/reviews';
import { dataForTest, full, serverForTest } from './running';

const ROOT = packageFile('');

async function npm(cwd, ...words) {
  const { stdout } = await promisify(execFile)('npm', words, { cwd, maxBuffer: 2 ** 26 });
  return stdout.trim().split('\n').at(-1);
}

const SOURCES = {
  'its tarball': async (folder) =>
    join(folder, await npm(ROOT, 'pack', '--pack-destination', folder)),
  // This installs every tool and builds the last commit anew, which takes minutes.
  ...(full && { 'a git URL': async () => `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}` }),
};

test.each(Object.keys(SOURCES))(
  'installed elsewhere from %s, the package ranks venues',
  async (source) => {
    const folder = await mkdtemp(join(tmpdir(), 'food-package-'));
    onTestFinished(() => rm(folder, { recursive: true, force: true }));
    await writeFile(join(folder, 'package.json'), '{}');
    await npm(folder, 'install', '--prefer-offline', await SOURCES[source](folder));
    const executable = [join(folder, 'node_modules/.bin/food-discovery')];

    const settings = await dataForTest(false);
    const server = await serverForTest(settings, executable);
    const diner = await signUpAt(server.url, { taste: [5, 5, 5, 5, 5, 5] });
    await addVenue(diner, { name: 'Pizzeria', cuisines: ['italian'] });
    const dish = await addDish(diner, await addVenue(diner, { name: 'Tasted' }));
    for (const taster of [diner, await signUpAt(server.url), await signUpAt(server.url)]) {
      await review(taster, dish, { tags: [3, 3, 3, 3, 3, 3] });
    }
    const { items } = await diner.call(api.forYou, { query: { cityId: LISBON.id } });
    expect(items.map(({ name, match }) => [name, match.percent])).toEqual([
      ['Tasted', 72],
      ['Pizzeria', 40],
    ]);

    const script = /src="([^"]+\.js)"/.exec(await (await fetch(server.url)).text())[1];
    const photo = await diner.upload(await plainJpeg());
    for (const path of [script, `/v1/media/${photo}`, '/v1/openapi.json']) {
      expect((await fetch(server.url + path)).status, path).toBe(200);
    }

    expect(await server.stop()).toBe(0);
    expect(await runAdmin(settings, ['verify'], executable)).toContain('equals its recount');
  },
);
