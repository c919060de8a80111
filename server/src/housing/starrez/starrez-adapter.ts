import {
  PERMISSIONS,
  type CalendarDate,
  type Permission,
  type PhotoSize,
} from '@foyer/core';
import type {
  HousingAdapter,
  HousingAdapterOptions,
  HousingResident,
  NameFilter,
  PageRange,
} from '../housing-adapter';
import type { StarRezConfig } from '../housing-config';
import { catchForbidden, HousingError } from '../housing-error';
import { getToday } from '../today';
import { resolveEntrySettings, type EntrySettings } from './entry-settings';
import type { Criteria } from './select-body';
import {
  selectAssignmentsByEntryId,
  selectOpenBookings,
} from './starrez-bookings';
import { StarRezClient } from './starrez-client';
import {
  createIdCriteria,
  createNameCriteria,
  createNumberCriteria,
  parseRecordId,
} from './starrez-criteria';
import {
  isResidentRow,
  mapNameCandidate,
  mapResident,
  selectEntries,
} from './starrez-entries';
import {
  bedTable,
  bookingTable,
  buildingTable,
  entryNameTable,
  entryTable,
  roomTable,
} from './starrez-tables';

const MAX_PIXELS_BY_SIZE: Record<PhotoSize, number> = {
  thumbnail: 200,
  full: 800,
};

export class StarRezAdapter implements HousingAdapter {
  private readonly client: StarRezClient;
  private readonly settings: EntrySettings;
  private readonly today: CalendarDate;

  constructor(options: HousingAdapterOptions<StarRezConfig>) {
    this.client = new StarRezClient(options);
    this.settings = resolveEntrySettings(options.config, options.user);
    this.today = getToday(options.timeZone);
  }

  /** StarRez has no permissions endpoint, so this reads one row of each table. */
  async getPermissions() {
    if (!(await this.client.canReadTable(entryTable))) {
      return [];
    }
    const [canReadBookings, canReadBuildings] = await Promise.all([
      this.client.canReadTable(bookingTable),
      this.client.canReadTable(buildingTable),
    ]);
    const grants: Record<Permission, boolean> = {
      'residents:read': true,
      'rooms:read': canReadBookings && canReadBuildings,
      'dateOfBirth:read': this.settings.canReadDateOfBirth,
      'photos:read': this.settings.canReadPhotos,
    };
    return PERMISSIONS.filter(permission => grants[permission]);
  }

  async findResidentsByNumber(studentNumber: string) {
    const criteria = createNumberCriteria(this.settings, studentNumber);
    return criteria ? this.selectResidents(criteria) : [];
  }

  async findResidentsByIds(entryIds: string[]) {
    return this.selectResidentsByIds(entryIds.map(parseRecordId));
  }

  async findNameCandidates(filter: NameFilter, range: PageRange) {
    const { items, hasMore } = await this.client.selectPage(
      entryNameTable,
      [createNameCriteria(filter)],
      range,
    );
    return {
      items: items.filter(isResidentRow).map(mapNameCandidate),
      hasMore,
    };
  }

  async listBuildings() {
    const rows = await this.client.selectAll(buildingTable, []);
    // ID 0 is a placeholder row.
    return rows
      .filter(row => row.RoomLocationID !== 0 && !row.NonResidential)
      .map(row => ({ id: String(row.RoomLocationID), name: row.Description }));
  }

  async listRooms(buildingId: string) {
    const rows = await this.client.selectAll(roomTable, [
      createIdCriteria('RoomLocationID', [parseRecordId(buildingId)]),
    ]);
    return rows.map(row => ({
      id: String(row.RoomBaseID),
      buildingId,
      name: row.Description,
    }));
  }

  async listRoomResidents(roomId: string) {
    const beds = await this.client.selectAll(bedTable, [
      createIdCriteria('RoomBaseID', [parseRecordId(roomId)]),
    ]);
    if (beds.length === 0) {
      return [];
    }
    const bedIds = beds.map(bed => bed.RoomSpaceID);
    const bookings = await selectOpenBookings(
      this.client,
      createIdCriteria('RoomSpaceID', bedIds),
      this.today,
    );
    return this.selectResidentsByIds(bookings.map(booking => booking.EntryID));
  }

  async getPhoto(entryId: string, size: PhotoSize) {
    const recordId = parseRecordId(entryId);
    if (!this.settings.canReadPhotos) {
      throw new HousingError('forbidden', 'photoAccess excludes this user');
    }
    return this.client.readPhoto(recordId, MAX_PIXELS_BY_SIZE[size]);
  }

  private async selectResidentsByIds(entryIds: number[]) {
    return entryIds.length > 0
      ? this.selectResidents(createIdCriteria('EntryID', entryIds))
      : [];
  }

  private async selectResidents(
    criteria: Criteria,
  ): Promise<HousingResident[]> {
    const entries = await selectEntries(this.client, criteria, this.settings);
    const rows = entries.filter(isResidentRow);
    if (rows.length === 0) {
      return [];
    }
    const entryIds = rows.map(row => row.EntryID);
    const assignmentsByEntryId = await catchForbidden(
      selectAssignmentsByEntryId(this.client, entryIds, this.today),
    );
    return rows.map(row => ({
      ...mapResident(row, this.settings),
      assignments: assignmentsByEntryId?.get(row.EntryID),
    }));
  }
}
