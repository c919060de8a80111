import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { housingConfigSchema } from '../../src/housing/housing-config';

const starRezConfig = {
  adapter: 'starrez',
  baseUrl: 'https://housing.example.edu/StarRezREST/services',
};

describe('housingConfigSchema', () => {
  for (const [baseUrl, expected] of [
    ['https://housing.example.edu/api/', 'https://housing.example.edu/api'],
    [' https://housing.example.edu ', 'https://housing.example.edu'],
    ['http://localhost:4004', 'http://localhost:4004'],
    ['http://127.0.0.1:4004', 'http://127.0.0.1:4004'],
    ['http://[::1]:4004', 'http://[::1]:4004'],
  ]) {
    test(`accepts baseUrl "${baseUrl}"`, () => {
      const config = housingConfigSchema.parse({ adapter: 'rest', baseUrl });

      assert.equal(config.baseUrl, expected);
    });
  }

  for (const [field, value] of [
    ['baseUrl', 'housing.example.edu/services'],
    ['baseUrl', 'http://housing.example.edu/services'],
    ['baseUrl', 'http://127.0.0.1.example.edu/services'],
    ['baseUrl', 'https://user:secret@housing.example.edu/services'],
    ['baseUrl', 'https://housing.example.edu/?path=/services'],
    ['baseUrl', 'https://housing.example.edu/StarRezWeb'],
    ['adapter', 'soap'],
    ['studentNumberField', 'PinNumber'],
    ['photoAccess', 'hall-directors'],
  ]) {
    test(`names ${field} when it is "${value}"`, () => {
      const { error } = housingConfigSchema.safeParse({
        ...starRezConfig,
        [field]: value,
      });

      assert.deepEqual(
        error.issues.map(issue => issue.path),
        [[field]],
      );
    });
  }

  test('rejects studentNumberPrefix on an integer field', () => {
    const { error } = housingConfigSchema.safeParse({
      ...starRezConfig,
      studentNumberField: 'ID4',
      studentNumberPrefix: 'S',
    });

    assert.deepEqual(error.issues[0].path, ['studentNumberPrefix']);
  });

  test('rejects an unknown setting', () => {
    const { error } = housingConfigSchema.safeParse({
      ...starRezConfig,
      photosAccess: 'everyone',
    });

    assert.deepEqual(error.issues[0].keys, ['photosAccess']);
  });
});
