import {
  buildingSchema,
  institutionSchema,
  MAX_NAME_RESULT_COUNT,
  nameSearchResultSchema,
  residentSchema,
  roomSchema,
  sessionResponseSchema,
} from '@foyer/core';
import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { classifyHttpError } from './classify-http-error';
import {
  ResidentApiError,
  type RequestContext,
  type ResidentApi,
} from './resident-api';

export const REQUEST_TIMEOUT_MS = 10_000;

const institutionListSchema = z.array(institutionSchema);
const residentListSchema = z.array(residentSchema);
const buildingListSchema = z.array(buildingSchema);
const roomListSchema = z.array(roomSchema);

interface HttpResidentApiOptions {
  backendUrl: string;
  /** False in release builds, which send requests only over HTTPS. */
  isHttpAllowed: boolean;
}

function createAuthorizedConfig({
  apiBaseUrl,
  accessToken,
  signal,
}: RequestContext) {
  return {
    baseURL: apiBaseUrl,
    headers: { Authorization: `Bearer ${accessToken}` },
    signal,
  };
}

export function createHttpResidentApi({
  backendUrl,
  isHttpAllowed,
}: HttpResidentApiOptions): ResidentApi {
  const http = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // Serializes an array as variant=a&variant=b.
    paramsSerializer: { indexes: null },
  });

  async function sendRequest<Body>(
    schema: z.ZodType<Body>,
    config: AxiosRequestConfig & { baseURL: string },
  ): Promise<Body> {
    if (!isHttpAllowed && !config.baseURL.startsWith('https://')) {
      throw new ResidentApiError('invalidRequest');
    }
    try {
      const response = await http.request(config);
      return schema.parse(response.data);
    } catch (error) {
      throw classifyHttpError(error);
    }
  }

  function getResource<Body>(
    context: RequestContext,
    schema: z.ZodType<Body>,
    url: string,
    params?: object,
  ): Promise<Body> {
    return sendRequest(schema, {
      ...createAuthorizedConfig(context),
      url,
      params,
    });
  }

  return {
    listInstitutions: () =>
      sendRequest(institutionListSchema, {
        baseURL: backendUrl,
        url: '/institutions',
      }),
    createSession: (apiBaseUrl, request) =>
      sendRequest(sessionResponseSchema, {
        baseURL: apiBaseUrl,
        method: 'POST',
        url: '/auth/session',
        data: request,
      }),
    revokeSession: async context => {
      await sendRequest(z.unknown(), {
        ...createAuthorizedConfig(context),
        method: 'DELETE',
        url: '/auth/session',
      });
    },
    findResidentsByNumber: (context, studentNumber) =>
      getResource(context, residentListSchema, '/residents', { studentNumber }),
    searchResidentsByName: (context, { name, variants }) =>
      getResource(context, nameSearchResultSchema, '/residents', {
        name,
        variant: variants,
        limit: MAX_NAME_RESULT_COUNT,
      }),
    getResident: (context, entryId) =>
      getResource(
        context,
        residentSchema,
        `/residents/${encodeURIComponent(entryId)}`,
      ),
    listBuildings: context =>
      getResource(context, buildingListSchema, '/buildings'),
    listRooms: (context, buildingId) =>
      getResource(
        context,
        roomListSchema,
        `/buildings/${encodeURIComponent(buildingId)}/rooms`,
      ),
    listOccupants: (context, roomId) =>
      getResource(
        context,
        residentListSchema,
        `/rooms/${encodeURIComponent(roomId)}/occupants`,
      ),
  };
}
