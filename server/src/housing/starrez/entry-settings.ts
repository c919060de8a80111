import type { HousingUser } from '../housing-adapter';
import type { FieldAccess, StarRezConfig } from '../housing-config';

/** The institution's configuration, with its grants resolved for one user. */
export interface EntrySettings extends StarRezConfig {
  canReadDateOfBirth: boolean;
  canReadPhotos: boolean;
}

function isGranted(access: FieldAccess, { groups }: HousingUser): boolean {
  return access === 'everyone' || access.some(group => groups.includes(group));
}

export function resolveEntrySettings(
  config: StarRezConfig,
  user: HousingUser,
): EntrySettings {
  return {
    ...config,
    canReadDateOfBirth: isGranted(config.dateOfBirthAccess, user),
    canReadPhotos: isGranted(config.photoAccess, user),
  };
}
