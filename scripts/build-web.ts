import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { EXPO_CLI, EXPO_SETTINGS, ROOT, runNode } from './project';
import { buildIfStale } from './stale';

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Metro keeps all that a library exports, and three quarters of zod are unused. esbuild drops them. */
async function bundleCore(): Promise<string> {
  const outfile = join(ROOT, 'core/dist/web.js');
  await build({
    entryPoints: [join(ROOT, 'core/src/index.ts')],
    outfile,
    bundle: true,
    format: 'esm',
    // The app uses it too.
    external: ['date-fns'],
  });
  return outfile;
}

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

/** The app draws nothing without its fonts, and would only ask for them once its script has run. */
async function preloadFonts(folder: string): Promise<void> {
  const path = join(folder, 'index.html');
  const links = (await readdir(folder, { recursive: true }))
    .filter((file) => file.endsWith('.ttf'))
    .map(
      (file) => `<link rel="preload" as="font" href="/${file.replaceAll(sep, '/')}" crossorigin>`,
    );
  const page = await readFile(path, 'utf8');
  await writeFile(path, page.replace('</head>', `${links.join('')}</head>`));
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
      env: {
        ...process.env,
        ...EXPO_SETTINGS,
        API_URL: undefined,
        WEB_ONLY: '1',
        CORE_BUNDLE: await bundleCore(),
      },
      stdio: ['ignore', process.stderr, process.stderr],
    });
    if (!built) throw new Error('The web build failed.');
    await preloadFonts(folder);
    if (!fast) await precompress(folder);
  });
}
