import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PATHS } from '../support/resident-paths';
import { startTestStack } from '../support/test-stack';

const PUBLIC_PATHS = [
  '/institutions',
  '/health',
  '/auth/complete',
  '/static/page.css',
  '/unknown',
];

const stack = await startTestStack();

for (const path of [...Object.values(PATHS), ...PUBLIC_PATHS]) {
  test(`sends Cache-Control: no-store for ${path}`, async () => {
    const director = await stack.signIn();

    const { headers } = await director.get(path);

    assert.equal(headers.get('cache-control'), 'no-store');
  });
}

test('logs the route pattern in place of the URL', async () => {
  const director = await stack.signIn();

  await director.get(`${PATHS.photo}?size=full`);

  const { time, pid, hostname, durationMs, ...entry } = stack
    .getLogEntries()
    .at(-1);
  assert.deepEqual(entry, {
    level: 30,
    msg: 'Request completed',
    method: 'GET',
    route: '/photos/:id',
    status: 200,
    institutionId: 'alder',
  });
});

test('logs the stack of an unexpected error without its message', () => {
  const err = new SyntaxError('Unexpected token\n  at "Ortiz"');

  stack.appOptions.logger.error({ err }, 'Request failed');

  const [entry] = stack.getLogEntries();
  assert.match(entry.err.stack[0], /privacy\.test\.ts/);
  assert.doesNotMatch(JSON.stringify(entry), /Ortiz/);
});

test('keeps the code in the callback URL out of Referer headers', async () => {
  const { headers } = await stack.anonymousClient.get('/auth/complete?code=a');

  assert.equal(headers.get('referrer-policy'), 'no-referrer');
});
