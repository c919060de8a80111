import type { PhotoSize } from '@foyer/core';
import type { NameFilter } from '@foyer/server/housing/housing-adapter';
import type { Campus, CampusResident } from '../seed/campus';
import { renderPortrait } from '../seed/portrait';
import { compileNameFilter } from './compile-name-filter';
import { createIndex } from './create-index';
import { HttpError } from './http-error';
import {
  assertLookupAllowed,
  assertPermission,
  canReadResident,
  type StaffRights,
} from './staff-rights';

function assertExists(records: unknown[]) {
  if (records.length === 0) {
    throw new HttpError(404, 'No record has this ID');
  }
}

function filterReadable(rights: StaffRights, residents: CampusResident[]) {
  return residents.filter(resident => canReadResident(rights, resident));
}

function authorizeLookup(rights: StaffRights, matches: CampusResident[]) {
  assertLookupAllowed(rights, matches);
  return filterReadable(rights, matches);
}

function createIndexes({ buildings, rooms, residents }: Campus) {
  return {
    buildingsById: createIndex(buildings, ({ id }) => [id]),
    roomsById: createIndex(rooms, ({ id }) => [id]),
    roomsByBuildingId: createIndex(rooms, ({ buildingId }) => [buildingId]),
    residentsById: createIndex(residents, ({ entryId }) => [entryId]),
    residentsByNumber: createIndex(residents, resident => [
      resident.studentNumber,
      resident.cardNumber,
    ]),
    residentsByRoomId: createIndex(residents, ({ bookings }) =>
      bookings.map(({ roomId }) => roomId),
    ),
  };
}

/** The queries behind the `rest` simulator, each limited to the caller's rights. */
export class RestDirectory {
  private readonly indexes;

  constructor(private readonly campus: Campus) {
    this.indexes = createIndexes(campus);
  }

  findResidentsByNumber(rights: StaffRights, number: string) {
    return authorizeLookup(rights, this.indexes.residentsByNumber(number));
  }

  findResidentsByIds(rights: StaffRights, entryIds: string[]) {
    return authorizeLookup(
      rights,
      entryIds.flatMap(this.indexes.residentsById),
    );
  }

  findResidentsByName(rights: StaffRights, filter: NameFilter) {
    const matches = this.campus.residents.filter(compileNameFilter(filter));
    return filterReadable(rights, matches);
  }

  listBuildings(rights: StaffRights) {
    assertPermission(rights, 'rooms:read');
    return this.campus.buildings;
  }

  listRooms(rights: StaffRights, buildingId: string) {
    assertPermission(rights, 'rooms:read');
    assertExists(this.indexes.buildingsById(buildingId));
    return this.indexes.roomsByBuildingId(buildingId);
  }

  listRoomResidents(rights: StaffRights, roomId: string) {
    assertPermission(rights, 'rooms:read');
    assertExists(this.indexes.roomsById(roomId));
    return filterReadable(rights, this.indexes.residentsByRoomId(roomId));
  }

  async getPhoto(rights: StaffRights, entryId: string, size: PhotoSize) {
    assertPermission(rights, 'photos:read');
    const [resident] = this.findResidentsByIds(rights, [entryId]);
    const photo = resident && (await renderPortrait(resident, size));
    if (!photo) {
      throw new HttpError(404, 'No photo has this ID');
    }
    return photo;
  }
}
