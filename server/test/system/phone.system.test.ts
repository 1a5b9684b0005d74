import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { EXPO_CLI, EXPO_SETTINGS, ROOT } from '../../../scripts/project';

const MOBILE = join(ROOT, 'mobile');

function expo(cwd, words, settings = {}) {
  const env = { ...process.env, ...EXPO_SETTINGS, CI: '1', NODE_ENV: undefined, ...settings };
  return promisify(execFile)(process.execPath, [EXPO_CLI, ...words], { cwd, env });
}

test('the native modules are the versions that Expo expects', async () => {
  const { stdout } = await expo(MOBILE, ['install', '--check']);
  expect(stdout).toContain('Dependencies are up to date');
});

test('a release refuses a server address that is not HTTPS', async () => {
  const config = (API_URL) =>
    expo(MOBILE, ['config', '--json'], { NODE_ENV: 'production', API_URL });
  await expect(config('http://food.example.com')).rejects.toThrow('starts with https://');
  const { stdout } = await config('https://food.example.com');
  expect(JSON.parse(stdout).extra.apiUrl).toBe('https://food.example.com');
});

test('the native projects get the identifier, the link scheme and only the permissions in use', async () => {
  // Prebuild edits package.json, so it works on a copy.
  const copy = await mkdtemp(join(tmpdir(), 'food-prebuild-'));
  onTestFinished(() => rm(copy, { recursive: true, force: true }));
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    await cp(join(MOBILE, name), join(copy, name), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  await expo(copy, ['prebuild', '--no-install'], { APP_ID: 'org.example.eat', BUILD_NUMBER: '7' });
  const read = (path) => readFile(join(copy, path), 'utf8');

  const plist = await read('ios/FoodDiscovery/Info.plist');
  expect(plist.match(/\w+(?=UsageDescription)/g).sort()).toEqual([
    'NSCamera',
    'NSLocationWhenInUse',
    'NSPhotoLibrary',
  ]);
  expect(plist).toContain('<string>fooddiscovery</string>');
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  expect(await read('ios/FoodDiscovery.xcodeproj/project.pbxproj')).toContain('org.example.eat');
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
  expect(manifest).not.toContain('usesCleartextTraffic="true"');
  expect(await read('android/app/build.gradle')).toMatch(
    /applicationId 'org.example.eat'[^]*versionCode 7/,
  );
});
