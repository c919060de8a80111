import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { startDatabaseProxy } from '../support/database-proxy';
import { PATHS } from '../support/resident-paths';
import { startTestStack } from '../support/test-stack';

const stack = await startTestStack();

/** Returns a client of an instance that has an open connection through `proxy`. */
async function signInThroughProxy() {
  const proxy = await startDatabaseProxy(stack.databaseUrl);
  const url = await stack.startInstance({ databaseUrl: proxy.databaseUrl });
  const director = (await stack.signIn()).connectTo(url);
  await director.get(PATHS.numberLookup);
  return { proxy, director };
}

for (const path of [PATHS.numberLookup, '/institutions', '/health']) {
  test(`gives 503 for ${path} during an outage`, async () => {
    const { proxy, director } = await signInThroughProxy();
    proxy.startOutage();

    const { status, body } = await director.get(path);

    assert.equal(status, 503);
    assert.equal(body.error.code, 'service_unavailable');
  });
}

test('gives 503 when the database stops answering', async () => {
  const { proxy, director } = await signInThroughProxy();
  proxy.stallConnections();

  const { status } = await director.get(PATHS.numberLookup);

  assert.equal(status, 503);
});

test('does not report a sign-out as done during an outage', async () => {
  const { proxy, director } = await signInThroughProxy();
  proxy.startOutage();

  const { status } = await director.delete('/auth/session');

  assert.equal(status, 503);
});

test('serves the same session after an outage, without a restart', async () => {
  const { proxy, director } = await signInThroughProxy();
  proxy.startOutage();
  await director.get(PATHS.numberLookup);
  proxy.endOutage();

  const { status } = await director.get(PATHS.numberLookup);

  assert.equal(status, 200);
});

test('gives 503, not 401, on an instance with the wrong encryptionKey', async () => {
  const director = await stack.signIn();
  const config = { ...stack.appOptions.config, encryptionKey: randomBytes(32) };
  const url = await stack.startInstance({ config });

  const { status } = await director.connectTo(url).get(PATHS.numberLookup);

  assert.equal(status, 503);
});
