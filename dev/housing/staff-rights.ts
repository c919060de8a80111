import { PERMISSIONS, type Permission } from '@foyer/core';
import type { Response } from 'express';
import type { CampusResident } from '../seed/campus';
import type { TestLogin } from '../test-logins';
import { HttpError } from './http-error';

export interface StaffRights {
  permissions: readonly Permission[];
  canReadRestricted: boolean;
}

const STAFF_RIGHTS: Record<TestLogin['username'], StaffRights> = {
  director: { permissions: PERMISSIONS, canReadRestricted: true },
  assistant: {
    permissions: ['residents:read', 'rooms:read', 'photos:read'],
    canReadRestricted: true,
  },
  desk: {
    permissions: ['residents:read', 'rooms:read'],
    canReadRestricted: false,
  },
  unauthorized: { permissions: [], canReadRestricted: false },
};

export function assertPermission(rights: StaffRights, permission: Permission) {
  if (!rights.permissions.includes(permission)) {
    throw new HttpError(403, `Permission ${permission} is required`);
  }
}

/** Rejects a `login` without API access; otherwise stores its rights for `getRights`. */
export function authorizeLogin(response: Response, login: TestLogin) {
  const rights = STAFF_RIGHTS[login.username];
  assertPermission(rights, 'residents:read');
  response.locals.rights = rights;
}

export function getRights(response: Response): StaffRights {
  return response.locals.rights;
}

export function canReadResident(
  rights: StaffRights,
  resident: CampusResident,
): boolean {
  return rights.canReadRestricted || !resident.isRestricted;
}

/** A lookup by number or ID is denied when it matches only unreadable residents. */
export function assertLookupAllowed(
  rights: StaffRights,
  matches: CampusResident[],
) {
  const isDenied =
    matches.length > 0 &&
    !matches.some(resident => canReadResident(rights, resident));
  if (isDenied) {
    throw new HttpError(403, 'Access to this resident is denied');
  }
}
