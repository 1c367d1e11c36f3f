import { createDriveSyncStore } from './createDriveSyncStore';

// The library's Drive client runs unchanged over a mock of fetch.
const NAME = 'library.abc.phone.json';
const FILE = { id: 'fileId', name: NAME, mimeType: 'text/plain' };

const createJsonResponse = (body, status = 200) =>
  new Response(JSON.stringify(body), { status });

const createErrorResponse = (code, fields) =>
  createJsonResponse({ error: { code, message: 'Refused', ...fields } }, code);

const createUnauthorizedResponse = () =>
  createErrorResponse(401, { status: 'UNAUTHENTICATED' });

/** `responses` answer the requests in order. */
function createStore({ tokens = ['token'], responses = [] } = {}) {
  const fetchMock = jest.spyOn(global, 'fetch');
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  responses.forEach(response => fetchMock.mockResolvedValueOnce(response));
  const remainingTokens = [...tokens];
  const authorization = {
    getAccessToken: jest.fn(async () => remainingTokens[0] ?? null),
    clearAccessToken: async () => remainingTokens.shift(),
  };
  const syncStore = createDriveSyncStore({ authorization });
  return {
    syncStore,
    authorization,
    fetchMock,
    pullSnapshots: (knownNames = []) => syncStore.pullSnapshots({ knownNames }),
  };
}

const createListResponse = (...files) => createJsonResponse({ files });

// The library leaves its request timeout running after the response.
beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }),
);
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('pullSnapshots reads a snapshot from the app data directory', async () => {
  const { pullSnapshots, fetchMock } = createStore({
    responses: [
      createListResponse(FILE),
      createListResponse(FILE),
      new Response('text'),
    ],
  });
  expect(await pullSnapshots()).toEqual([{ name: NAME, text: 'text' }]);
  expect(fetchMock.mock.calls[0][0]).toContain('spaces=appDataFolder');
});

test('pullSnapshots makes one request when nothing is new', async () => {
  const { pullSnapshots, fetchMock } = createStore({
    responses: [createListResponse(FILE)],
  });
  expect(await pullSnapshots([NAME])).toEqual([{ name: NAME, text: null }]);
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

test('a snapshot deleted after the listing has no text', async () => {
  const { pullSnapshots } = createStore({
    responses: [createListResponse(FILE), createListResponse()],
  });
  expect(await pullSnapshots()).toEqual([{ name: NAME, text: null }]);
});

test('pushSnapshot creates the file in the app data directory', async () => {
  const { syncStore, fetchMock } = createStore({
    responses: [createListResponse(), createJsonResponse({ id: 'fileId' })],
  });
  await syncStore.pushSnapshot({ name: NAME, text: 'text' });
  expect(fetchMock.mock.calls[1][1].body).toContain(
    JSON.stringify({ name: NAME, parents: ['appDataFolder'] }),
  );
});

test('deleteSnapshot deletes the file by its id', async () => {
  const { syncStore, fetchMock } = createStore({
    responses: [createListResponse(FILE), new Response(null, { status: 204 })],
  });
  await syncStore.deleteSnapshot(NAME);
  expect(fetchMock).toHaveBeenLastCalledWith(
    expect.stringMatching(/files\/fileId$/),
    expect.objectContaining({ method: 'DELETE' }),
  );
});

test('an expired token is replaced', async () => {
  const { pullSnapshots, fetchMock } = createStore({
    tokens: ['expired', 'fresh'],
    responses: [createUnauthorizedResponse(), createListResponse()],
  });
  await pullSnapshots();
  expect(fetchMock.mock.calls[1][1].headers.Authorization).toBe('Bearer fresh');
});

test('two rejected tokens mean signed out', async () => {
  const { syncStore } = createStore({
    tokens: ['first', 'second'],
    responses: [createUnauthorizedResponse(), createUnauthorizedResponse()],
  });
  await expect(
    syncStore.pushSnapshot({ name: NAME, text: 'text' }),
  ).rejects.toMatchObject({ reason: 'signedOut' });
});

test('without consent, a pull is signed out and shows no prompt', async () => {
  const { pullSnapshots, authorization } = createStore({ tokens: [] });
  await expect(pullSnapshots()).rejects.toMatchObject({ reason: 'signedOut' });
  expect(authorization.getAccessToken.mock.calls).toEqual([
    [{ isInteractive: false }],
  ]);
});

test('requestAuthorization is false when the prompt is cancelled', async () => {
  const { syncStore, authorization } = createStore({ tokens: [] });
  expect(await syncStore.requestAuthorization()).toBe(false);
  expect(authorization.getAccessToken).toHaveBeenCalledWith({
    isInteractive: true,
  });
});

test('an exceeded quota means storage full', async () => {
  const { syncStore } = createStore({
    responses: [
      createListResponse(),
      createErrorResponse(403, {
        errors: [{ reason: 'storageQuotaExceeded' }],
      }),
    ],
  });
  await expect(
    syncStore.pushSnapshot({ name: NAME, text: 'text' }),
  ).rejects.toMatchObject({ reason: 'storageFull' });
});

test('a network failure rejects unchanged', async () => {
  await expect(createStore().pullSnapshots()).rejects.toThrow(
    'Network request failed',
  );
});
