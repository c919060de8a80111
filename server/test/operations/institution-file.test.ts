import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readInstitutionFile } from '../../src/commands/read-institution-file';
import { writeTemporaryFile } from '../support/temporary-file';

const identityProvider = {
  issuer: 'https://login.example.edu',
  clientId: 'foyer',
  clientSecret: 'secret',
};
const institution = {
  id: 'saint-remi',
  name: 'Collège Saint-Rémi',
  timeZone: 'America/Toronto',
  identityProvider,
  housing: { adapter: 'rest', baseUrl: 'https://housing.example.edu' },
};
const json = JSON.stringify(institution, null, 2);

test('reads a file with a byte order mark and CRLF line endings', async context => {
  const path = await writeTemporaryFile(
    context,
    `\ufeff${json.replaceAll('\n', '\r\n')}`,
  );

  const { name } = await readInstitutionFile(path);

  assert.equal(name, institution.name);
});

for (const [description, content] of [
  ['truncated JSON', json.slice(0, -1)],
  ['Windows-1252', Buffer.from(json, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${json}`, 'utf16le')],
]) {
  test(`names the required format for ${description}`, async context => {
    const path = await writeTemporaryFile(context, content);

    await assert.rejects(readInstitutionFile(path), /JSON saved as UTF-8/);
  });
}

for (const [overrides, expectedMessage] of [
  [{ id: 'Saint Rémi' }, 'id: Must be 1 to 64 lowercase'],
  [{ name: 'Saint\0' }, 'name: Must not contain control characters'],
  [{ name: undefined }, 'name: Invalid input'],
  [{ timeZone: 'Eastern Standard Time' }, 'timeZone: Must be an IANA'],
  [{ timeZone: 'BST' }, 'timeZone: Must be an IANA'],
  [{ timezone: 'UTC' }, 'Unrecognized key: "timezone"'],
  [{ studentNumberPattern: '(\\d' }, 'studentNumberPattern: Must be a regular'],
  [
    { studentNumberPattern: 'A\\d{7}' },
    'studentNumberPattern: Must not contain letters',
  ],
  [{ barcodeFormats: ['code39'] }, 'barcodeFormats.0: Invalid option'],
  [
    { identityProvider: { ...identityProvider, issuer: 'http://example.edu' } },
    'identityProvider.issuer: Must use HTTPS',
  ],
  [
    { identityProvider: { ...identityProvider, scope: 'profile' } },
    'identityProvider.scope: Must include',
  ],
  [
    { housing: { adapter: 'rest', baseUrl: 'http://example.edu' } },
    'housing.baseUrl: Must use HTTPS',
  ],
]) {
  test(`reports "${expectedMessage}"`, async context => {
    const path = await writeTemporaryFile(
      context,
      JSON.stringify({ ...institution, ...overrides }),
    );

    await assert.rejects(
      readInstitutionFile(path),
      new RegExp(expectedMessage),
    );
  });
}
