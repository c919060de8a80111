import { decryptJson, encryptJson } from '../crypto/encryption';
import { runQuery, type Database } from '../database/database';
import type {
  IdentityProviderConfig,
  InstitutionFile,
} from './institution-file';

/** The `settings` column: an institution file without its client secret. */
export type InstitutionSettings = Omit<InstitutionFile, 'identityProvider'> & {
  identityProvider: Omit<IdentityProviderConfig, 'clientSecret'>;
};

function getCredentialScope({
  identityProvider: { issuer },
  housing: { adapter, baseUrl },
}: InstitutionSettings) {
  return { identityProvider: { issuer }, housing: { adapter, baseUrl } };
}

/**
 * A change of issuer, adapter or housing URL deletes the institution's users,
 * so that no stored credential is sent to a system that it was not issued for.
 */
export async function upsertInstitution(
  database: Database,
  institution: InstitutionFile,
): Promise<void> {
  const { clientSecret, ...identityProvider } = institution.identityProvider;
  const settings: InstitutionSettings = { ...institution, identityProvider };
  await runQuery(
    database,
    `WITH deleted_users AS (
       DELETE FROM users USING institutions
       WHERE institutions.id = $1 AND users.institution_id = $1
         AND NOT institutions.settings @> $4
     )
     INSERT INTO institutions (id, settings, encrypted_client_secret)
     VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET settings = $2, encrypted_client_secret = $3`,
    [
      institution.id,
      settings,
      encryptJson(database.encryptionKey, institution.id, clientSecret),
      getCredentialScope(settings),
    ],
  );
}

export function listInstitutions(database: Database) {
  return runQuery<{ settings: InstitutionSettings; isEnabled: boolean }>(
    database,
    'SELECT settings, is_enabled AS "isEnabled" FROM institutions ORDER BY id',
  );
}

export async function findInstitution(
  database: Database,
  id: string,
): Promise<(InstitutionFile & { isEnabled: boolean }) | null> {
  const [row] = await runQuery<{
    settings: InstitutionSettings;
    encrypted_client_secret: Buffer;
    is_enabled: boolean;
  }>(
    database,
    `SELECT settings, encrypted_client_secret, is_enabled
     FROM institutions WHERE id = $1`,
    [id],
  );
  if (!row) {
    return null;
  }
  const clientSecret = decryptJson(
    database.encryptionKey,
    id,
    row.encrypted_client_secret,
  ) as string;
  return {
    ...row.settings,
    identityProvider: { ...row.settings.identityProvider, clientSecret },
    isEnabled: row.is_enabled,
  };
}

/** Returns false when no institution has `id`. */
export async function setInstitutionEnabled(
  database: Database,
  id: string,
  isEnabled: boolean,
): Promise<boolean> {
  const rows = await runQuery(
    database,
    'UPDATE institutions SET is_enabled = $2 WHERE id = $1 RETURNING id',
    [id, isEnabled],
  );
  return rows.length > 0;
}
