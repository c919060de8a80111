import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { startHttpServer } from '../../../dev/stack/http-server';
import {
  createSessionFinder,
  updateSessionCredential,
} from '../../src/auth/sessions/session-repository';
import { hashSha256 } from '../../src/crypto/tokens';
import { PATHS } from '../support/resident-paths';
import { createResponder, getDistinctStatuses } from '../support/responses';
import { startTestStack } from '../support/test-stack';

/** Twice the size of the connection pool. */
const CONCURRENT_REQUEST_COUNT = 20;

const stack = await startTestStack();
const { identityProvider } = stack.institutions.alder;

function markRefreshDue() {
  return stack.pool.query('UPDATE sessions SET refresh_due_at = now()');
}

async function signInWithRefreshDue() {
  const director = await stack.signIn();
  await markRefreshDue();
  return director;
}

async function signInWithExpiredCredential() {
  const director = await stack.signIn();
  const findSession = createSessionFinder(stack);
  const tokenHash = hashSha256(director.session.accessToken);
  const { credential } = await findSession(tokenHash);
  await updateSessionCredential(stack, tokenHash, {
    ...credential,
    expiresAt: Date.now() - 1000,
  });
  return director;
}

function sendConcurrentRequests(client) {
  return Array.from({ length: CONCURRENT_REQUEST_COUNT }, () =>
    client.get(PATHS.numberLookup),
  );
}

// `upsertInstitution` would end the sessions.
function setIssuer(issuer) {
  return stack.pool.query(
    `UPDATE institutions
     SET settings = jsonb_set(settings, '{identityProvider,issuer}', $1)
     WHERE id = 'alder'`,
    [JSON.stringify(issuer)],
  );
}

async function replaceProvider(context, listener) {
  const { server, url, stop } = await startHttpServer({ listener });
  context.after(stop);
  await setIssuer(url);
  return server;
}

test('refreshes once when requests race on two instances', async context => {
  const director = await signInWithRefreshDue();
  const clients = [director, director.connectTo(await stack.startInstance())];
  const recordGrant = context.mock.fn();
  identityProvider.on('grant.success', recordGrant);

  const responses = await Promise.all(clients.flatMap(sendConcurrentRequests));

  assert.deepEqual(getDistinctStatuses(responses), [200]);
  assert.equal(recordGrant.mock.callCount(), 1);
});

test('uses the rotated refresh token for the next refresh', async () => {
  const director = await signInWithRefreshDue();
  await director.get(PATHS.numberLookup);
  await markRefreshDue();

  const { status } = await director.get(PATHS.numberLookup);

  assert.equal(status, 200);
});

test('gives 401 when the provider has revoked the refresh token', async () => {
  const savedToken = once(identityProvider, 'refresh_token.saved');
  const director = await signInWithRefreshDue();
  const [refreshToken] = await savedToken;
  await refreshToken.destroy();

  const { status } = await director.get(PATHS.numberLookup);

  assert.equal(status, 401);
});

test('uses an unexpired access token while the provider is down', async context => {
  const director = await signInWithRefreshDue();
  await replaceProvider(context, createResponder(503));

  const { status } = await director.get(PATHS.numberLookup);

  assert.equal(status, 200);
});

test('gives 502 for an expired access token while the provider is down', async context => {
  const director = await signInWithExpiredCredential();
  await replaceProvider(context, createResponder(503));

  const { status } = await director.get(PATHS.numberLookup);

  assert.equal(status, 502);
});

test('keeps the session through an outage of the provider', async context => {
  const director = await signInWithExpiredCredential();
  await replaceProvider(context, createResponder(503));
  await director.get(PATHS.numberLookup);
  await setIssuer(identityProvider.issuer);

  const { status } = await director.get(PATHS.numberLookup);

  assert.equal(status, 200);
});

test('gives 504 to every concurrent request when the provider hangs', async context => {
  const director = await signInWithExpiredCredential();
  const instanceUrl = await stack.startInstance({ upstreamTimeoutMs: 300 });
  await replaceProvider(context, () => {});

  const responses = await Promise.all(
    sendConcurrentRequests(director.connectTo(instanceUrl)),
  );

  assert.deepEqual(getDistinctStatuses(responses), [504]);
});

test('serves another institution while a provider hangs', async context => {
  const alder = await signInWithRefreshDue();
  const northgate = await stack.signIn('director', 'northgate');
  const provider = await replaceProvider(context, () => {});
  const stalledRequests = sendConcurrentRequests(alder);
  await once(provider, 'request');

  const { status } = await Promise.race([
    ...stalledRequests,
    northgate.get(PATHS.numberLookup),
  ]);
  await alder.delete('/auth/session');
  provider.closeAllConnections();
  await Promise.all(stalledRequests);

  assert.equal(status, 200);
});
