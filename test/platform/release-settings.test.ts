import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

let envFile;

function checkReleaseSettings() {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['scripts/check-release-settings.mjs'],
    {
      encoding: 'utf8',
      env: { ENVFILE: envFile },
    },
  );
  return { status, stderr };
}

beforeEach(() => {
  envFile = path.join(mkdtempSync(path.join(tmpdir(), 'foyer-')), '.env');
});

afterEach(() => {
  rmSync(path.dirname(envFile), { recursive: true });
});

test('accepts an HTTPS BACKEND_URL', () => {
  writeFileSync(envFile, '# Comment\nBACKEND_URL=https://foyer.example.edu\n');

  expect(checkReleaseSettings()).toEqual({ status: 0, stderr: '' });
});

test('rejects a missing env file', () => {
  expect(checkReleaseSettings()).toEqual({
    status: 1,
    stderr: expect.stringContaining('Set BACKEND_URL'),
  });
});

test.each([
  ['BACKEND_URL=http://localhost:4000', 'Set BACKEND_URL'],
  ['BACKEND_URL=https://', 'Set BACKEND_URL'],
  [
    'BACKEND_URL=https://foyer.example.edu\nENCRYPTION_KEY=secret',
    'Remove ENCRYPTION_KEY',
  ],
])('rejects %j', (contents, expectedMessage) => {
  writeFileSync(envFile, contents);

  expect(checkReleaseSettings()).toEqual({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
