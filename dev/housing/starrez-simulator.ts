import type { HousingConfigInput } from '@foyer/server/housing/housing-config';
import express, { type Express, type RequestHandler } from 'express';
import type { Campus } from '../seed/campus';
import { PIXELS_BY_SIZE, renderPortrait } from '../seed/portrait';
import { createIndex } from './create-index';
import { createErrorMiddleware, HttpError } from './http-error';
import {
  assertLookupAllowed,
  assertPermission,
  getRights,
} from './staff-rights';
import { createAuthenticationMiddleware } from './starrez/authentication';
import { DEFAULT_BEHAVIOR, type StarRezBehavior } from './starrez/behavior';
import { createTables } from './starrez/create-tables';
import { parseSelectBody } from './starrez/parse-select-body';
import { runSelect } from './starrez/run-select';

export const STARREZ_BASE_PATH = '/StarRezREST/services';

interface StarRezSimulatorOptions extends Partial<StarRezBehavior> {
  campus: Campus;
}

/** Returns the settings that match the simulator's fields and the test logins' groups. */
export function createStarRezConfig(origin: string): HousingConfigInput {
  return {
    adapter: 'starrez',
    baseUrl: origin + STARREZ_BASE_PATH,
    cardNumberField: 'ID2',
    dateOfBirthAccess: ['hall-directors'],
    photoAccess: ['hall-directors', 'resident-assistants'],
  };
}

function createSelectHandler(
  campus: Campus,
  behavior: StarRezBehavior,
): RequestHandler<{ tableName: string }> {
  const tables = createTables(campus, behavior);
  return (request, response) => {
    const table = tables.find(({ name }) => name === request.params.tableName);
    if (!table) {
      throw new HttpError(404, 'The table does not exist');
    }
    const rows = runSelect(
      table,
      parseSelectBody(table.name, request.body ?? ''),
      { rights: getRights(response), behavior },
    );
    if (rows.length === 0) {
      throw new HttpError(404, 'No records match the criteria');
    }
    response.json(rows);
  };
}

function createPhotoHandler(
  { residents }: Campus,
  { missingPhoto }: StarRezBehavior,
): RequestHandler<{ entryId: string; maxPixels: string }> {
  const residentsById = createIndex(residents, ({ entryId }) => [entryId]);
  return async ({ params }, response) => {
    const matches = residentsById(params.entryId);
    assertPermission(getRights(response), 'photos:read');
    assertLookupAllowed(getRights(response), matches);
    const size =
      Number(params.maxPixels) < PIXELS_BY_SIZE.full ? 'thumbnail' : 'full';
    const photo = matches[0] && (await renderPortrait(matches[0], size));
    if (photo) {
      response.type('image/jpeg').send(photo);
    } else if (missingPhoto === 'empty') {
      response.end();
    } else {
      throw new HttpError(404, 'The entry has no photo');
    }
  };
}

/** Serves the part of the StarRez REST API that Foyer uses. */
export function createStarRezSimulator({
  campus,
  ...overrides
}: StarRezSimulatorOptions): Express {
  const behavior = { ...DEFAULT_BEHAVIOR, ...overrides };
  const router = express
    .Router()
    .use(createAuthenticationMiddleware(behavior))
    .use(express.text({ type: 'text/xml', limit: '256kb' }))
    .post('/select/:tableName', createSelectHandler(campus, behavior))
    .get(
      '/photo/Entry/:entryId/:maxPixels',
      createPhotoHandler(campus, behavior),
    )
    .use(createErrorMiddleware(description => [{ description }]));
  return express().disable('etag').use(STARREZ_BASE_PATH, router);
}
