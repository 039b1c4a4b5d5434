import type { ExpoConfig } from 'expo/config';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getIosLibraryDirectories, introspectConfig, resolveExpoModules } from './expoCli';

/** A required-reason code of a privacy manifest, such as `C617.1`. */
const REASON_CODE_PATTERN = /(?<=<string>)[0-9A-F]{4}\.\d(?=<\/string>)/g;

function findPrivacyManifests(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.xcprivacy'))
    .map((relativePath) => path.join(directory, relativePath));
}

function readLibraryReasonCodes(): Set<string> {
  const reasonCodes = getIosLibraryDirectories()
    .flatMap(findPrivacyManifests)
    .flatMap((manifestPath) => readFileSync(manifestPath, 'utf8').match(REASON_CODE_PATTERN) ?? []);
  return new Set(reasonCodes);
}

const { infoPlist = {}, entitlements, privacyManifests } = introspectConfig<ExpoConfig>().ios ?? {};

test('Info.plist has exactly the allowed permission prompts', () => {
  const promptKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(promptKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
  '%s says that the photo stays on the device',
  (promptKey) => {
    expect(infoPlist[promptKey]).toContain('The photo stays on this device.');
  },
);

test('the app has no background mode', () => {
  expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test('the app has no entitlement', () => {
  expect(entitlements ?? {}).toEqual({});
});

test('the document directory is not exposed through file sharing', () => {
  expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
});

test('AsyncStorage keeps its default of excluding its files from backup', () => {
  expect(infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
});

test('the backup exclusion module is linked', () => {
  const subscribers = resolveExpoModules('ios').flatMap(
    ({ appDelegateSubscribers = [] }) => appDelegateSubscribers,
  );

  expect(subscribers).toContain('BackupExclusionAppDelegateSubscriber');
});

test('an iPhone stays in portrait', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).not.toContain(
    'UIInterfaceOrientationLandscapeLeft',
  );
});

test('an iPad supports all four orientations', () => {
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test("the privacy manifest declares exactly the libraries' required reasons", () => {
  const declaredCodes = privacyManifests?.NSPrivacyAccessedAPITypes?.flatMap(
    (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
  );

  expect(new Set(declaredCodes)).toEqual(readLibraryReasonCodes());
});
