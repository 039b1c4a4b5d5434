/**
 * Writes a static production build of the browser preview to dist/preview.
 * Arguments, such as `--sourcemap-output` for profiling, are passed to `expo export:embed`.
 */
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist/preview';
const BUNDLE_FILE_NAME = 'preview.js';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export:embed',
    ...['--entry-file', 'dev/index.tsx', '--platform', 'web', '--dev', 'false'],
    ...['--bundle-output', `${OUTPUT_DIRECTORY}/${BUNDLE_FILE_NAME}`],
    ...['--assets-dest', OUTPUT_DIRECTORY],
    ...process.argv.slice(2),
  ],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1' } },
);

const developmentPage = readFileSync('dev/public/preview.html', 'utf8');
writeFileSync(
  `${OUTPUT_DIRECTORY}/index.html`,
  developmentPage.replace(/src="\/dev\/index\.bundle[^"]*"/, `src="/${BUNDLE_FILE_NAME}"`),
);

// The benchmark's baseline.
copyFileSync('dev/public/bare.html', `${OUTPUT_DIRECTORY}/bare.html`);
