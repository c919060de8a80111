import { FIXTURE_RESIDENTS } from '../../../dev/seed/fixture-residents';
import { BUILDINGS, FIXTURE_ROOMS } from '../../../dev/seed/fixture-rooms';

const { entryId, studentNumber } = FIXTURE_RESIDENTS.williamOrtiz;

/** One request for each route that needs a session, all about William Ortiz. */
export const PATHS = {
  numberLookup: `/residents?studentNumber=${studentNumber}`,
  nameSearch: '/residents?name=William+Ortiz',
  resident: `/residents/${entryId}`,
  photo: `/photos/${entryId}`,
  buildings: '/buildings',
  rooms: `/buildings/${BUILDINGS.oakHall.id}/rooms`,
  occupants: `/rooms/${FIXTURE_ROOMS.oak214.id}/occupants`,
};
