import type { Permission } from '@foyer/core';
import { createHousingAdapter } from '../housing/create-housing-adapter';
import type { HousingAdapterOptions } from '../housing/housing-adapter';
import { HousingError } from '../housing/housing-error';
import type { InstitutionSettings } from '../institutions/institution-repository';

export function hasLookupRights(permissions: Permission[]): boolean {
  return permissions.includes('residents:read');
}

/** Returns null when the housing system refuses the credential of `user`. */
export async function fetchPermissions(
  { housing: config, timeZone }: InstitutionSettings,
  user: HousingAdapterOptions['user'],
  signal: AbortSignal,
): Promise<Permission[] | null> {
  try {
    const housing = createHousingAdapter({ config, timeZone, user, signal });
    return await housing.getPermissions();
  } catch (error) {
    if (error instanceof HousingError && error.code === 'unauthorized') {
      return null;
    }
    throw error;
  }
}
