import { sortByName } from '@foyer/core';
import { Router, type RequestHandler } from 'express';
import type { AppContext } from '../app-context';
import { getSessionContext } from '../auth/sessions/session-middleware';
import { getToday } from '../housing/today';
import { parseInput } from '../http/parse-input';
import { addPhotoUrls } from './add-photo-urls';
import { idParamsSchema } from './request-schemas';
import { selectOccupants } from './select-occupants';

export function createRoomRouter(
  { publicUrl }: AppContext,
  requireSession: RequestHandler[],
): Router {
  const router = Router();

  router.get('/buildings', ...requireSession, async (_request, response) => {
    const { housing } = getSessionContext(response);
    response.json(sortByName(await housing.listBuildings()));
  });

  router.get(
    '/buildings/:id/rooms',
    ...requireSession,
    async (request, response) => {
      const { housing } = getSessionContext(response);
      const { id } = parseInput(idParamsSchema, request.params);
      response.json(sortByName(await housing.listRooms(id)));
    },
  );

  router.get(
    '/rooms/:id/occupants',
    ...requireSession,
    async (request, response) => {
      const { housing, institution } = getSessionContext(response);
      const { id } = parseInput(idParamsSchema, request.params);
      const residents = await housing.listRoomResidents(id);
      const today = getToday(institution.timeZone);
      const occupants = selectOccupants(residents, id, today);
      response.json(addPhotoUrls(occupants, publicUrl));
    },
  );

  return router;
}
