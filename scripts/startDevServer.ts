/** Starts Metro for phones and the browser preview. Arguments are passed to `expo start`. */
import { spawnSync } from 'node:child_process';

const port = process.env.PORT ?? '8081';

console.log(`\nBrowser preview: http://localhost:${port}/preview.html\n`);

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', '--port', port, ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    // Offline mode skips Expo's account and version requests; the project uses no Expo service.
    env: { ...process.env, EXPO_PUBLIC_FOLDER: 'dev/public', EXPO_OFFLINE: '1' },
  },
);
process.exitCode = status ?? 0;
