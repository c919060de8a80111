import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STARREZ_TOKENS } from '../../../dev/housing/starrez/tokens';
import { createResponder } from '../support/responses';
import { startTestStack } from '../support/test-stack';

const stack = await startTestStack();
const validForm = { token: STARREZ_TOKENS.director };

async function signInAtProvider(username = 'director') {
  const client = stack.createSignInClient('lakemont');
  const page = await client.authenticateUser(username);
  return { client, page };
}

async function submitLinkForm(fields, username = 'director') {
  const { client, page } = await signInAtProvider(username);
  return client.submitForm(page, fields);
}

async function countLinkedTokens() {
  const { rowCount } = await stack.pool.query(
    'SELECT FROM users WHERE encrypted_linked_token IS NOT NULL',
  );
  return rowCount;
}

test('asks a first-time user for a token', async () => {
  const { page } = await signInAtProvider();

  assert.equal(page.url.pathname, '/auth/link');
  assert.match(page.html, /Web service token/);
});

test('does not ask again after a token is linked', async () => {
  await submitLinkForm(validForm);

  const { page } = await signInAtProvider();

  assert.ok(page.url.searchParams.has('code'));
});

test("does not use one user's token for another", async () => {
  await submitLinkForm(validForm);

  const { page } = await signInAtProvider('assistant');

  assert.equal(page.url.pathname, '/auth/link');
});

test('accepts a token pasted with whitespace', async () => {
  const page = await submitLinkForm({
    token: ` \u200b${validForm.token}\u00a0\r\n`,
  });

  assert.ok(page.url.searchParams.has('code'));
});

for (const status of [401, 403]) {
  test(`asks again when the stored token gets a ${status}`, async () => {
    await submitLinkForm(validForm);
    stack.replaceHousing('lakemont', createResponder(status));

    const { page } = await signInAtProvider();

    assert.equal(page.url.pathname, '/auth/link');
  });
}

test('does not ask for a new token while StarRez is down', async () => {
  await submitLinkForm(validForm);
  stack.replaceHousing('lakemont', createResponder(503));

  const { page } = await signInAtProvider();

  assert.equal(page.url.searchParams.get('error'), 'server_error');
  assert.equal(await countLinkedTokens(), 1);
});

for (const invalidToken of ['unauthorized', 'forbidden', 'redirect']) {
  test(`shows the form again when StarRez answers a wrong token with "${invalidToken}"`, async () => {
    stack.configureStarRez({ invalidToken });

    const page = await submitLinkForm({ token: 'mistyped' });

    assert.equal(page.status, 422);
    assert.match(page.html, /accept this token/);
  });
}

test("refuses another user's token", async () => {
  const page = await submitLinkForm(validForm, 'desk');

  assert.equal(page.status, 422);
  assert.equal(await countLinkedTokens(), 0);
});

test('refuses a token that also validates under a nonexistent username', async () => {
  stack.configureStarRez({ mismatchedUsername: 'accepted' });

  const page = await submitLinkForm(validForm);

  assert.match(page.html, /confirm who this token belongs to/);
  assert.equal(await countLinkedTokens(), 0);
});

test('does not store the token of an account without lookup rights', async () => {
  await submitLinkForm({ token: STARREZ_TOKENS.unauthorized }, 'unauthorized');

  assert.equal(await countLinkedTokens(), 0);
});

test('keeps the typed token in the form while StarRez is down', async () => {
  stack.replaceHousing('lakemont', createResponder(503));

  const page = await submitLinkForm(validForm);

  assert.equal(page.status, 502);
  assert.ok(page.html.includes(`value="${validForm.token}"`));
});

test('escapes the typed token', async () => {
  const page = await submitLinkForm({ token: '"><b>' });

  assert.match(page.html, /value="&quot;&gt;&lt;b&gt;"/);
});

for (const [description, fields, expectedStatus] of [
  ['a wrong csrfToken', { ...validForm, csrfToken: 'wrong' }, 403],
  ['an empty csrfToken', { ...validForm, csrfToken: '' }, 403],
  ['a blank token', { token: ' ' }, 422],
  ['a control character', { token: 'a\0b' }, 422],
  ['an oversized form', { token: 'a'.repeat(20_000) }, 400],
]) {
  test(`refuses ${description} without calling StarRez`, async () => {
    const housingRequests = stack.recordHousingRequests();

    const page = await submitLinkForm(fields);

    assert.equal(page.status, expectedStatus);
    assert.deepEqual(housingRequests, []);
  });
}

test('refuses a forwarded link', async () => {
  const { page } = await signInAtProvider();

  const forwardedPage = await stack.createSignInClient().loadPage(page.url);

  assert.equal(forwardedPage.status, 403);
});

test('refuses the form from a browser without the transaction cookie', async () => {
  const { page } = await signInAtProvider();

  const result = await stack.createSignInClient().submitForm(page, validForm);

  assert.equal(result.status, 403);
});

test('refuses the page before the identity provider has authenticated the user', async () => {
  const client = stack.createSignInClient('lakemont');
  await client.openSignInPage();

  const page = await client.loadPage(`${stack.backendUrl}/auth/link`);

  assert.equal(page.status, 403);
});

test('Cancel reports access_denied to the app', async () => {
  const { client, page } = await signInAtProvider();
  const [, csrfToken] = page.html.match(/name="csrfToken" value="(.+?)"/);
  const [, cancelPath] = page.html.match(/formaction="(.+?)"/);

  const { url } = await client.loadPage(stack.backendUrl + cancelPath, {
    method: 'POST',
    body: new URLSearchParams({ csrfToken }),
  });

  assert.equal(url.search, `?error=access_denied&state=${client.state}`);
});
