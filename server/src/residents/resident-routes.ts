import type { NameSearchResult, Resident } from '@foyer/core';
import { Router, type RequestHandler } from 'express';
import type { AppContext } from '../app-context';
import {
  getSessionContext,
  type SessionContext,
} from '../auth/sessions/session-middleware';
import { ApiError } from '../http/api-error';
import { parseInput } from '../http/parse-input';
import { addPhotoUrls } from './add-photo-urls';
import { nameSearchQuerySchema } from './name-search/name-search-query-schema';
import { searchResidents } from './name-search/search-residents';
import {
  idParamsSchema,
  numberQuerySchema,
  photoQuerySchema,
} from './request-schemas';

async function findByNumber(
  { housing }: SessionContext,
  query: unknown,
  publicUrl: string,
): Promise<Resident[]> {
  const { studentNumber } = parseInput(numberQuerySchema, query);
  const residents = await housing.findResidentsByNumber(studentNumber);
  return addPhotoUrls(residents, publicUrl);
}

async function findByName(
  { housing, institution }: SessionContext,
  query: unknown,
  publicUrl: string,
): Promise<NameSearchResult> {
  const { name, limit, variant } = parseInput(nameSearchQuerySchema, query);
  const variants = institution.nicknameSetEnabled ? variant : [];
  const result = await searchResidents(housing, { name, variants, limit });
  return {
    ...result,
    residents: addPhotoUrls(result.residents, publicUrl),
    similarResidents: addPhotoUrls(result.similarResidents, publicUrl),
  };
}

export function createResidentRouter(
  { publicUrl }: AppContext,
  requireSession: RequestHandler[],
): Router {
  const router = Router();

  router.get('/residents', ...requireSession, async ({ query }, response) => {
    const session = getSessionContext(response);
    const findResidents = 'name' in query ? findByName : findByNumber;
    response.json(await findResidents(session, query, publicUrl));
  });

  router.get('/residents/:id', ...requireSession, async (request, response) => {
    const { housing } = getSessionContext(response);
    const { id } = parseInput(idParamsSchema, request.params);
    const residents = await housing.findResidentsByIds([id]);
    const resident = addPhotoUrls(residents, publicUrl).find(
      ({ entryId }) => entryId === id,
    );
    if (!resident) {
      throw new ApiError('not_found', 'No resident has this entryId');
    }
    response.json(resident);
  });

  router.get('/photos/:id', ...requireSession, async (request, response) => {
    const { housing } = getSessionContext(response);
    const { id } = parseInput(idParamsSchema, request.params);
    const { size } = parseInput(photoQuerySchema, request.query);
    const photo = await housing.getPhoto(id, size);
    if (!photo) {
      throw new ApiError('not_found', 'No photo exists for this entryId');
    }
    response.type(photo.contentType).send(photo.body);
  });

  return router;
}
