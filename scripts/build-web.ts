import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { EXPO_CLI, EXPO_SETTINGS, ROOT, runNode } from './project';
import { buildIfStale } from './stale';

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** The server sends these copies as they are, and spends no time compressing. */
async function precompress(folder: string): Promise<void> {
  const names = await readdir(folder, { recursive: true });
  const paths = names.filter((name) => /\.(js|css|ttf|json)$/.test(name));
  await Promise.all(
    paths.map(async (name) => {
      const path = join(folder, name);
      const bytes = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI));
      await writeFile(
        `${path}.gz`,
        await promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }),
      );
    }),
  );
}

/**
 * Expo puts what later screens share into one script, and has the page load it first although no
 * first screen uses it. The page only names it here, and `sharedScript.web.ts` fetches it.
 */
async function postponeSharedScript(folder: string): Promise<void> {
  const path = join(folder, 'index.html');
  const page = await readFile(path, 'utf8');
  const [tag, address] = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/.exec(page) ?? [];
  if (!tag) throw new Error('The page does not load a shared script the way that Expo used to.');
  const mention = `<meta name="shared-script" content="${address}">`;
  await writeFile(path, page.replace(tag, '').replace('</head>', `${mention}</head>`));
}

/** `FAST_BUILD=1` leaves the app unminified and uncompressed, for work on screens. */
export function buildWeb(): Promise<void> {
  const fast = process.env.FAST_BUILD === '1';
  const target = {
    output: 'dist/web',
    sources: ['mobile', 'core/src', 'scripts/build-web.ts'],
    variant: `${fast ? 'fast' : ''}${process.env.BUGSNAG_API_KEY ?? ''}`,
  };
  return buildIfStale(target, async (folder) => {
    console.error('Building the app for the web. The first build takes a minute or two.');
    const options = ['--platform=web', `--output-dir=${folder}`, ...(fast ? ['--no-minify'] : [])];
    const built = await runNode([EXPO_CLI, 'export', ...options], {
      cwd: join(ROOT, 'mobile'),
      env: { ...process.env, ...EXPO_SETTINGS, API_URL: undefined },
      stdio: ['ignore', process.stderr, process.stderr],
    });
    if (!built) throw new Error('The web build failed.');
    await postponeSharedScript(folder);
    if (!fast) await precompress(folder);
  });
}
