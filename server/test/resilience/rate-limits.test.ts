import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PATHS } from '../support/resident-paths';
import { startTestStack } from '../support/test-stack';

const stack = await startTestStack();
const rateLimits = { perSession: 1, perAddress: 1 };

async function exhaustLimits() {
  const url = await stack.startInstance({ rateLimits });
  const director = (await stack.signIn()).connectTo(url);
  await director.get(PATHS.buildings);
  await director.get('/institutions');
  return { url, director };
}

for (const [limitName, path] of [
  ['perSession', PATHS.numberLookup],
  ['perAddress', '/institutions'],
]) {
  test(`gives 429 with Retry-After beyond ${limitName}`, async () => {
    const { director } = await exhaustLimits();

    const { status, headers, body } = await director.get(path);

    assert.equal(status, 429);
    assert.equal(body.error.code, 'rate_limited');
    assert.match(headers.get('retry-after'), /^\d+$/);
  });
}

test('serves another session from the same address', async () => {
  const { url } = await exhaustLimits();
  const assistant = (await stack.signIn('assistant')).connectTo(url);

  const { status } = await assistant.get(PATHS.numberLookup);

  assert.equal(status, 200);
});

test('lets a limited session sign out', async () => {
  const { director } = await exhaustLimits();

  const { status } = await director.delete('/auth/session');

  assert.equal(status, 204);
});

for (const [trustProxyHops, expectedStatus] of [
  [0, 429],
  [1, 200],
]) {
  test(`gives ${expectedStatus} to a new X-Forwarded-For address with trustProxyHops ${trustProxyHops}`, async () => {
    const config = { ...stack.appOptions.config, trustProxyHops };
    const url = `${await stack.startInstance({ config, rateLimits })}/institutions`;
    await fetch(url);

    const { status } = await fetch(url, {
      headers: { 'X-Forwarded-For': '127.0.0.2' },
    });

    assert.equal(status, expectedStatus);
  });
}
