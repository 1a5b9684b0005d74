import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import buildTowns from './build-towns';
import { ROOT } from './project';
import { buildIfStale } from './stale';

/** Bundled CommonJS libraries call `require` for Node's own modules. */
const REQUIRE = `import { createRequire as requireAt } from 'node:module'; const require = requireAt(import.meta.url);`;

/** The licences of the libraries in the bundle, which must travel with their code. */
function licences(inputs: string[]): string {
  const folders = inputs.map((input) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(input)?.[0]);
  return [...new Set(folders)]
    .filter((folder) => folder !== undefined && existsSync(join(ROOT, folder)))
    .flatMap((folder = '') =>
      readdirSync(join(ROOT, folder))
        .filter((name) => /^(licen[cs]e|notice)([.-]|$)/i.test(name))
        .map((name) => `== ${folder}\n\n${readFileSync(join(ROOT, folder, name), 'utf8')}`),
    )
    .join('\n\n');
}

/**
 * Bundles the released server, or the one of `dev/` with the sample. The root's `dependencies` hold
 * native code or data files, and stay outside the bundle.
 */
export async function buildServer(name: 'server' | 'dev'): Promise<void> {
  await buildTowns();
  const folders = new Set([`${name}/src`, 'server/src', 'core/src']);
  const sources = [...folders, 'package.json', 'scripts/build-server.ts'];
  return buildIfStale({ output: `dist/${name}`, sources }, async (outdir) => {
    console.error('Building the server.');
    const { metafile } = await build({
      absWorkingDir: ROOT,
      entryPoints: [`${name}/src/main.ts`],
      outdir,
      bundle: true,
      splitting: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      external: [...Object.keys(manifest.dependencies), 'pg-native'],
      banner: { js: REQUIRE },
      metafile: true,
    });
    writeFileSync(join(outdir, 'LICENCES.txt'), licences(Object.keys(metafile.inputs)));
  });
}
