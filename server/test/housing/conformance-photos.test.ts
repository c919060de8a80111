import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FIXTURE_RESIDENTS } from '../../../dev/seed/fixture-residents';
import { renderPortrait } from '../../../dev/seed/portrait';
import { connectAdapter, HOUSING_SYSTEMS } from './support/housing-system';

const { williamOrtiz, noPhoto } = FIXTURE_RESIDENTS;

for (const system of HOUSING_SYSTEMS) {
  describe(`${system.name} adapter: photos`, () => {
    for (const size of ['thumbnail', 'full']) {
      test(`returns the ${size} photo`, async t => {
        const adapter = await connectAdapter(t, system);

        const photo = await adapter.getPhoto(williamOrtiz.entryId, size);

        assert.deepEqual(photo, {
          contentType: 'image/jpeg',
          body: await renderPortrait(williamOrtiz, size),
        });
      });
    }

    test('returns null for a resident without a photo', async t => {
      const adapter = await connectAdapter(t, system);

      assert.equal(await adapter.getPhoto(noPhoto.entryId, 'full'), null);
    });
  });
}
