import { createHostEndpoints } from '../../dev/hosts/endpoints';
import { startHosts } from '../../dev/hosts/startHosts';

const REQUEST_TIMEOUT_MS = 30_000;

/** The `findBy` and `waitFor` options for a result that needs a real request. */
export const NETWORK_WAIT = { timeout: REQUEST_TIMEOUT_MS };

/** Runs the stand-in hosts around each test of one file. */
export function setUpHosts() {
  let hosts;
  beforeEach(async () => {
    hosts = await startHosts({ port: 0 });
  });
  afterEach(() => hosts.stop());

  const createEndpoints = outcomes =>
    createHostEndpoints(hosts.url, {
      timeoutMs: REQUEST_TIMEOUT_MS,
      ...outcomes,
    });

  return {
    createEndpoints,
    /** Has no rate host, so that no daily check runs during the test. */
    createEcbEndpoints: ecbOutcome => ({
      ...createEndpoints({ ecbOutcome }),
      rateSetUrl: null,
    }),
    getRequestPaths: () => hosts.requestPaths,
  };
}
