import type {
  Building,
  Institution,
  NameSearchRequest,
  NameSearchResult,
  Resident,
  Room,
  SessionRequest,
  SessionResponse,
} from '@foyer/core';

export interface RequestContext {
  apiBaseUrl: string;
  accessToken: string;
  signal?: AbortSignal;
}

/** The backend's routes. Every method rejects with `ResidentApiError`. */
export interface ResidentApi {
  listInstitutions(): Promise<Institution[]>;
  createSession(
    apiBaseUrl: string,
    request: SessionRequest,
  ): Promise<SessionResponse>;
  revokeSession(context: RequestContext): Promise<void>;
  findResidentsByNumber(
    context: RequestContext,
    studentNumber: string,
  ): Promise<Resident[]>;
  searchResidentsByName(
    context: RequestContext,
    request: NameSearchRequest,
  ): Promise<NameSearchResult>;
  getResident(context: RequestContext, entryId: string): Promise<Resident>;
  listBuildings(context: RequestContext): Promise<Building[]>;
  listRooms(context: RequestContext, buildingId: string): Promise<Room[]>;
  listOccupants(context: RequestContext, roomId: string): Promise<Resident[]>;
}

export type ApiErrorKind =
  | 'network'
  | 'timeout'
  | 'unauthorized'
  | 'forbidden'
  | 'notFound'
  | 'rateLimited'
  | 'invalidRequest'
  | 'invalidResponse'
  | 'server';

/** Carries no server text, so that it is safe to store and to log. */
export class ResidentApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    readonly retryAfterMs?: number,
  ) {
    super(`Backend request failed with kind "${kind}"`);
  }
}
