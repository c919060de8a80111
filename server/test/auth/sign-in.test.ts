import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SignInClient } from '../../../dev/sign-in/sign-in-client';
import { createResponder } from '../support/responses';
import { startTestStack } from '../support/test-stack';

const stack = await startTestStack();
const { identityProvider } = stack.institutions.alder;
const beforeProvider = {
  stopAtPath: identityProvider.pathFor('authorization'),
};

async function requestCallbackUrl(client) {
  const page = await client.authenticateUser('director', {
    stopAtPath: '/auth/oidc/callback',
  });
  return page.url;
}

test("returns a code with the app's state", async () => {
  const client = stack.createSignInClient();

  const { url } = await client.authenticateUser('director');

  assert.match(url.searchParams.get('code'), /^[\w-]{43}$/);
  assert.equal(url.searchParams.get('state'), client.state);
});

test('asks the identity provider for a fresh login', async () => {
  const { url } = await stack
    .createSignInClient()
    .openSignInPage(beforeProvider);

  assert.equal(url.searchParams.get('prompt'), 'login');
  assert.equal(url.searchParams.get('max_age'), '0');
});

test('asks for credentials again in a browser that is signed in at the provider', async () => {
  const client = stack.createSignInClient();
  await client.requestCode('director');

  const page = await client.openSignInPage();

  assert.match(page.html, /type="password"/);
});

test('refuses an ID token whose auth_time precedes the sign-in', async () => {
  const client = stack.createSignInClient();
  const callbackUrl = await requestCallbackUrl(client);
  const providerCode = await identityProvider.AuthorizationCode.find(
    callbackUrl.searchParams.get('code'),
  );
  providerCode.authTime -= 600;
  await providerCode.save();

  const { url } = await client.loadPage(callbackUrl);

  assert.equal(url.searchParams.get('error'), 'server_error');
});

test('accepts a callback 40 s after the password was entered', async context => {
  const client = stack.createSignInClient();
  const callbackUrl = await requestCallbackUrl(client);
  const callbackTime = Date.now() + 40_000;
  context.mock.method(Date, 'now', () => callbackTime);

  const { url } = await client.loadPage(callbackUrl);

  assert.ok(url.searchParams.has('code'));
});

test('sets a host-bound HttpOnly cookie under HTTPS', async () => {
  const config = { ...stack.appOptions.config, publicUrl: 'https://localhost' };
  const backendUrl = await stack.startInstance({ config });
  const client = new SignInClient({ backendUrl, institutionId: 'alder' });

  const { headers } = await client.openSignInPage(beforeProvider);

  assert.match(
    headers.get('set-cookie'),
    /^__Host-foyer-sign-in=[\w-]+; Path=\/; HttpOnly; Secure; SameSite=Lax$/,
  );
});

test('refuses a callback in a browser without the transaction cookie', async () => {
  const callbackUrl = await requestCallbackUrl(stack.createSignInClient());

  const page = await stack.createSignInClient().loadPage(callbackUrl);

  assert.equal(page.status, 403);
  assert.match(page.html, /This sign-in has expired/);
});

test("refuses the callback of another browser's sign-in", async () => {
  const callbackUrl = await requestCallbackUrl(stack.createSignInClient());
  const otherClient = stack.createSignInClient();
  await otherClient.openSignInPage();

  const { url } = await otherClient.loadPage(callbackUrl);

  assert.equal(url.searchParams.get('error'), 'server_error');
});

test('refuses a replayed callback', async () => {
  const client = stack.createSignInClient();
  const callbackUrl = await requestCallbackUrl(client);
  await client.loadPage(callbackUrl);

  const page = await client.loadPage(callbackUrl);

  assert.equal(page.status, 403);
});

test('refuses a callback after the transaction has expired', async () => {
  const client = stack.createSignInClient();
  const callbackUrl = await requestCallbackUrl(client);
  await stack.pool.query('UPDATE sign_in_transactions SET expires_at = now()');

  const page = await client.loadPage(callbackUrl);

  assert.equal(page.status, 403);
});

test('reports access_denied from the identity provider to the app', async () => {
  const client = stack.createSignInClient();
  const callbackUrl = await requestCallbackUrl(client);
  callbackUrl.searchParams.delete('code');
  callbackUrl.searchParams.set('error', 'access_denied');

  const { url } = await client.loadPage(callbackUrl);

  assert.equal(url.search, `?error=access_denied&state=${client.state}`);
});

test('reports an unknown institution to the app', async () => {
  const client = stack.createSignInClient('unknown');

  const { url } = await client.openSignInPage();

  assert.equal(url.search, `?error=server_error&state=${client.state}`);
});

test('reports a housing system that refuses the access token to the app', async () => {
  stack.replaceHousing('alder', createResponder(401));

  const { url } = await stack.createSignInClient().authenticateUser('director');

  assert.equal(url.searchParams.get('error'), 'server_error');
});

test('completes on one instance a sign-in that started on another', async () => {
  const client = stack.createSignInClient();
  const { pathname, search } = await requestCallbackUrl(client);
  const otherInstanceUrl = await stack.startInstance();

  const { url } = await client.loadPage(otherInstanceUrl + pathname + search);
  const response = await client.exchangeCode(url.searchParams.get('code'));

  assert.equal(response.status, 200);
});
