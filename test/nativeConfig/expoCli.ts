import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'app/assets', 'plugins'];

type Platform = 'android' | 'ios';

interface ExpoModule {
  packageName: string;
  projects?: { sourceDir: string }[];
  pods?: { podspecDir: string }[];
  appDelegateSubscribers?: string[];
}

interface ReactNativeConfig {
  dependencies: Record<
    string,
    { root: string; platforms: { android?: { sourceDir: string } | null } }
  >;
}

function runExpoBinary(binaryName: string, cliArguments: string[], cwd: string): string {
  const binaryPath = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin', binaryName);
  return execFileSync(process.execPath, [binaryPath, ...cliArguments], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readCliJson<T>(binaryName: string, cliArguments: string[]): T {
  return JSON.parse(runExpoBinary(binaryName, [...cliArguments, '--json'], PROJECT_DIRECTORY)) as T;
}

/** Returns the app config with every config plugin applied. */
export function introspectConfig<T>(): T {
  return readCliJson('cli', ['config', '--type', 'introspect']);
}

/**
 * Generates the Android project in a temporary copy, because prebuild may rewrite package.json.
 * Returns the directory of the copy, which the caller deletes.
 */
export function prebuildAndroid(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'tapfinch-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  runExpoBinary('cli', ['prebuild', '--no-install', '--platform', 'android'], directory);
  return directory;
}

export function resolveExpoModules(platform: Platform): ExpoModule[] {
  const cliArguments = ['resolve', '--platform', platform === 'ios' ? 'apple' : platform];
  return readCliJson<{ modules: ExpoModule[] }>('autolinking', cliArguments).modules;
}

function resolveReactNativeLibraries(
  platform: Platform,
): ReactNativeConfig['dependencies'][string][] {
  const cliArguments = ['react-native-config', '--platform', platform];
  return Object.values(readCliJson<ReactNativeConfig>('autolinking', cliArguments).dependencies);
}

/** Returns the Gradle project directory of React Native and of every autolinked library. */
export function getAndroidLibraryDirectories(): string[] {
  return [
    path.join(PROJECT_DIRECTORY, 'node_modules/react-native/ReactAndroid'),
    ...resolveExpoModules('android').flatMap(({ projects = [] }) =>
      projects.map((project) => project.sourceDir),
    ),
    ...resolveReactNativeLibraries('android').flatMap(
      ({ platforms }) => platforms.android?.sourceDir ?? [],
    ),
  ];
}

/** Returns the source directory of React Native and of every autolinked pod. */
export function getIosLibraryDirectories(): string[] {
  return [
    path.join(PROJECT_DIRECTORY, 'node_modules/react-native'),
    ...resolveExpoModules('ios').flatMap(({ pods = [] }) => pods.map((pod) => pod.podspecDir)),
    ...resolveReactNativeLibraries('ios').map((library) => library.root),
  ];
}
