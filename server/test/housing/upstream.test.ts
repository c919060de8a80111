import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, test } from 'node:test';
import { z } from 'zod';
import { sendUpstreamRequest } from '../../src/housing/upstream-request';
import {
  parseJsonResponse,
  parsePhotoResponse,
} from '../../src/housing/upstream-response';

function createResponse({ status = 200, headers = {}, body = 'bytes' }) {
  return { status, headers, body: Buffer.from(body) };
}

describe('sendUpstreamRequest', () => {
  test('rejects as soon as signal aborts during the TLS handshake', async t => {
    const server = createServer().listen(0, '127.0.0.1');
    t.after(() => server.close());
    await once(server, 'listening');
    const controller = new AbortController();
    const response = sendUpstreamRequest(
      `https://127.0.0.1:${server.address().port}`,
      { method: 'GET', headers: {}, signal: controller.signal },
    );
    const [socket] = await once(server, 'connection');
    t.after(() => socket.destroy());

    controller.abort();

    await assert.rejects(response, { code: 'upstream_timeout' });
  });
});

describe('parseJsonResponse', () => {
  test('accepts a byte order mark', () => {
    const response = createResponse({ body: '\uFEFF[1]' });

    assert.deepEqual(parseJsonResponse(response, z.array(z.int())), [1]);
  });

  for (const [header, retryAfterSeconds] of [
    ['12', 12],
    ['Fri, 08 Jan 2027 03:02:00 GMT', 120],
    ['Fri, 08 Jan 2027 02:00:00 GMT', 1],
    ['999999', 3600],
    ['soon', 30],
    [undefined, 30],
  ]) {
    test(`reads Retry-After "${header}" as ${retryAfterSeconds} s`, t => {
      t.mock.method(Date, 'now', () => Date.parse('2027-01-08T03:00:00Z'));
      const headers = { 'retry-after': header };
      const response = createResponse({ status: 429, headers });

      assert.throws(() => parseJsonResponse(response, z.unknown()), {
        code: 'rate_limited',
        retryAfterSeconds,
      });
    });
  }
});

describe('parsePhotoResponse', () => {
  test('normalizes the content type', () => {
    const headers = { 'content-type': 'Image/PNG; charset=binary' };

    const photo = parsePhotoResponse(createResponse({ headers }));

    assert.equal(photo.contentType, 'image/png');
  });

  for (const contentType of ['image/svg+xml', 'text/html', undefined]) {
    test(`rejects the content type ${contentType}`, () => {
      const response = createResponse({
        headers: { 'content-type': contentType },
      });

      assert.throws(() => parsePhotoResponse(response), {
        code: 'upstream_error',
      });
    });
  }
});
