import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import {
  DecryptionError,
  decryptJson,
  encryptJson,
} from '../../src/crypto/encryption';

const key = randomBytes(32);
const value = { token: 'sécret' };
const encrypted = encryptJson(key, 'row-1', value);

test('decrypts what it encrypted', () => {
  assert.deepEqual(decryptJson(key, 'row-1', encrypted), value);
});

test('encrypts the same value differently each time', () => {
  assert.notDeepEqual(encryptJson(key, 'row-1', value), encrypted);
});

for (const [description, decryptionArguments] of [
  ['another key', [randomBytes(32), 'row-1', encrypted]],
  ['another rowId', [key, 'row-2', encrypted]],
  ['a truncated value', [key, 'row-1', encrypted.subarray(0, -1)]],
]) {
  test(`refuses to decrypt with ${description}`, () => {
    assert.throws(() => decryptJson(...decryptionArguments), DecryptionError);
  });
}
