import type { RequestListener } from 'node:http';
import type { Provider } from 'oidc-provider';
import { escapeIdentifier, type Pool } from 'pg';
import { STARREZ_TOKENS } from '../../../dev/housing/starrez/tokens';
import { CLIENT_CREDENTIALS } from '../../../dev/identity-provider/create-identity-provider';
import { FIXTURE_RESIDENTS } from '../../../dev/seed/fixture-residents';

const REQUEST_TOKEN_PATTERN = /(?<=code=|Bearer |foyer-sign-in=)[\w-]{32,}/g;

// Whole words only, because a timestamp or a hash can contain a short value by chance.
const RESIDENT_DATA_PATTERN = new RegExp(
  `(?<![\\p{L}\\d])(${Object.values(FIXTURE_RESIDENTS)
    .flatMap(({ firstName, lastName, studentNumber, cardNumber }) => [
      firstName,
      lastName,
      studentNumber,
      cardNumber,
    ])
    .filter(value => value.length > 4)
    .join('|')})(?![\\p{L}\\d])`,
  'giu',
);

/** Decodes `bytea` values, in which a hexadecimal dump would hide plaintext. */
async function dumpTables(pool: Pool): Promise<string[]> {
  const { rows: tables } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const values = [];
  for (const { tablename } of tables) {
    const { rows } = await pool.query(`TABLE ${escapeIdentifier(tablename)}`);
    values.push(...rows.flatMap(row => Object.values(row)));
  }
  return values.map(value =>
    Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value),
  );
}

/** Collects every token that the stack issues, to search the log and the database for them. */
export class LeakDetector {
  private readonly tokens = new Set([
    CLIENT_CREDENTIALS.clientSecret,
    ...Object.values(STARREZ_TOKENS),
  ]);

  watchProvider(provider: Provider) {
    provider.on('access_token.saved', ({ jti }) => this.tokens.add(jti));
    provider.on('refresh_token.saved', ({ jti }) => this.tokens.add(jti));
  }

  watchRequests(listener: RequestListener): RequestListener {
    return (request, response) => {
      const text = [request.url, ...request.rawHeaders].join('\n');
      text
        .match(REQUEST_TOKEN_PATTERN)
        ?.forEach(token => this.tokens.add(token));
      listener(request, response);
    };
  }

  async findLeaks(logLines: string[], pool: Pool): Promise<string[]> {
    const text = [...logLines, ...(await dumpTables(pool))].join('\n');
    return [
      ...(text.match(RESIDENT_DATA_PATTERN) ?? []),
      ...[...this.tokens].filter(token => text.includes(token)),
    ];
  }
}
