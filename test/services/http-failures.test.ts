/** @jest-environment node */
import { once } from 'node:events';
import { createHttpResidentApi } from '../../src/services/api/http-resident-api';
import { StubBackend } from './stub-backend';

let backend;
let api;
let context;

beforeEach(async () => {
  backend = await new StubBackend().start();
  ({ api, context } = backend);
});

afterEach(() => {
  jest.useRealTimers();
  backend.stop();
});

function findResidents() {
  return api.findResidentsByNumber(context, '0012345');
}

describe('error kinds', () => {
  test.each([
    [400, 'invalid_request', 'invalidRequest'],
    [401, 'unauthorized', 'unauthorized'],
    [403, 'forbidden', 'forbidden'],
    [404, 'not_found', 'notFound'],
    [503, 'service_unavailable', 'server'],
  ])("the backend's %i %s is %s", async (status, code, kind) => {
    backend.serveJson({ error: { code, message: 'Request failed' } }, status);

    await expect(findResidents()).rejects.toMatchObject({ kind });
  });

  test.each([
    [200, 'invalidResponse'],
    [401, 'invalidResponse'],
    [403, 'invalidResponse'],
    [404, 'invalidResponse'],
    [511, 'server'],
  ])("a captive portal's HTML with status %i is %s", async (status, kind) => {
    backend.serveResponse(
      status,
      { 'Content-Type': 'text/html' },
      '<h1>Wi-Fi</h1>',
    );

    await expect(findResidents()).rejects.toMatchObject({ kind });
  });

  test.each(['', 'null', '{}', '[{"entryId":', '[{"lastName":"Ortiz"}]'])(
    'the body %j is invalidResponse',
    async body => {
      backend.serveResponse(200, { 'Content-Type': 'application/json' }, body);

      await expect(findResidents()).rejects.toMatchObject({
        kind: 'invalidResponse',
      });
    },
  );

  test.each([
    [{ 'Retry-After': '90' }, 90_000],
    [{ 'Retry-After': 'invalid' }, 0],
    [{}, 0],
  ])(
    'a 429 with headers %j is rateLimited for %i ms',
    async (headers, retryAfterMs) => {
      backend.serveResponse(429, headers);

      await expect(findResidents()).rejects.toMatchObject({
        kind: 'rateLimited',
        retryAfterMs,
      });
    },
  );

  test('a connection reset is network', async () => {
    backend.server.on('request', request => request.socket.destroy());

    await expect(findResidents()).rejects.toMatchObject({ kind: 'network' });
  });

  test('the error carries no server text', async () => {
    backend.serveJson({ error: { code: 'forbidden', message: 'Ortiz' } }, 403);

    const error = await findResidents().catch(rejection => rejection);

    expect(JSON.stringify([error, error.message])).not.toContain('Ortiz');
  });
});

describe('a slow server', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));

  test('can answer just before 10 s', async () => {
    const lookup = findResidents();
    const [, response] = await once(backend.server, 'request');

    jest.advanceTimersByTime(9_999);
    response.end('[]');

    await expect(lookup).resolves.toEqual([]);
  });

  test('causes a timeout at 10 s', async () => {
    const lookup = findResidents();
    await once(backend.server, 'request');

    jest.advanceTimersByTime(10_000);

    await expect(lookup).rejects.toMatchObject({ kind: 'timeout' });
  });

  test('is not awaited after the signal aborts', async () => {
    const controller = new AbortController();
    context.signal = controller.signal;
    const lookup = findResidents();
    await once(backend.server, 'request');

    controller.abort();

    await expect(lookup).rejects.toMatchObject({ kind: 'network' });
  });
});

test.each([
  ['backendUrl', () => api.listInstitutions()],
  ['apiBaseUrl', findResidents],
])(
  'sends nothing to an HTTP %s when isHttpAllowed is false',
  async (_name, sendRequest) => {
    api = createHttpResidentApi({
      backendUrl: backend.url,
      isHttpAllowed: false,
    });
    backend.serveJson([]);

    await expect(sendRequest()).rejects.toMatchObject({
      kind: 'invalidRequest',
    });
    expect(backend.requests).toEqual([]);
  },
);
