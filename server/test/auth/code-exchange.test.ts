import assert from 'node:assert/strict';
import { test } from 'node:test';
import { INSTITUTIONS_BY_ADAPTER, startTestStack } from '../support/test-stack';

const stack = await startTestStack();
const wrongVerifier = { codeVerifier: 'v'.repeat(43) };

async function prepareExchange(username = 'director', institutionId = 'alder') {
  const client = stack.createSignInClient(institutionId);
  const code = await client.requestCode(username);
  return overrides => client.exchangeCode(code, overrides);
}

for (const { adapter, institutionId } of INSTITUTIONS_BY_ADAPTER) {
  test(`${adapter}: returns the user's name`, async () => {
    const { session } = await stack.signIn('assistant', institutionId);

    assert.equal(session.userDisplayName, 'Jordan Okafor');
  });

  test(`${adapter}: returns the user's housing permissions`, async () => {
    const { session } = await stack.signIn('assistant', institutionId);

    assert.deepEqual(session.permissions, [
      'residents:read',
      'rooms:read',
      'photos:read',
    ]);
  });

  test(`${adapter}: gives 403 to an account without lookup rights`, async () => {
    const exchangeCode = await prepareExchange('unauthorized', institutionId);

    const response = await exchangeCode();

    assert.equal(response.status, 403);
    assert.equal((await response.json()).error.code, 'forbidden');
  });
}

test('returns the same userId at each sign-in', async () => {
  const first = await stack.signIn();

  const second = await stack.signIn();

  assert.equal(second.session.userId, first.session.userId);
});

test('returns another userId for the same subject at another institution', async () => {
  const alder = await stack.signIn('director', 'alder');

  const northgate = await stack.signIn('director', 'northgate');

  assert.notEqual(northgate.session.userId, alder.session.userId);
});

test('refuses a replayed code', async () => {
  const exchangeCode = await prepareExchange();
  await exchangeCode();

  const response = await exchangeCode();

  assert.equal(response.status, 401);
});

test('gives one session to concurrent exchanges of a code', async () => {
  const exchangeCode = await prepareExchange();

  const responses = await Promise.all([exchangeCode(), exchangeCode()]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401]);
});

test('refuses a code after 60 s', async () => {
  const exchangeCode = await prepareExchange();
  await stack.pool.query(
    "UPDATE authorization_codes SET expires_at = expires_at - interval '60 seconds'",
  );

  const response = await exchangeCode();

  assert.equal(response.status, 401);
});

test('refuses a wrong codeVerifier', async () => {
  const exchangeCode = await prepareExchange();

  const response = await exchangeCode(wrongVerifier);

  assert.equal(response.status, 401);
});

test('invalidates a code after one wrong codeVerifier', async () => {
  const exchangeCode = await prepareExchange();
  await exchangeCode(wrongVerifier);

  const response = await exchangeCode();

  assert.equal(response.status, 401);
});

test('refuses a code from another institution', async () => {
  const exchangeCode = await prepareExchange('director', 'northgate');

  const response = await exchangeCode({ institutionId: 'alder' });

  assert.equal(response.status, 401);
});
