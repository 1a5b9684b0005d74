import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { EXPO_CLI, EXPO_SETTINGS, ROOT } from '../../../scripts/project';

const MOBILE = join(ROOT, 'mobile');

function expo(cwd, words, settings = {}) {
  const env = { ...process.env, ...EXPO_SETTINGS, CI: '1', NODE_ENV: undefined, ...settings };
  return promisify(execFile)(process.execPath, [EXPO_CLI, ...words], { cwd, env });
}

async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'food-phone-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

test('the native modules are the versions that Expo expects', async () => {
  const { stdout } = await expo(MOBILE, ['install', '--check']);
  expect(stdout).toContain('Dependencies are up to date');
});

test('a release refuses a server address that is missing or not HTTPS', async () => {
  const config = (API_URL) =>
    expo(MOBILE, ['config', '--json'], { NODE_ENV: 'production', API_URL });
  for (const address of ['http://food.example.com', 'https://', undefined]) {
    await expect(config(address)).rejects.toThrow('starts with https://');
  }
  const { stdout } = await config('https://food.example.com');
  expect(JSON.parse(stdout).extra.apiUrl).toBe('https://food.example.com');
});

test('the step that Gradle and Xcode run fails without a server address', async () => {
  const output = join(await scratchFolder(), 'main.jsbundle');
  const words = ['export:embed', '--platform=android', '--dev=false', `--bundle-output=${output}`];
  await expect(expo(MOBILE, words, { API_URL: undefined })).rejects.toThrow('needs an API_URL');
});

test("Expo's commands can be let online, which Expo Go needs to see an account", async () => {
  onTestFinished(() => vi.unstubAllEnvs());
  vi.stubEnv('EXPO_OFFLINE', '0');
  vi.resetModules();
  expect((await import('../../../scripts/project')).EXPO_SETTINGS.EXPO_OFFLINE).toBe('0');
});

test("a store build's own bundle and source map are sent under its build number", async () => {
  const received = [];
  const bugsnag = createServer(async (request, response) => {
    const { headers, url } = request;
    const form = await new Response(await buffer(request), { headers }).formData();
    const fields = { url };
    for (const [name, value] of form) fields[name] = (await value.text?.()) ?? value;
    received.push(fields);
    response.writeHead(fields.apiKey === 'key' ? 200 : 401).end('Invalid API key');
  }).listen(0, '127.0.0.1');
  await once(bugsnag, 'listening');
  onTestFinished(() => bugsnag.close());

  const folder = await scratchFolder();
  const built = {
    'app/build/generated/assets/react/release/index.android.bundle': 'android code',
    'app/build/generated/sourcemaps/react/release/index.android.bundle.map': 'android map',
    'Products/Applications/FoodDiscovery.app/main.jsbundle': 'ios code',
    'main.jsbundle.map': 'ios map',
  };
  for (const [path, text] of Object.entries(built)) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), text);
  }
  const upload = (words, BUGSNAG_API_KEY = 'key') =>
    promisify(execFile)(process.execPath, ['--import=tsx', 'scripts/source-maps.ts', ...words], {
      cwd: ROOT,
      env: {
        ...process.env,
        BUGSNAG_API_KEY,
        BUGSNAG_UPLOAD_URL: `http://127.0.0.1:${bugsnag.address().port}`,
        BUILD_NUMBER: '7',
        SOURCEMAP_FILE: join(folder, 'main.jsbundle.map'),
      },
    });

  await upload(['android', folder]);
  await upload(['ios', folder]);
  const { version } = JSON.parse(await readFile(join(MOBILE, 'package.json'), 'utf8'));
  const both = { url: '/react-native-source-map', appVersion: version, dev: 'false' };
  expect(received).toMatchObject([
    { ...both, appVersionCode: '7', bundle: 'android code', sourceMap: 'android map' },
    { ...both, appBundleVersion: '7', bundle: 'ios code', sourceMap: 'ios map' },
  ]);
  await expect(upload(['ios', folder], 'wrong')).rejects.toThrow('401: Invalid API key');
  await expect(upload(['android', join(folder, 'app')])).rejects.toThrow('release build first');
});

test('the native projects get the identifier, scenes, the launcher, the link scheme and only the permissions in use', async () => {
  // Prebuild edits package.json, so it works on a copy.
  const copy = await scratchFolder();
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    await cp(join(MOBILE, name), join(copy, name), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  await expo(copy, ['prebuild', '--no-install'], { APP_ID: 'org.example.eat', BUILD_NUMBER: '7' });
  const read = (path) => readFile(join(copy, path), 'utf8');

  const plist = await read('ios/FoodDiscovery/Info.plist');
  expect(plist.match(/\w+(?=UsageDescription)/g).sort()).toEqual([
    'NSCamera',
    'NSLocalNetwork',
    'NSLocationWhenInUse',
    'NSMotion',
    'NSPhotoLibrary',
  ]);
  expect(plist).toContain('<string>fooddiscovery</string>');
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  expect(plist).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true/);
  expect(plist).toContain('<string>exp+food-discovery</string>');
  expect(plist).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
  const appDelegate = await read('ios/FoodDiscovery/AppDelegate.swift');
  expect(appDelegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toContain('startReactNative');
  const project = await read('ios/FoodDiscovery.xcodeproj/project.pbxproj');
  expect(project).toContain('org.example.eat');
  expect(project).toContain('Strip Local Network Keys for Release');
  expect(project).toMatch(/PRODUCT_NAME = "?FoodDiscovery"?;/);
  expect(await read('ios/Podfile')).toContain('$MLRN.post_install');

  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const granted = /(?<=<uses-permission android:name="android\.permission\.)\w+(?![^>]*"remove")/g;
  expect(manifest.match(granted).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('android:scheme="fooddiscovery"');
  expect(manifest).toContain('android:scheme="exp+food-discovery"');
  expect(await read('android/app/src/debug/AndroidManifest.xml')).toContain(
    'usesCleartextTraffic="true"',
  );
  expect(manifest).not.toContain('usesCleartextTraffic="true"');
  expect(await read('android/app/build.gradle')).toMatch(
    /applicationId 'org.example.eat'[^]*versionCode 7/,
  );
});
