import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { loadConfig } from '../../src/config';

const environment = {
  DATABASE_URL: 'postgres://foyer@localhost/foyer',
  PUBLIC_URL: 'https://foyer.example.edu',
  ENCRYPTION_KEY: randomBytes(32).toString('base64'),
};

for (const [value, expectedUrl] of [
  ['https://Foyer.example.edu/', 'https://foyer.example.edu'],
  ['http://localhost:4000', 'http://localhost:4000'],
]) {
  test(`accepts PUBLIC_URL ${value}`, () => {
    const { publicUrl } = loadConfig({ ...environment, PUBLIC_URL: value });

    assert.equal(publicUrl, expectedUrl);
  });
}

for (const [name, value] of [
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'localhost/foyer'],
  ['ENCRYPTION_KEY', undefined],
  ['ENCRYPTION_KEY', 'changeme'],
  ['PUBLIC_URL', undefined],
  ['PUBLIC_URL', 'foyer.example.edu'],
  ['PUBLIC_URL', 'http://foyer.example.edu'],
  ['PUBLIC_URL', 'http://localhost.example.edu'],
  ['PUBLIC_URL', 'https://example.edu/foyer'],
  ['PORT', 'http'],
  ['TRUST_PROXY_HOPS', 'true'],
]) {
  test(`refuses ${name}=${value}`, () => {
    assert.throws(
      () => loadConfig({ ...environment, [name]: value }),
      new RegExp(`^${name}: `, 'm'),
    );
  });
}
