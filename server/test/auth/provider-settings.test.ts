import assert from 'node:assert/strict';
import { test } from 'node:test';
import { upsertInstitution } from '../../src/institutions/institution-repository';
import { startTestStack } from '../support/test-stack';

const stack = await startTestStack();
const { definition, identityProvider } = stack.institutions.alder;

function addUserInfoClaims(claims) {
  identityProvider.use(async (context, next) => {
    await next();
    if (context.oidc?.route === 'userinfo') {
      Object.assign(context.body, claims);
    }
  });
}

function configureIdentityProvider(overrides) {
  return upsertInstitution(stack, {
    ...definition,
    identityProvider: { ...definition.identityProvider, ...overrides },
  });
}

for (const [overrides, expectedReason] of [
  [{ clientSecret: 'wrong' }, /invalid_client/],
  [{ usernameClaim: 'upn' }, /usernameClaim "upn" was not released/],
]) {
  test(`logs why a wrong ${Object.keys(overrides)} fails the sign-in`, async () => {
    await configureIdentityProvider(overrides);

    await stack.createSignInClient().authenticateUser('director');

    const { reason } = stack
      .getLogEntries()
      .find(({ route }) => route === '/auth/oidc/callback');
    assert.match(reason, expectedReason);
  });
}

test('reads a usernameClaim that only the UserInfo endpoint releases', async () => {
  addUserInfoClaims({ eppn: 'mchen@alder.example' });
  await configureIdentityProvider({ usernameClaim: 'eppn' });

  await stack.signIn();

  const { rows } = await stack.pool.query('SELECT username FROM users');
  assert.deepEqual(rows, [{ username: 'mchen@alder.example' }]);
});

test('signs in with client_secret_post', async () => {
  await configureIdentityProvider({ clientAuthMethod: 'client_secret_post' });

  const { url } = await stack.createSignInClient().authenticateUser('director');

  assert.ok(url.searchParams.get('code'));
});
