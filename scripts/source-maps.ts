// Sends a store build's bundle and source map to Bugsnag, which otherwise shows only offsets.
import { existsSync, openAsBlob } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join, resolve } from 'node:path';
import type * as ExpoConfig from 'expo/config';
import { ROOT } from './project';

const MOBILE = join(ROOT, 'mobile');
const { BUGSNAG_API_KEY, BUGSNAG_UPLOAD_URL = 'https://upload.bugsnag.com' } = process.env;

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

const [platform, folder] = process.argv.slice(2);
const { getConfig } = createRequire(`${MOBILE}/`)('expo/config') as typeof ExpoConfig;
const { version, ios, android } = getConfig(MOBILE, { skipPlugins: true }).exp;

/** The files must be the native build's own: a second bundling gives other offsets. */
function builtFiles(): { bundle: string; sourceMap: string } {
  const given = folder && resolve(process.env.INIT_CWD ?? '', folder);
  if (platform === 'android') {
    const generated = join(given ?? join(MOBILE, 'android'), 'app/build/generated');
    return {
      bundle: join(generated, 'assets/react/release/index.android.bundle'),
      sourceMap: join(generated, 'sourcemaps/react/release/index.android.bundle.map'),
    };
  }
  if (platform !== 'ios' || !given) fail('Give `android`, or `ios` and the path of the archive.');
  return {
    bundle: join(given, 'Products/Applications/FoodDiscovery.app/main.jsbundle'),
    sourceMap: process.env.SOURCEMAP_FILE ?? fail('Set SOURCEMAP_FILE as it was for the build.'),
  };
}

const fields = {
  apiKey: BUGSNAG_API_KEY ?? fail('Set BUGSNAG_API_KEY as it was for the build.'),
  platform,
  appVersion: version,
  ...(platform === 'ios'
    ? { appBundleVersion: ios?.buildNumber }
    : { appVersionCode: android?.versionCode }),
  dev: false,
  overwrite: true,
  projectRoot: ROOT,
};
const body = new FormData();
for (const [name, value] of Object.entries(fields)) body.set(name, String(value));
for (const [name, path] of Object.entries(builtFiles())) {
  if (!existsSync(path)) fail(`${path} is missing. Make the release build first.`);
  body.set(name, await openAsBlob(path), basename(path));
}

const address = new URL('/react-native-source-map', BUGSNAG_UPLOAD_URL);
const answer = await fetch(address, { method: 'POST', body }).catch(() =>
  fail(`${address.host} could not be reached.`),
);
if (!answer.ok) fail(`Bugsnag answered ${answer.status}: ${await answer.text()}`);
console.log('Bugsnag has the source map.');
