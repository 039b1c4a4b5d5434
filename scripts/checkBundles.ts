/**
 * Exports the iOS and Android release bundles to dist/phone and prints their sizes. Exits with
 * status 1 if a bundle exceeds a size limit or contains development or test code.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/phone');

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 5 * BYTES_PER_MEGABYTE;
const MAX_ASSET_BYTES = 10 * BYTES_PER_MEGABYTE;

/** Source map paths start at the project root, as in `/app/services/types.ts`. */
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\/|\/__tests__\//;
const ENTRY_SOURCE = '/index.ts';

type Platform = (typeof PLATFORMS)[number];

/** The subset of Expo's metadata.json that this script reads. Paths are relative to the file. */
interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

interface Bundle {
  bytecodeBytes: number;
  assetBytes: number;
  sources: string[];
}

function exportBundles(): void {
  const expoArguments = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

function readOutputJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as T;
}

function getOutputSize(relativePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
}

function readBundle(platform: Platform): Bundle {
  const { bundle, assets } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  return {
    bytecodeBytes: getOutputSize(bundle),
    assetBytes: assets.reduce((total, asset) => total + getOutputSize(asset.path), 0),
    sources: readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources,
  };
}

function formatSize(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function findViolations({ bytecodeBytes, assetBytes, sources }: Bundle): string[] {
  const violations = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `bundle contains ${source}`);
  if (!sources.includes(ENTRY_SOURCE)) {
    violations.push(`source map lacks ${ENTRY_SOURCE}, so its path format is not the expected one`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`bytecode exceeds ${formatSize(MAX_BYTECODE_BYTES)}`);
  }
  if (assetBytes > MAX_ASSET_BYTES) {
    violations.push(`assets exceed ${formatSize(MAX_ASSET_BYTES)}`);
  }
  return violations;
}

exportBundles();

for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  console.log(
    `${platform}: ${formatSize(bundle.bytecodeBytes)} of bytecode, ` +
      `${formatSize(bundle.assetBytes)} of assets`,
  );
  for (const violation of findViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
