import {
  batchRequestSchema,
  numberQuerySchema,
  pageQuerySchema,
  photoQuerySchema,
  searchRequestSchema,
  type RestNameCandidate,
  type RestResident,
} from '@foyer/server/housing/rest/rest-schemas';
import express, { type Express, type Response, type Router } from 'express';
import type { Campus, CampusResident } from '../seed/campus';
import { TEST_LOGINS } from '../test-logins';
import { createErrorMiddleware, HttpError } from './http-error';
import { RestDirectory } from './rest-directory';
import { authorizeLogin, getRights, type StaffRights } from './staff-rights';

interface RestSimulatorOptions {
  campus: Campus;
  /** Returns undefined for an invalid or expired `accessToken`. */
  resolveUsername(
    accessToken: string,
  ): string | undefined | Promise<string | undefined>;
}

function serializeNameCandidate(resident: CampusResident): RestNameCandidate {
  const { entryId, firstName, preferredName, lastName, status } = resident;
  return { entryId, firstName, preferredName, lastName, status };
}

function serializeResident(
  resident: CampusResident,
  { permissions }: StaffRights,
): RestResident {
  return {
    ...serializeNameCandidate(resident),
    studentNumber: resident.studentNumber,
    dateOfBirth: permissions.includes('dateOfBirth:read')
      ? resident.dateOfBirth
      : undefined,
    hasPhoto:
      permissions.includes('photos:read') && Boolean(resident.portraitStyle),
    isConfidential: resident.isConfidential ?? false,
    assignments: resident.bookings,
  };
}

function sendPage<Item>(
  response: Response,
  items: Item[],
  serializeItem: (item: Item, rights: StaffRights) => unknown = item => item,
) {
  const { offset, limit } = pageQuerySchema.parse(response.req.query);
  response.json({
    items: items
      .slice(offset, offset + limit)
      .map(item => serializeItem(item, getRights(response))),
    hasMore: offset + limit < items.length,
  });
}

function createResidentRouter(directory: RestDirectory): Router {
  return express
    .Router()
    .get('/residents', (request, response) => {
      const { studentNumber } = numberQuerySchema.parse(request.query);
      const rights = getRights(response);
      const residents = directory.findResidentsByNumber(rights, studentNumber);
      sendPage(response, residents, serializeResident);
    })
    .post('/residents/batch', (request, response) => {
      const { entryIds } = batchRequestSchema.parse(request.body);
      const rights = getRights(response);
      const residents = directory.findResidentsByIds(rights, entryIds);
      sendPage(response, residents, serializeResident);
    })
    .post('/residents/search', (request, response) => {
      const { filter } = searchRequestSchema.parse(request.body);
      const rights = getRights(response);
      const residents = directory.findResidentsByName(rights, filter);
      sendPage(response, residents, serializeNameCandidate);
    })
    .get('/residents/:id/photo', async (request, response) => {
      const { size } = photoQuerySchema.parse(request.query);
      const rights = getRights(response);
      const photo = await directory.getPhoto(rights, request.params.id, size);
      response.type('image/jpeg').send(photo);
    });
}

function createRoomRouter(directory: RestDirectory): Router {
  return express
    .Router()
    .get('/buildings', (_request, response) => {
      sendPage(response, directory.listBuildings(getRights(response)));
    })
    .get('/buildings/:id/rooms', ({ params }, response) => {
      sendPage(response, directory.listRooms(getRights(response), params.id));
    })
    .get('/rooms/:id/residents', ({ params }, response) => {
      const rights = getRights(response);
      const residents = directory.listRoomResidents(rights, params.id);
      sendPage(response, residents, serializeResident);
    });
}

/** Serves the API of docs/housing-api.md. */
export function createRestSimulator({
  campus,
  resolveUsername,
}: RestSimulatorOptions): Express {
  const directory = new RestDirectory(campus);
  const app = express().disable('etag');
  app.use(async (request, response, next) => {
    const accessToken = request
      .get('authorization')
      ?.match(/^Bearer (.+)/)?.[1];
    const username = accessToken && (await resolveUsername(accessToken));
    const login = TEST_LOGINS.find(entry => entry.username === username);
    if (!login) {
      throw new HttpError(401, 'The access token is invalid');
    }
    authorizeLogin(response, login);
    next();
  });
  app.use(express.json({ limit: '256kb' }));
  app.use(createResidentRouter(directory), createRoomRouter(directory));
  app.get('/permissions', (_request, response) => {
    response.json({ permissions: getRights(response).permissions });
  });
  app.use(createErrorMiddleware(message => ({ message })));
  return app;
}
