// Builds the production preview, serves it with the stand-in hosts on free
// ports, and sends their addresses to the parent process.
import { createRequire } from 'node:module';
import { build, preview } from 'vite';

const require = createRequire(import.meta.url);
const { startHosts } = require('../../../dev/hosts');

const config = {
  configFile: require.resolve('../../../dev/preview/vite.config.mjs'),
  logLevel: 'error',
};
await build(config);
const server = await preview({ ...config, preview: { port: 0 } });
const hosts = await startHosts({ port: 0 });

process.on('disconnect', () => process.exit(0));
process.send({ previewUrl: server.resolvedUrls.local[0], hostUrl: hosts.url });
