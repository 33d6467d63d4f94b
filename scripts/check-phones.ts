// Checks all of the phone app that can be checked without Apple's and Google's SDKs.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import permissionTexts from '../apps/mobile/permission-texts.json';
import { runExpo } from './expo';
import { listFiles } from './list-files';
import { DIST, MOBILE_APP } from './paths';

const PROJECT_FILES = ['package.json', 'app.config.ts', 'permission-texts.json', 'assets', 'plugins'];
const ANDROID_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE'];
const NATIVE_PACKAGES = ['@react-native-ml-kit/text-recognition', 'expo-camera', 'expo-sqlite'];
const WEB_ONLY_NAMES = ['zxing_reader', 'wa-sqlite', '.tflite', 'litert_wasm'];
/** Larger than any picture or font of the app, and smaller than the text reader's models and runtime. */
const LARGEST_ASSET_BYTES = 2_000_000;

const requireFromApp = createRequire(join(MOBILE_APP, 'package.json'));

function read(...path: string[]): string {
  return readFileSync(join(...path), 'utf8');
}

async function checkBundles(folder: string): Promise<void> {
  // The Hermes compiler is not published for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder, ...bytecode]);

  const bundles = await listFiles(join(folder, '_expo'));
  assert.equal(bundles.length, 2, 'There should be one bundle for each platform');
  for (const bundle of bundles) {
    const found = WEB_ONLY_NAMES.filter((name) => readFileSync(bundle).includes(name));
    assert.deepEqual(found, [], `${bundle} names files that only the web needs`);
  }
  for (const asset of await listFiles(join(folder, 'assets'))) {
    assert.ok((await stat(asset)).size < LARGEST_ASSET_BYTES, `${asset} is too large for a phone asset`);
  }
}

/** The names of the Expo modules and the React Native libraries that a native build would include. */
function linkedPackages(platform: 'ios' | 'android'): string[] {
  const autolinking = requireFromApp.resolve('expo/bin/autolinking');
  function ask<Answer>(command: string, target: string): Answer {
    const args = [autolinking, command, '--platform', target, '--json'];
    return JSON.parse(execFileSync(process.execPath, args, { cwd: MOBILE_APP, encoding: 'utf8' }));
  }
  const { modules } = ask<{ modules: { packageName: string }[] }>('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = ask<{ dependencies: object }>('react-native-config', platform);
  const linked = [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
  for (const name of NATIVE_PACKAGES) assert.ok(linked.includes(name), `${name} is not linked on ${platform}`);
  return linked;
}

function libraryManifests(name: string): string[] {
  const places = requireFromApp.resolve.paths(name) ?? [];
  return places.map((folder) => join(folder, name, 'android/src/main/AndroidManifest.xml')).filter(existsSync);
}

function checkAndroid(project: string): void {
  const manifest = read(project, 'android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);

  // Gradle merges each library's permissions into the app's, less those that the app removes.
  const manifests = [
    manifest,
    ...linkedPackages('android')
      .flatMap(libraryManifests)
      .map((path) => read(path)),
  ];
  const tags = manifests.flatMap((xml) => xml.match(/<uses-permission[^>]*>/g) ?? []);
  const nameOf = (tag: string): string | undefined => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)?.[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = new Set(tags.map(nameOf).filter((name) => !removed.includes(name)));
  assert.deepEqual([...asked].sort(), ANDROID_PERMISSIONS);
}

function checkIos(project: string): void {
  linkedPackages('ios');
  const app = join(project, 'ios/GlutenScanner');
  const info = read(app, 'Info.plist');
  assert.doesNotMatch(info, /NSMicrophoneUsageDescription/);
  assert.ok(info.includes(permissionTexts.en.camera) && info.includes(permissionTexts.en.photos));
  assert.match(read(app, 'AppDelegate.swift'), /isExcludedFromBackup = true/);

  for (const [language, { camera, photos }] of Object.entries(permissionTexts)) {
    const strings = read(app, `Supporting/${language}.lproj/InfoPlist.strings`);
    assert.ok(strings.includes(camera) && strings.includes(photos), `The ${language} permission texts are missing`);
  }
}

// The folder lies inside the repository, so that the copy of the app finds the installed packages.
await mkdir(DIST, { recursive: true });
const project = await mkdtemp(join(DIST, '.phones-'));
try {
  await Promise.all(PROJECT_FILES.map((name) => cp(join(MOBILE_APP, name), join(project, name), { recursive: true })));
  runExpo(['prebuild', project, '--no-install']);
  checkAndroid(project);
  checkIos(project);
  await checkBundles(join(project, 'bundles'));
  console.log('The native projects, their libraries and both bundles are as expected.');
} finally {
  await rm(project, { recursive: true });
}
