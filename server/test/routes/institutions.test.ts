import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  setInstitutionEnabled,
  upsertInstitution,
} from '../../src/institutions/institution-repository';
import { startTestStack } from '../support/test-stack';

const stack = await startTestStack();
const { anonymousClient } = stack;

async function fetchInstitutionIds() {
  const { body } = await anonymousClient.get('/institutions');
  return body.map(({ id }) => id);
}

test('returns only the public fields of an institution', async () => {
  const { body } = await anonymousClient.get('/institutions');

  assert.deepEqual(body[0], {
    id: 'alder',
    name: 'Alder University',
    signInUrl: `${stack.backendUrl}/auth/authorize/alder`,
    apiBaseUrl: stack.backendUrl,
    studentNumberPattern: '\\d{6,10}',
    nicknameSetEnabled: true,
    barcodeFormats: ['code-39', 'code-128', 'codabar'],
    ageThresholds: [18, 21],
  });
});

test('sorts institutions by name', async () => {
  const { definition } = stack.institutions.alder;
  await upsertInstitution(stack, {
    ...definition,
    name: 'University of Alder',
  });

  assert.deepEqual(await fetchInstitutionIds(), [
    'lakemont',
    'northgate',
    'alder',
  ]);
});

test('omits a disabled institution', async () => {
  await setInstitutionEnabled(stack, 'lakemont', false);

  assert.deepEqual(await fetchInstitutionIds(), ['alder', 'northgate']);
});
