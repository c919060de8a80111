import type { ZodType } from 'zod';
import { createDocument } from 'zod-openapi';
import { version } from '../../package.json';
import {
  batchRequestSchema,
  buildingPageSchema,
  nameCandidatePageSchema,
  numberQuerySchema,
  pageQuerySchema,
  permissionsResponseSchema,
  photoQuerySchema,
  residentPageSchema,
  roomPageSchema,
  searchRequestSchema,
} from '../../src/housing/rest/rest-schemas';
import { idParamsSchema } from '../../src/residents/request-schemas';
import { describeJson, photoResponse } from './responses';

const errorResponses = {
  401: { description: 'The access token is invalid or expired.' },
  403: { description: 'The user may not read this.' },
  429: { description: 'Throttled. Foyer passes Retry-After on.' },
};

const notFoundResponse = { 404: { description: 'No such record.' } };

function describeResponses(description: string, schema: ZodType) {
  return { 200: describeJson(description, schema), ...errorResponses };
}

export const housingDocument = createDocument({
  openapi: '3.1.0',
  info: {
    title: 'Foyer housing API',
    version,
    description: 'The API that an institution serves for the `rest` adapter.',
  },
  security: [{ accessToken: [] }],
  components: {
    securitySchemes: {
      accessToken: {
        type: 'http',
        scheme: 'bearer',
        description: "The staff member's OpenID Connect access token.",
      },
    },
  },
  paths: {
    '/permissions': {
      get: {
        summary: "List the user's permissions",
        responses: describeResponses(
          'The permissions.',
          permissionsResponseSchema,
        ),
      },
    },
    '/residents': {
      get: {
        summary: 'Find residents by number',
        requestParams: { query: numberQuerySchema },
        responses: describeResponses('A page of matches.', residentPageSchema),
      },
    },
    '/residents/batch': {
      post: {
        summary: 'Get residents by ID',
        requestParams: { query: pageQuerySchema },
        requestBody: describeJson('The IDs.', batchRequestSchema),
        responses: describeResponses(
          'A page without the unknown IDs.',
          residentPageSchema,
        ),
      },
    },
    '/residents/search': {
      post: {
        summary: 'Find the residents whose names match a filter',
        requestParams: { query: pageQuerySchema },
        requestBody: describeJson('The filter.', searchRequestSchema),
        responses: describeResponses(
          'A page of the matches that the user may see, in a stable order.',
          nameCandidatePageSchema,
        ),
      },
    },
    '/residents/{id}/photo': {
      get: {
        summary: "Get a resident's photo",
        requestParams: { path: idParamsSchema, query: photoQuerySchema },
        responses: {
          200: photoResponse,
          ...errorResponses,
          ...notFoundResponse,
        },
      },
    },
    '/buildings': {
      get: {
        summary: 'List the buildings',
        requestParams: { query: pageQuerySchema },
        responses: describeResponses(
          'A page of buildings.',
          buildingPageSchema,
        ),
      },
    },
    '/buildings/{id}/rooms': {
      get: {
        summary: 'List the rooms of a building',
        requestParams: { path: idParamsSchema, query: pageQuerySchema },
        responses: {
          ...describeResponses('A page of rooms.', roomPageSchema),
          ...notFoundResponse,
        },
      },
    },
    '/rooms/{id}/residents': {
      get: {
        summary: 'List the residents with an assignment to a room',
        requestParams: { path: idParamsSchema, query: pageQuerySchema },
        responses: {
          ...describeResponses('A page of residents.', residentPageSchema),
          ...notFoundResponse,
        },
      },
    },
  },
});
