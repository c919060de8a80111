import assert from 'node:assert/strict';
import { test } from 'node:test';
import { purgeExpiredRows } from '../../src/database/purge-expired-rows';
import { startTestStack } from '../support/test-stack';

const EXPIRING_TABLES = [
  'sign_in_transactions',
  'authorization_codes',
  'sessions',
  'users',
];

const stack = await startTestStack();

async function countRows(table) {
  const { rowCount } = await stack.pool.query(`TABLE ${table}`);
  return rowCount;
}

/** Leaves one row in each of `EXPIRING_TABLES`. */
async function fillExpiringTables() {
  await stack.signIn();
  await stack.createSignInClient().requestCode('director');
  await stack.createSignInClient().openSignInPage();
}

for (const table of EXPIRING_TABLES) {
  test(`deletes expired ${table}`, async () => {
    await fillExpiringTables();
    await stack.pool.query(`UPDATE ${table} SET expires_at = now()`);

    await purgeExpiredRows(stack);

    assert.equal(await countRows(table), 0);
  });
}

test('keeps rows that have not expired', async () => {
  await fillExpiringTables();

  await purgeExpiredRows(stack);

  assert.deepEqual(
    await Promise.all(EXPIRING_TABLES.map(countRows)),
    [1, 1, 1, 1],
  );
});
