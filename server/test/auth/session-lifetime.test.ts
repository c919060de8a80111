import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import {
  getRefreshDueTime,
  getSessionExpiry,
} from '../../src/auth/sessions/session-lifetime';

const HOUR_MS = 3_600_000;

mock.method(Date, 'now', () => 0);

for (const [description, credential, expectedHours] of [
  ['a linked token', {}, 12],
  ['a refreshable token', { refreshToken: 'r', expiresAt: HOUR_MS }, 12],
  ['a 2-hour token without refresh', { expiresAt: 2 * HOUR_MS }, 2],
  ['a 24-hour token without refresh', { expiresAt: 24 * HOUR_MS }, 12],
]) {
  test(`a session with ${description} lasts ${expectedHours} hours`, () => {
    const expiry = getSessionExpiry(credential);

    assert.equal(expiry.getTime(), expectedHours * HOUR_MS);
  });
}

test('a refresh is due after 80% of the token lifetime', () => {
  const dueTime = getRefreshDueTime({ refreshToken: 'r', expiresAt: 10_000 });

  assert.equal(dueTime.getTime(), 8000);
});

test('a refresh is never due without a refresh token', () => {
  assert.equal(getRefreshDueTime({ expiresAt: 10_000 }), null);
});
