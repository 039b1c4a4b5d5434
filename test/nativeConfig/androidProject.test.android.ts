import { AndroidConfig } from 'expo/config-plugins';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { getAndroidLibraryDirectories, prebuildAndroid } from './expoCli';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const ALLOWED_RELEASE_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Applies the manifest merger's rule for permissions: the union, less every `remove` marker. */
function mergePermissions(manifests: Manifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const names = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) {
    if (entry.$['tools:node'] === 'remove') {
      names.delete(entry.$['android:name']);
    }
  }
  return [...names].sort();
}

function readLibraryManifests(): Promise<Manifest[]> {
  const manifestPaths = getAndroidLibraryDirectories()
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map((manifestPath) => readAndroidManifestAsync(manifestPath)));
}

let projectDirectory: string;
let mainManifest: Manifest;
let debugManifest: Manifest;
let releaseManifest: Manifest;
let libraryManifests: Manifest[];

function readAppManifest(sourceSet: string): Promise<Manifest> {
  return readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, 'android', relativePath), 'utf8');
}

beforeAll(async () => {
  projectDirectory = prebuildAndroid();
  mainManifest = await readAppManifest('main');
  debugManifest = await readAppManifest('debug');
  releaseManifest = await readAppManifest('release');
  libraryManifests = await readLibraryManifests();
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('a release build has exactly the allowed permissions', () => {
  const permissions = mergePermissions([releaseManifest, mainManifest, ...libraryManifests]);

  expect(permissions).toEqual(ALLOWED_RELEASE_PERMISSIONS);
});

test('a debug build keeps INTERNET for Metro', () => {
  const permissions = mergePermissions([debugManifest, mainManifest, ...libraryManifests]);

  expect(permissions).toContain('android.permission.INTERNET');
});

test('the app manifest declares no service', () => {
  expect(getMainApplicationOrThrow(mainManifest).service).toBeUndefined();
});

test('backup is disabled', () => {
  expect(getMainApplicationOrThrow(mainManifest).$['android:allowBackup']).toBe('false');
});

test('the camera is optional', () => {
  expect(mainManifest.manifest['uses-feature']).toEqual([
    { $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' } },
    { $: { 'android:name': 'android.hardware.camera.autofocus', 'android:required': 'false' } },
  ]);
});

test.each([
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'layoutDirection',
  'locale',
  'orientation',
  'uiMode',
])('a change of %s does not recreate the Activity', (configChange) => {
  const configChanges = getMainActivityOrThrow(mainManifest).$['android:configChanges'];

  expect(configChanges?.split('|')).toContain(configChange);
});

test('the AsyncStorage database may grow to 64 MB', () => {
  const properties = readProjectFile('gradle.properties');

  expect(properties.split('\n')).toContain('AsyncStorage_db_size_in_MB=64');
});

test.each([
  ['values', '#B04A00'],
  ['values-night', '#FFB777'],
])('%s/colors.xml sets the accent to %s', (resourceDirectory, expectedColor) => {
  const colors = readProjectFile(`app/src/main/res/${resourceDirectory}/colors.xml`);

  expect(colors).toContain(`<color name="colorAccent">${expectedColor}</color>`);
});
