import type {
  Building,
  Permission,
  PhotoSize,
  Resident,
  Room,
} from '@foyer/core';
import type { HousingConfig } from './housing-config';

/** The route layer replaces `hasPhoto` with a `photoUrl` on this backend. */
export type HousingResident = Omit<Resident, 'photoUrl'> & {
  hasPhoto: boolean;
};

export type NameField = 'firstName' | 'preferredName' | 'lastName';

export type NameCandidate = Pick<Resident, 'entryId' | NameField | 'status'>;

/** Case-insensitive. A housing system may compare accents strictly. */
export interface NameCondition {
  field: NameField;
  operator: 'equals' | 'startsWith' | 'endsWith' | 'contains';
  value: string;
}

export type NameFilter =
  NameCondition | { and: NameFilter[] } | { or: NameFilter[] };

export const MAX_PAGE_SIZE = 1000;

export interface PageRange {
  offset: number;
  /** At most `MAX_PAGE_SIZE`. */
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}

export interface Photo {
  contentType: string;
  body: Buffer;
}

export interface HousingUser {
  /** An OpenID Connect access token for `rest`; a web-service token for `starrez`. */
  credential: string;
  username: string;
  groups: string[];
}

export interface HousingAdapterOptions<Config = HousingConfig> {
  config: Config;
  /** The institution's IANA time zone, which determines when a booking ends. */
  timeZone: string;
  user: HousingUser;
  signal: AbortSignal;
}

/**
 * The only vendor-specific interface. An instance serves one request: it is
 * bound to the signed-in user's own credential and to that request's deadline.
 * Every method rejects with `HousingError`.
 */
export interface HousingAdapter {
  /** Empty when the housing system denies the user any access. */
  getPermissions(): Promise<Permission[]>;
  findResidentsByNumber(studentNumber: string): Promise<HousingResident[]>;
  /** In any order, without the `entryIds` that are unknown. */
  findResidentsByIds(entryIds: string[]): Promise<HousingResident[]>;
  /** One page, in a stable order. The next page starts at `offset + limit`. */
  findNameCandidates(
    filter: NameFilter,
    range: PageRange,
  ): Promise<Page<NameCandidate>>;
  listBuildings(): Promise<Building[]>;
  listRooms(buildingId: string): Promise<Room[]>;
  /** Residents with a booking in `roomId` that is neither cancelled nor ended. */
  listRoomResidents(roomId: string): Promise<HousingResident[]>;
  getPhoto(entryId: string, size: PhotoSize): Promise<Photo | null>;
}
