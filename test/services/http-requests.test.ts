/** @jest-environment node */
import { FakeResidentApi } from '../support/fake-resident-api';
import {
  alder,
  oakHall,
  oakHallRooms,
  williamOrtiz,
} from '../support/fixtures';
import { StubBackend } from './stub-backend';

const RESERVED_TEXT = "../O'Dell+Núñez 100%?a=1&b#c";
const emptySearchResult = {
  residents: [],
  suggestions: [],
  similarResidents: [],
  isTruncated: false,
};

let backend;
let api;
let context;

beforeEach(async () => {
  backend = await new StubBackend().start();
  ({ api, context } = backend);
});

afterEach(() => backend.stop());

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
      backend.serveJson(body);

      const result = await api[methodName](context, argument);

      expect(result).toEqual(body);
      expect(backend.requests).toMatchObject([
        { method: 'GET', url, authorization: 'Bearer access-token' },
      ]);
    },
  );

  test('listInstitutions gets /institutions without a token', async () => {
    backend.serveJson([alder]);

    const institutions = await api.listInstitutions();

    expect(institutions).toEqual([alder]);
    expect(backend.requests).toMatchObject([
      { url: '/institutions', authorization: undefined },
    ]);
  });

  test('createSession posts the code in a JSON body', async () => {
    const session = new FakeResidentApi().issueSession();
    const request = { institutionId: 'alder', code: 'c1', codeVerifier: 'v1' };
    backend.serveJson(session);

    const result = await api.createSession(backend.url, request);

    expect(result).toEqual(session);
    expect(backend.requests).toEqual([
      { method: 'POST', url: '/auth/session', body: JSON.stringify(request) },
    ]);
  });

  test('revokeSession deletes /auth/session with the bearer token', async () => {
    backend.serveResponse(204);

    await api.revokeSession(context);

    expect(backend.requests).toMatchObject([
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
    backend.serveJson(emptySearchResult);

    await api.searchResidentsByName(context, {
      name: RESERVED_TEXT,
      variants: ['bill:william', 'bill:will'],
    });

    const { searchParams } = new URL(backend.requests[0].url, backend.url);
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
    backend.serveJson(body);

    await api[methodName](context, RESERVED_TEXT);

    const { pathname } = new URL(backend.requests[0].url, backend.url);
    expect(decodeURIComponent(pathname.split('/')[2])).toBe(RESERVED_TEXT);
  });
});
