import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSyncHandler } from './syncHost';
import { handleEcbRequest } from './ecbHost';
import { handleRateSetRequest } from './rateSetHost';

const LOOPBACK_ADDRESS = '127.0.0.1';

const CORS_HEADERS = {
  'Access-Control-Allow-Headers': '*, Authorization',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Origin': '*',
};

/**
 * Serves the stand-in hosts on loopback, each under its own path prefix.
 * Port 0 selects a free port. `requestPaths` lists every request received.
 */
export async function startHosts({ port }) {
  const handlersByPrefix = {
    ecb: handleEcbRequest,
    rates: handleRateSetRequest,
    sync: createSyncHandler(),
  };
  const requestPaths = [];

  const server = createServer((request, response) => {
    response.setHeaders(new Map(Object.entries(CORS_HEADERS)));
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
      return;
    }
    const [path] = request.url.split('?');
    requestPaths.push(path);
    const prefix = path.split('/')[1];
    if (Object.hasOwn(handlersByPrefix, prefix)) {
      handlersByPrefix[prefix](request, response);
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');

  async function stop() {
    const closed = new Promise(resolve => server.close(resolve));
    server.closeAllConnections();
    await closed;
  }

  return {
    url: `http://${LOOPBACK_ADDRESS}:${server.address().port}`,
    requestPaths,
    stop,
  };
}
