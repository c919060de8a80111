import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import type { InstitutionFile } from './institution-file';
import { findInstitution } from './institution-repository';

export async function loadEnabledInstitution(
  database: Database,
  id: string,
): Promise<InstitutionFile> {
  const institution = await findInstitution(database, id);
  if (!institution?.isEnabled) {
    throw new ApiError('not_found', 'institutionId is unknown or disabled');
  }
  return institution;
}
