import { PERMISSIONS, type PhotoSize } from '@foyer/core';
import type {
  HousingAdapter,
  HousingAdapterOptions,
  NameFilter,
  PageRange,
} from '../housing-adapter';
import type { RestConfig } from '../housing-config';
import {
  catchForbidden,
  hasUpstreamStatus,
  HousingError,
} from '../housing-error';
import { idSchema } from '../parameter-schemas';
import { getToday } from '../today';
import { RestClient } from './rest-client';
import { mapNameCandidate, mapResident } from './rest-mapping';
import {
  buildingPageSchema,
  nameCandidatePageSchema,
  permissionsResponseSchema,
  residentPageSchema,
  roomPageSchema,
  type RestResident,
} from './rest-schemas';

function parseId(id: string): string {
  if (!idSchema.safeParse(id).success) {
    throw new HousingError('invalid_request', 'ID has an invalid format');
  }
  return id;
}

/** For paths that contain an ID. On other paths a 404 means a wrong `baseUrl`. */
function rethrowNotFound(error: unknown): never {
  throw hasUpstreamStatus(error, 404)
    ? new HousingError('not_found', 'Housing system has no record with this ID')
    : error;
}

export class RestAdapter implements HousingAdapter {
  private readonly client: RestClient;
  private readonly timeZone: string;

  constructor(options: HousingAdapterOptions<RestConfig>) {
    this.client = new RestClient(options);
    this.timeZone = options.timeZone;
  }

  async getPermissions() {
    const body = await catchForbidden(
      this.client.readJson({ path: '/permissions' }, permissionsResponseSchema),
    );
    return PERMISSIONS.filter(permission =>
      body?.permissions.includes(permission),
    );
  }

  async findResidentsByNumber(studentNumber: string) {
    const residents = await this.client.readList(
      { path: '/residents', query: { studentNumber } },
      residentPageSchema,
    );
    return this.mapResidents(residents);
  }

  async findResidentsByIds(entryIds: string[]) {
    if (entryIds.length === 0) {
      return [];
    }
    const residents = await this.client.readList(
      { path: '/residents/batch', body: { entryIds: entryIds.map(parseId) } },
      residentPageSchema,
    );
    return this.mapResidents(residents);
  }

  async findNameCandidates(filter: NameFilter, { offset, limit }: PageRange) {
    const { items, hasMore } = await this.client.readJson(
      { path: '/residents/search', query: { offset, limit }, body: { filter } },
      nameCandidatePageSchema,
    );
    return { items: items.map(mapNameCandidate), hasMore };
  }

  listBuildings() {
    return this.client.readList({ path: '/buildings' }, buildingPageSchema);
  }

  async listRooms(buildingId: string) {
    const path = `/buildings/${parseId(buildingId)}/rooms`;
    return this.client
      .readList({ path }, roomPageSchema)
      .catch(rethrowNotFound);
  }

  async listRoomResidents(roomId: string) {
    const path = `/rooms/${parseId(roomId)}/residents`;
    const residents = await this.client
      .readList({ path }, residentPageSchema)
      .catch(rethrowNotFound);
    // A resident with withheld `assignments` stays, so that the room is not reported as empty.
    return this.mapResidents(residents).filter(
      ({ assignments }) =>
        assignments?.some(assignment => assignment.roomId === roomId) ?? true,
    );
  }

  async getPhoto(entryId: string, size: PhotoSize) {
    const path = `/residents/${parseId(entryId)}/photo`;
    return this.client.readPhoto({ path, query: { size } });
  }

  private mapResidents(residents: RestResident[]) {
    const today = getToday(this.timeZone);
    return residents.map(resident => mapResident(resident, today));
  }
}
