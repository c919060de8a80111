/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createHttpResidentApi } from '../../src/services/api/http-resident-api';
import { FakeResidentApi } from '../support/fake-resident-api';
import {
  alder,
  oakHall,
  oakHallRooms,
  williamOrtiz,
} from '../support/fixtures';

const RESERVED_TEXT = "../O'Dell+Núñez 100%?a=1&b#c";
const emptySearchResult = {
  residents: [],
  suggestions: [],
  similarResidents: [],
  isTruncated: false,
};

let server;
let requests;
let context;
let api;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const backendUrl = `http://127.0.0.1:${server.address().port}`;
  requests = [];
  context = { apiBaseUrl: backendUrl, accessToken: 'access-token' };
  api = createHttpResidentApi({ backendUrl, isHttpAllowed: true });
});

afterEach(() => {
  jest.useRealTimers();
  server.close();
  server.closeAllConnections();
});

/** Until this is called, the server accepts requests and never answers. */
function serveResponse(status, headers, body) {
  server.on('request', async (request, response) => {
    requests.push({
      method: request.method,
      url: request.url,
      authorization: request.headers.authorization,
      body: await text(request),
    });
    response.writeHead(status, headers).end(body);
  });
}

function serveJson(body, status = 200) {
  const headers = { 'Content-Type': 'application/json' };
  serveResponse(status, headers, JSON.stringify(body));
}

function findResidents() {
  return api.findResidentsByNumber(context, '0012345');
}

describe('routes', () => {
  test.each([
    [
      'findResidentsByNumber',
      '/residents?studentNumber=0012345',
      '0012345',
      [williamOrtiz],
    ],
    ['getResident', '/residents/e81', 'e81', williamOrtiz],
    ['listBuildings', '/buildings', undefined, [oakHall]],
    ['listRooms', '/buildings/b2/rooms', 'b2', oakHallRooms],
    ['listOccupants', '/rooms/r214/occupants', 'r214', []],
  ])(
    '%s gets %s with the bearer token',
    async (methodName, url, argument, body) => {
      serveJson(body);

      const result = await api[methodName](context, argument);

      expect(result).toEqual(body);
      expect(requests).toMatchObject([
        { method: 'GET', url, authorization: 'Bearer access-token' },
      ]);
    },
  );

  test('listInstitutions gets /institutions without a token', async () => {
    serveJson([alder]);

    const institutions = await api.listInstitutions();

    expect(institutions).toEqual([alder]);
    expect(requests).toMatchObject([
      { url: '/institutions', authorization: undefined },
    ]);
  });

  test('createSession posts the code in a JSON body', async () => {
    const session = new FakeResidentApi().issueSession();
    const request = { institutionId: 'alder', code: 'c1', codeVerifier: 'v1' };
    serveJson(session);

    const result = await api.createSession(context.apiBaseUrl, request);

    expect(result).toEqual(session);
    expect(requests).toEqual([
      { method: 'POST', url: '/auth/session', body: JSON.stringify(request) },
    ]);
  });

  test('revokeSession deletes /auth/session with the bearer token', async () => {
    serveResponse(204);

    await api.revokeSession(context);

    expect(requests).toMatchObject([
      {
        method: 'DELETE',
        url: '/auth/session',
        authorization: 'Bearer access-token',
      },
    ]);
  });
});

describe('reserved URL characters', () => {
  test('stay inside the query parameters of a name search', async () => {
    serveJson(emptySearchResult);

    await api.searchResidentsByName(context, {
      name: RESERVED_TEXT,
      variants: ['bill:william', 'bill:will'],
    });

    const { searchParams } = new URL(requests[0].url, context.apiBaseUrl);
    expect([...searchParams]).toEqual([
      ['name', RESERVED_TEXT],
      ['variant', 'bill:william'],
      ['variant', 'bill:will'],
      ['limit', '50'],
    ]);
  });

  test.each([
    ['getResident', williamOrtiz],
    ['listRooms', []],
    ['listOccupants', []],
  ])('stay inside the ID path segment of %s', async (methodName, body) => {
    serveJson(body);

    await api[methodName](context, RESERVED_TEXT);

    const { pathname } = new URL(requests[0].url, context.apiBaseUrl);
    expect(decodeURIComponent(pathname.split('/')[2])).toBe(RESERVED_TEXT);
  });
});

describe('error kinds', () => {
  test.each([
    [400, 'invalid_request', 'invalidRequest'],
    [401, 'unauthorized', 'unauthorized'],
    [403, 'forbidden', 'forbidden'],
    [404, 'not_found', 'notFound'],
    [503, 'service_unavailable', 'server'],
  ])("the backend's %i %s is %s", async (status, code, kind) => {
    serveJson({ error: { code, message: 'Request failed' } }, status);

    await expect(findResidents()).rejects.toMatchObject({ kind });
  });

  test.each([
    [200, 'invalidResponse'],
    [401, 'invalidResponse'],
    [403, 'invalidResponse'],
    [404, 'invalidResponse'],
    [511, 'server'],
  ])("a captive portal's HTML with status %i is %s", async (status, kind) => {
    serveResponse(status, { 'Content-Type': 'text/html' }, '<h1>Wi-Fi</h1>');

    await expect(findResidents()).rejects.toMatchObject({ kind });
  });

  test.each(['', 'null', '{}', '[{"entryId":', '[{"lastName":"Ortiz"}]'])(
    'the body %j is invalidResponse',
    async body => {
      serveResponse(200, { 'Content-Type': 'application/json' }, body);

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
      serveResponse(429, headers);

      await expect(findResidents()).rejects.toMatchObject({
        kind: 'rateLimited',
        retryAfterMs,
      });
    },
  );

  test('a connection reset is network', async () => {
    server.on('request', request => request.socket.destroy());

    await expect(findResidents()).rejects.toMatchObject({ kind: 'network' });
  });

  test('the error carries no server text', async () => {
    serveJson({ error: { code: 'forbidden', message: 'Ortiz' } }, 403);

    const error = await findResidents().catch(rejection => rejection);

    expect(JSON.stringify([error, error.message])).not.toContain('Ortiz');
  });
});

describe('a slow server', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));

  test('can answer just before 10 s', async () => {
    const lookup = findResidents();
    const [, response] = await once(server, 'request');

    jest.advanceTimersByTime(9_999);
    response.end('[]');

    await expect(lookup).resolves.toEqual([]);
  });

  test('causes a timeout at 10 s', async () => {
    const lookup = findResidents();
    await once(server, 'request');

    jest.advanceTimersByTime(10_000);

    await expect(lookup).rejects.toMatchObject({ kind: 'timeout' });
  });

  test('is not awaited after the signal aborts', async () => {
    const controller = new AbortController();
    context.signal = controller.signal;
    const lookup = findResidents();
    await once(server, 'request');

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
      backendUrl: context.apiBaseUrl,
      isHttpAllowed: false,
    });
    serveJson([]);

    await expect(sendRequest()).rejects.toMatchObject({
      kind: 'invalidRequest',
    });
    expect(requests).toEqual([]);
  },
);
