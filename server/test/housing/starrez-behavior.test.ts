import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { PERMISSIONS } from '@foyer/core';
import { FIXTURE_RESIDENTS } from '../../../dev/seed/fixture-residents';
import { connectAdapter, starRezSystem } from './support/housing-system';

const { williamOrtiz, deniedToDesk, unknownStatus, noPhoto } =
  FIXTURE_RESIDENTS;

function connectToTenant(testContext, behavior, options = {}) {
  const listener = starRezSystem.createSimulator(behavior);
  return connectAdapter(testContext, starRezSystem, { listener, ...options });
}

describe('starrez adapter: unreadable fields', () => {
  for (const unreadableField of [
    'omitted',
    'empty',
    'masked',
    'badRequest',
    'forbidden',
  ]) {
    test(`returns the resident without a granted DOB that is ${unreadableField}`, async t => {
      const adapter = await connectToTenant(
        t,
        { unreadableField },
        { login: 'assistant', config: { dateOfBirthAccess: 'everyone' } },
      );

      const [resident] = await adapter.findResidentsByNumber('0012345');

      assert.equal(resident.lastName, 'Ortiz');
      assert.equal(resident.dateOfBirth, undefined);
    });
  }

  for (const fieldsOption of ['honored', 'ignored']) {
    test(`withholds an ungranted DOB that StarRez returns, with _fields ${fieldsOption}`, async t => {
      const adapter = await connectToTenant(
        t,
        { unreadableField: 'returned', fieldsOption },
        { login: 'assistant' },
      );

      const [resident] = await adapter.findResidentsByNumber('0012345');

      assert.equal(resident.dateOfBirth, undefined);
    });
  }
});

describe('starrez adapter: tokens', () => {
  const user = { credential: 'expired' };

  for (const invalidToken of ['unauthorized', 'forbidden', 'redirect']) {
    test(`rejects a lookup as unauthorized when invalidToken is ${invalidToken}`, async t => {
      const adapter = await connectToTenant(t, { invalidToken }, { user });

      await assert.rejects(adapter.findResidentsByNumber('0012345'), {
        code: 'unauthorized',
      });
    });

    test(`rejects a photo as unauthorized when invalidToken is ${invalidToken}`, async t => {
      const adapter = await connectToTenant(t, { invalidToken }, { user });

      await assert.rejects(adapter.getPhoto(williamOrtiz.entryId, 'full'), {
        code: 'unauthorized',
      });
    });
  }

  test('reports that a tenant rejects a token under another username', async t => {
    const adapter = await connectToTenant(
      t,
      { mismatchedUsername: 'rejected' },
      { user: { username: 'nobody' } },
    );

    await assert.rejects(adapter.getPermissions(), { code: 'unauthorized' });
  });

  test('reports that a tenant accepts a token under another username', async t => {
    const adapter = await connectToTenant(
      t,
      { mismatchedUsername: 'accepted' },
      { user: { username: 'nobody' } },
    );

    assert.deepEqual(await adapter.getPermissions(), PERMISSIONS);
  });
});

describe('starrez adapter: restricted rows', () => {
  test('keeps a 403 as forbidden while the Entry probe succeeds', async t => {
    const adapter = await connectToTenant(
      t,
      { restrictedRow: 'forbidden' },
      { login: 'desk' },
    );

    await assert.rejects(adapter.findResidentsByIds([deniedToDesk.entryId]), {
      code: 'forbidden',
    });
  });

  test('finds nobody when the tenant filters the row', async t => {
    const adapter = await connectToTenant(
      t,
      { restrictedRow: 'filtered' },
      { login: 'desk' },
    );

    const residents = await adapter.findResidentsByIds([deniedToDesk.entryId]);

    assert.deepEqual(residents, []);
  });
});

describe('starrez adapter: missing values', () => {
  for (const nullDate of ['empty', 'null', 'absent', 'sentinel']) {
    test(`omits dateOfBirth when a null date is ${nullDate}`, async t => {
      const adapter = await connectToTenant(t, { nullDate });

      const [resident] = await adapter.findResidentsByIds([
        unknownStatus.entryId,
      ]);

      assert.equal(resident.dateOfBirth, undefined);
    });
  }

  test('returns null when a missing photo is an empty 200', async t => {
    const adapter = await connectToTenant(t, { missingPhoto: 'empty' });

    assert.equal(await adapter.getPhoto(noPhoto.entryId, 'full'), null);
  });
});
