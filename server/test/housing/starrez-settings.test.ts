import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FIXTURE_RESIDENTS } from '../../../dev/seed/fixture-residents';
import {
  connectAdapter,
  getEntryIds,
  starRezSystem,
} from './support/housing-system';

const { williamOrtiz } = FIXTURE_RESIDENTS;

describe('starrez adapter: settings', () => {
  for (const [access, isGranted] of [
    [undefined, false],
    [['front-desk'], false],
    [['front-desk', 'hall-directors'], true],
    ['everyone', true],
  ]) {
    test(`resolves access ${JSON.stringify(access)} to ${isGranted} for a hall director`, async t => {
      const config = { dateOfBirthAccess: access, photoAccess: access };
      const adapter = await connectAdapter(t, starRezSystem, { config });

      const [resident] = await adapter.findResidentsByNumber('0012345');

      assert.equal(resident.dateOfBirth !== undefined, isGranted);
      assert.equal(resident.hasPhoto, isGranted);
    });
  }

  test('refuses an ungranted photo that StarRez would serve', async t => {
    const config = { photoAccess: [] };
    const adapter = await connectAdapter(t, starRezSystem, { config });

    await assert.rejects(adapter.getPhoto(williamOrtiz.entryId, 'full'), {
      code: 'forbidden',
    });
  });

  test('looks up with studentNumberPrefix and returns the number without it', async t => {
    const config = { studentNumberField: 'ID3', studentNumberPrefix: 'S' };
    const adapter = await connectAdapter(t, starRezSystem, { config });

    const [resident] = await adapter.findResidentsByNumber('0012345');

    assert.equal(resident.studentNumber, '0012345');
  });

  test('ignores leading zeros for an integer field', async t => {
    const config = { studentNumberField: 'ID4' };
    const adapter = await connectAdapter(t, starRezSystem, { config });

    const residents = await adapter.findResidentsByNumber('0012345');

    assert.deepEqual(getEntryIds(residents), [williamOrtiz.entryId]);
  });

  test('does not match an unset integer field with a number of zeros', async t => {
    const config = { studentNumberField: 'ID5', cardNumberField: undefined };
    const adapter = await connectAdapter(t, starRezSystem, { config });

    assert.deepEqual(await adapter.findResidentsByNumber('0000000'), []);
  });
});
