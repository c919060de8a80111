import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PATHS } from '../support/resident-paths';
import { createResponder, getDistinctStatuses } from '../support/responses';
import { INSTITUTIONS_BY_ADAPTER, startTestStack } from '../support/test-stack';

/** Three times the size of the connection pool. */
const STALLED_REQUEST_COUNT = 30;

const stack = await startTestStack();

const htmlHeaders = { 'Content-Type': 'text/html' };
const imageHeaders = { 'Content-Type': 'image/jpeg' };

const FAILURES = [
  ['resets the connection', ({ socket }) => socket.resetAndDestroy(), 502],
  ['throttles', createResponder(429), 429],
  ['redirects', createResponder(302, { Location: '/maintenance' }), 502],
  ['sends HTML', createResponder(200, htmlHeaders, '<h1>Ortiz</h1>'), 502],
  [
    'sends an oversized body',
    createResponder(200, imageHeaders, '[]'.padEnd(9 * 1024 * 1024)),
    502,
  ],
  ['fails', createResponder(500), 502],
  ['refuses the credential', createResponder(401), 401],
];

const HANGS = [
  ['before the headers', () => {}],
  ['within the body', (_request, response) => response.write('[')],
];

async function fetchDistinctStatuses(client) {
  const responses = await Promise.all(
    Object.values(PATHS).map(path => client.get(path)),
  );
  return getDistinctStatuses(responses);
}

/** Resolves to the unanswered responses once `STALLED_REQUEST_COUNT` requests have arrived. */
function stallHousing(institutionId) {
  const responses = [];
  return new Promise(resolve => {
    stack.replaceHousing(institutionId, (_request, response) => {
      responses.push(response);
      if (responses.length === STALLED_REQUEST_COUNT) {
        resolve(responses);
      }
    });
  });
}

for (const { adapter, institutionId } of INSTITUTIONS_BY_ADAPTER) {
  for (const [description, listener, expectedStatus] of FAILURES) {
    test(`${adapter}: every route gives ${expectedStatus} when the housing system ${description}`, async () => {
      const director = await stack.signIn('director', institutionId);
      stack.replaceHousing(institutionId, listener);

      const statuses = await fetchDistinctStatuses(director);

      assert.deepEqual(statuses, [expectedStatus]);
    });
  }

  for (const [description, listener] of HANGS) {
    test(`${adapter}: every route gives 504 when the housing system hangs ${description}`, async () => {
      const director = await stack.signIn('director', institutionId);
      const url = await stack.startInstance({ upstreamTimeoutMs: 500 });
      stack.replaceHousing(institutionId, listener);

      const statuses = await fetchDistinctStatuses(director.connectTo(url));

      assert.deepEqual(statuses, [504]);
    });
  }

  test(`${adapter}: does not report an HTML 404 as an empty result`, async () => {
    const director = await stack.signIn('director', institutionId);
    stack.replaceHousing(
      institutionId,
      createResponder(404, htmlHeaders, '<h1>Not Found</h1>'),
    );

    const { status } = await director.get(PATHS.numberLookup);

    assert.equal(status, 502);
  });

  test(`${adapter}: passes Retry-After on`, async () => {
    const director = await stack.signIn('director', institutionId);
    stack.replaceHousing(
      institutionId,
      createResponder(429, { 'Retry-After': '17' }),
    );

    const { headers } = await director.get(PATHS.numberLookup);

    assert.equal(headers.get('retry-after'), '17');
  });

  test(`${adapter}: serves another institution while the housing system hangs`, async () => {
    const director = await stack.signIn('director', institutionId);
    const northgate = await stack.signIn('director', 'northgate');
    const housingStall = stallHousing(institutionId);
    const stalledRequests = Array.from({ length: STALLED_REQUEST_COUNT }, () =>
      director.get(PATHS.numberLookup),
    );
    const openResponses = await housingStall;

    const { status } = await Promise.race([
      ...stalledRequests,
      northgate.get(PATHS.numberLookup),
    ]);
    openResponses.forEach(response => response.destroy());
    await Promise.all(stalledRequests);

    assert.equal(status, 200);
  });
}

test("rest: gives 502, not a denial, for a firewall's 403 page", async () => {
  const director = await stack.signIn();
  stack.replaceHousing(
    'alder',
    createResponder(403, { 'content-type': 'text/html' }, '<h1>Blocked</h1>'),
  );

  const { status } = await director.get(PATHS.numberLookup);

  assert.equal(status, 502);
});
