// Reads the native projects that `expo prebuild` writes, which takes no SDK. Nothing is compiled.
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { rootCertificates } from 'node:tls';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { ROOT } from '../../scripts/lib/run.js';

const MODULES = join(ROOT, 'node_modules');
const ANDROID = 'android/app/src/main';
const IOS = 'ios/WorkplaceSafety';
const [AUTHORITY] = rootCertificates;

let folder, app;
const read = (path) => readFile(join(app, path), 'utf8');
const namesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);
const expo = (line, env) =>
  promisify(execFile)(process.execPath, [join(MODULES, 'expo/bin/cli'), ...line.split(' ')], {
    cwd: app,
    env: { ...env, HOME: folder, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'safety-phone-'));
  app = join(folder, 'app');
  await symlink(MODULES, join(folder, 'node_modules'));
  for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/lib/theme']) {
    await cp(join(ROOT, 'app', path), join(app, path), { recursive: true });
  }
  await writeFile(join(app, 'ca.pem'), `${AUTHORITY}\nA private key could follow here.\n`);
  await expo('prebuild --no-install', { APP_CA_FILE: 'ca.pem' });
});
afterAll(() => rm(folder, { recursive: true, force: true }));

/** What Gradle would merge in from installed packages. Libraries that it fetches are not here. */
async function packageManifests() {
  const names = await readdir(MODULES);
  for (const scope of names.filter((name) => name.startsWith('@'))) {
    names.push(...(await readdir(join(MODULES, scope))).map((name) => join(scope, name)));
  }
  const paths = names.map((name) => join(MODULES, name, 'android/src/main/AndroidManifest.xml'));
  return Promise.all(paths.map((path) => readFile(path, 'utf8').catch(() => '')));
}

test('Android is asked for no permission that the app does not use', async () => {
  const manifest = await read(`${ANDROID}/AndroidManifest.xml`);
  const merged = [manifest, ...(await packageManifests())].join();
  const asked = new Set(namesIn(merged, /<uses-permission[^>]*android:name="[\w.]*?(\w+)"/g));
  for (const name of namesIn(manifest, /permission\.(\w+)"[^>]*node="remove"/g)) asked.delete(name);
  expect([...asked].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

test('nor is iOS, and each request gives our own reason in both languages', async () => {
  for (const file of ['Info.plist', 'Supporting/zh-Hans.lproj/InfoPlist.strings']) {
    const text = await read(`${IOS}/${file}`);
    const asked = namesIn(text, /NS(\w+)UsageDescription/g).sort();
    expect(asked).toEqual(['Camera', 'LocalNetwork', 'LocationWhenInUse', 'Microphone']);
    // A release build drops a reason that names it.
    expect(text).not.toContain('Expo Dev Launcher');
  }
});

test("a release takes only HTTPS, and trusts the plant's own authority", async () => {
  expect((await read(`${IOS}/Info.plist`)).replace(/\s/g, '')).toContain(
    '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/></dict>',
  );
  const manifest = await read(`${ANDROID}/AndroidManifest.xml`);
  expect(manifest).toContain('android:usesCleartextTraffic="false"');
  const [rulesName] = namesIn(manifest, /networkSecurityConfig="@([\w/]+)"/g);
  const rules = await read(`${ANDROID}/res/${rulesName}.xml`);
  expect(rules).toContain('cleartextTrafficPermitted="false"');
  const [system, own] = namesIn(rules, /<certificates src="@?([\w/]+)"/g);
  expect(system).toBe('system');
  const builtIn = await read(`${ANDROID}/res/${own}.pem`);
  expect(builtIn.replace(/\s/g, '')).toBe(AUTHORITY.replace(/\s/g, ''));
});

test('only a development build reaches a server over plain HTTP', async () => {
  const introspect = (env) =>
    expo('config --type introspect --json', { APP_SERVER_URL: 'http://192.0.2.1:8080', ...env });
  await expect(introspect({})).rejects.toThrow('Only a development build may use plain HTTP');
  const { stdout } = await introspect({ APP_ENV: 'development' });
  expect(stdout).toContain('"android:usesCleartextTraffic":"true"');
  const { ios, extra } = JSON.parse(stdout);
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  expect(extra).toMatchObject({ serverUrl: 'http://192.0.2.1:8080', httpsOnly: false });
});
