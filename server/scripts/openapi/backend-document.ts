import {
  apiErrorSchema,
  buildingSchema,
  institutionSchema,
  nameSearchResultSchema,
  residentSchema,
  roomAssignmentSchema,
  roomSchema,
  sessionRequestSchema,
  sessionResponseSchema,
} from '@foyer/core';
import { z } from 'zod';
import { createDocument } from 'zod-openapi';
import { version } from '../../package.json';
import {
  authorizeParamsSchema,
  authorizeQuerySchema,
} from '../../src/auth/sign-in/sign-in-schemas';
import { nameSearchQuerySchema } from '../../src/residents/name-search/name-search-query-schema';
import {
  idParamsSchema,
  numberQuerySchema,
  photoQuerySchema,
} from '../../src/residents/request-schemas';
import { describeJson, photoResponse } from './responses';

const errorResponse = describeJson(
  'A 4xx or 5xx status. A 429 has a Retry-After header.',
  apiErrorSchema,
);

function describeResponses(description: string, schema: z.ZodType) {
  return { 200: describeJson(description, schema), default: errorResponse };
}

export const backendDocument = createDocument({
  openapi: '3.1.0',
  info: { title: 'Foyer backend API', version },
  security: [{ session: [] }],
  components: {
    securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    responses: { Error: errorResponse },
    schemas: { Resident: residentSchema, RoomAssignment: roomAssignmentSchema },
  },
  paths: {
    '/health': {
      get: {
        summary: 'Check the database connection',
        security: [],
        responses: describeResponses(
          'The database answers.',
          z.object({ status: z.literal('ok') }),
        ),
      },
    },
    '/institutions': {
      get: {
        summary: 'List the enabled institutions',
        security: [],
        responses: describeResponses(
          'Sorted by name.',
          z.array(institutionSchema),
        ),
      },
    },
    '/auth/authorize/{institutionId}': {
      get: {
        summary: 'Start a sign-in in a browser',
        security: [],
        requestParams: {
          path: authorizeParamsSchema,
          query: authorizeQuerySchema,
        },
        responses: {
          303: {
            description:
              'Redirects to the identity provider. The browser ends at /auth/complete with `state` and either `code` or `error`.',
          },
          default: { description: 'An HTML error page.' },
        },
      },
    },
    '/auth/session': {
      post: {
        summary: 'Exchange a one-time code for a session',
        security: [],
        requestBody: describeJson(
          'The code and its PKCE verifier.',
          sessionRequestSchema,
        ),
        responses: describeResponses('The session.', sessionResponseSchema),
      },
      delete: {
        summary: 'Revoke the session',
        responses: {
          204: { description: 'The token is no longer valid.' },
          default: errorResponse,
        },
      },
    },
    '/residents': {
      get: {
        summary: 'Find residents by either `studentNumber` or `name`',
        requestParams: {
          query: numberQuerySchema
            .extend(nameSearchQuerySchema.shape)
            .partial(),
        },
        responses: describeResponses(
          'An array for `studentNumber`, an object for `name`.',
          z.union([z.array(residentSchema), nameSearchResultSchema]),
        ),
      },
    },
    '/residents/{id}': {
      get: {
        summary: 'Get a resident by `entryId`',
        requestParams: { path: idParamsSchema },
        responses: describeResponses('The resident.', residentSchema),
      },
    },
    '/photos/{id}': {
      get: {
        summary: "Get a resident's photo by `entryId`",
        requestParams: { path: idParamsSchema, query: photoQuerySchema },
        responses: { 200: photoResponse, default: errorResponse },
      },
    },
    '/buildings': {
      get: {
        summary: 'List the buildings',
        responses: describeResponses(
          'Sorted by name.',
          z.array(buildingSchema),
        ),
      },
    },
    '/buildings/{id}/rooms': {
      get: {
        summary: 'List the rooms of a building',
        requestParams: { path: idParamsSchema },
        responses: describeResponses('In natural order.', z.array(roomSchema)),
      },
    },
    '/rooms/{id}/occupants': {
      get: {
        summary:
          "List a room's occupants today, in the institution's time zone",
        requestParams: { path: idParamsSchema },
        responses: describeResponses(
          'Sorted by bed, then by name.',
          z.array(residentSchema),
        ),
      },
    },
  },
});
