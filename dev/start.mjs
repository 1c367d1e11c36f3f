// `npm run dev`: starts the stand-in hosts, the browser preview and Metro.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { createServer } from 'vite';

const POLL_INTERVAL_MS = 250;

const require = createRequire(import.meta.url);
const { startHosts } = require('./hosts');
const { HOST_PORT, METRO_PORT, PREVIEW_PORT } = require('./ports.json');

const hosts = await startHosts({ port: HOST_PORT });
const preview = await createServer({
  configFile: require.resolve('./preview/vite.config.mjs'),
  server: { port: PREVIEW_PORT },
});
await preview.listen();

const metro = spawn(
  process.execPath,
  [
    require.resolve('@react-native-community/cli/build/bin.js'),
    ...[
      'start',
      '--host',
      '127.0.0.1',
      '--port',
      METRO_PORT,
      '--no-interactive',
    ],
  ],
  { stdio: ['ignore', 'inherit', 'inherit'] },
);
metro.on('exit', exitCode => process.exit(exitCode ?? 0));
process.on('exit', () => metro.kill());
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit(0));
}

// Waiting keeps the addresses below Metro's banner.
const metroUrl = `http://127.0.0.1:${METRO_PORT}/`;
while (!(await fetch(`${metroUrl}status`).catch(() => null))) {
  await setTimeout(POLL_INTERVAL_MS);
}

console.log(`
Shelfward is running.
  Browser preview  ${preview.resolvedUrls.local[0]}
  Metro            ${metroUrl} (npm run ios, npm run android)
  Stand-in hosts   ${hosts.url}
`);
