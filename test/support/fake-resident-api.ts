import {
  createSuggestions,
  findSimilarResidents,
  isRoomOccupant,
  parseNameQuery,
  PERMISSIONS,
  rankResidents,
} from '@foyer/core';
import { millisecondsInHour } from 'date-fns/constants';
import { REQUEST_TIMEOUT_MS } from '../../src/services/api/http-resident-api';
import {
  ResidentApiError,
  type ApiErrorKind,
  type ResidentApi,
} from '../../src/services/api/resident-api';
import { getToday } from '../../src/services/format/dates';
import {
  alder,
  andreWallace,
  birchHouse,
  director,
  kathrynAbara,
  oakHall,
  oakHallRooms,
  williamOrtiz,
} from './fixtures';

/** Answers from its fields. Tests change them, and inspect the methods, which are mocks. */
export class FakeResidentApi implements ResidentApi {
  institutions = [alder];
  user = director;
  residents = [williamOrtiz, andreWallace, kathrynAbara];
  buildings = [birchHouse, oakHall];
  rooms = oakHallRooms;
  /** Fails each request sent while it is set; `timeout` fails after the client's 10 s. */
  failure: ApiErrorKind | null = null;
  /** Delays each request sent while it is set. */
  latencyMs = 0;
  private sessionCount = 0;

  listInstitutions = jest.fn(() => this.sendResponse(this.institutions));

  createSession = jest.fn(() => this.sendResponse(this.issueSession()));

  revokeSession = jest.fn(() => this.sendResponse(undefined));

  findResidentsByNumber = jest.fn((_context, number) =>
    this.sendResponse(
      this.residents.filter(({ studentNumber }) => studentNumber === number),
    ),
  );

  searchResidentsByName = jest.fn((_context, request) => {
    const tokens = parseNameQuery(request);
    const matches = rankResidents(this.residents, tokens);
    return this.sendResponse({
      residents: matches.map(({ resident, tier }) => ({
        ...resident,
        matchTier: tier,
      })),
      suggestions: createSuggestions(matches),
      similarResidents:
        matches.length === 0
          ? findSimilarResidents(this.residents, tokens)
          : [],
      isTruncated: false,
    });
  });

  getResident = jest.fn(async (_context, entryId) => {
    const resident = await this.sendResponse(
      this.residents.find(candidate => candidate.entryId === entryId),
    );
    return resident ?? Promise.reject(new ResidentApiError('notFound'));
  });

  listBuildings = jest.fn(() => this.sendResponse(this.buildings));

  listRooms = jest.fn((_context, buildingId) =>
    this.sendResponse(
      this.rooms.filter(room => room.buildingId === buildingId),
    ),
  );

  listOccupants = jest.fn((_context, roomId) =>
    this.sendResponse(
      this.residents.filter(resident =>
        isRoomOccupant(resident, roomId, getToday()),
      ),
    ),
  );

  issueSession() {
    this.sessionCount += 1;
    return {
      ...this.user,
      accessToken: `access-token-${this.sessionCount}`,
      expiresAt: new Date(Date.now() + 12 * millisecondsInHour).toISOString(),
      permissions: [...PERMISSIONS],
    };
  }

  issueStoredSession(overrides = {}) {
    return {
      ...this.issueSession(),
      institution: alder,
      isExpired: false,
      ...overrides,
    };
  }

  private async sendResponse(body) {
    const { failure } = this;
    const delayMs = failure === 'timeout' ? REQUEST_TIMEOUT_MS : this.latencyMs;
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (failure) {
      throw new ResidentApiError(failure);
    }
    return body;
  }
}
