import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSessionFinder } from '../../src/auth/sessions/session-repository';
import { hashSha256 } from '../../src/crypto/tokens';
import {
  setInstitutionEnabled,
  upsertInstitution,
} from '../../src/institutions/institution-repository';
import { BackendClient } from '../support/backend-client';
import { PATHS } from '../support/resident-paths';
import { startTestStack } from '../support/test-stack';

const stack = await startTestStack();
const { alder, northgate } = stack.institutions;

for (const [routeName, path] of Object.entries(PATHS)) {
  test(`${routeName} gives 401 without a token`, async () => {
    const { status, body } = await stack.anonymousClient.get(path);

    assert.equal(status, 401);
    assert.equal(body.error.code, 'unauthorized');
  });
}

test('refuses a token that was never issued', async () => {
  await stack.signIn();
  const client = new BackendClient(stack.backendUrl, {
    accessToken: 'a'.repeat(43),
  });

  const { status } = await client.get(PATHS.numberLookup);

  assert.equal(status, 401);
});

test('refuses a token as soon as another instance has revoked it', async () => {
  const director = await stack.signIn();
  await director.get(PATHS.numberLookup);
  await director.connectTo(await stack.startInstance()).delete('/auth/session');

  const { status } = await director.get(PATHS.numberLookup);

  assert.equal(status, 401);
});

test('gives each token of a shared query its own session', async () => {
  const director = await stack.signIn('director');
  const desk = await stack.signIn('desk');
  const tokens = [
    desk.session.accessToken,
    'unissued',
    director.session.accessToken,
  ];
  const findSession = createSessionFinder(stack);

  const sessions = await Promise.all(tokens.map(hashSha256).map(findSession));

  assert.deepEqual(
    sessions.map(session => session?.username),
    ['desk', undefined, 'director'],
  );
});

test("keeps a user's other session after a sign-out", async () => {
  const firstPhone = await stack.signIn();
  const secondPhone = await stack.signIn();
  await firstPhone.delete('/auth/session');

  const { status } = await secondPhone.get(PATHS.numberLookup);

  assert.equal(status, 200);
});

test('answers a repeated sign-out with 204', async () => {
  const director = await stack.signIn();
  await director.delete('/auth/session');

  const { status } = await director.delete('/auth/session');

  assert.equal(status, 204);
});

test('refuses a token after 12 hours', async () => {
  const director = await stack.signIn();
  await stack.pool.query(
    "UPDATE sessions SET expires_at = expires_at - interval '12 hours 1 minute'",
  );

  const { status } = await director.get(PATHS.numberLookup);

  assert.equal(status, 401);
});

test("reaches only the housing system of the token's own institution", async () => {
  const director = await stack.signIn('director', 'northgate');
  const housingRequests = stack.recordHousingRequests();

  await director.get(`${PATHS.numberLookup}&institutionId=alder`);

  assert.deepEqual(housingRequests, ['northgate']);
});

test('refuses the tokens of a disabled institution', async () => {
  const director = await stack.signIn();
  await setInstitutionEnabled(stack, 'alder', false);

  const { status } = await director.get(PATHS.numberLookup);

  assert.equal(status, 401);
});

test('keeps sessions when an institution is renamed', async () => {
  const director = await stack.signIn();
  await upsertInstitution(stack, { ...alder.definition, name: 'Alder State' });

  const { status } = await director.get(PATHS.numberLookup);

  assert.equal(status, 200);
});

test('sends no stored credential to a changed housing URL', async () => {
  const director = await stack.signIn();
  const { housing } = northgate.definition;
  await upsertInstitution(stack, { ...alder.definition, housing });
  const housingRequests = stack.recordHousingRequests();

  const { status } = await director.get(PATHS.numberLookup);

  assert.equal(status, 401);
  assert.deepEqual(housingRequests, []);
});
