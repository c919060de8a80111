import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLinkedToken } from '../../src/auth/user-repository';
import {
  findInstitution,
  setInstitutionEnabled,
  upsertInstitution,
} from '../../src/institutions/institution-repository';
import { runEntryPoint } from '../support/entry-points';
import { PATHS } from '../support/resident-paths';
import { createResponder } from '../support/responses';
import { writeTemporaryFile } from '../support/temporary-file';
import { INSTITUTIONS_BY_ADAPTER, startTestStack } from '../support/test-stack';

const stack = await startTestStack();
const { definition } = stack.institutions.alder;

function runCli(...commandArguments) {
  return runEntryPoint(stack, ['cli.ts', ...commandArguments]);
}

async function applyFile(context, overrides) {
  const json = JSON.stringify({ ...definition, ...overrides });
  return runCli('apply', await writeTemporaryFile(context, json));
}

test('apply adds an institution that the running server can use', async context => {
  await applyFile(context, { id: 'alder-north' });

  const director = await stack.signIn('director', 'alder-north');
  assert.equal((await director.get(PATHS.numberLookup)).status, 200);
});

test('apply updates a disabled institution without enabling it', async context => {
  await setInstitutionEnabled(stack, 'alder', false);

  await applyFile(context, { name: 'Alder State' });

  assert.deepEqual(await findInstitution(stack, 'alder'), {
    ...definition,
    name: 'Alder State',
    isEnabled: false,
  });
});

test('apply changes nothing when a field is invalid', async context => {
  const command = applyFile(context, { name: 'Alder State', timeZone: 'Mars' });

  await assert.rejects(command, { code: 1, stderr: /^timeZone: /m });
  assert.equal((await findInstitution(stack, 'alder')).name, definition.name);
});

test('list prints one line for each institution', async () => {
  await setInstitutionEnabled(stack, 'northgate', false);

  const { stdout } = await runCli('list');

  assert.deepEqual(stdout.trim().split('\n'), [
    'alder\tenabled\trest\tAlder University',
    'lakemont\tenabled\tstarrez\tLakemont College',
    'northgate\tdisabled\trest\tNorthgate Institute',
  ]);
});

for (const [command, isEnabled] of [
  ['disable', false],
  ['enable', true],
]) {
  test(`${command} sets isEnabled to ${isEnabled}`, async () => {
    await setInstitutionEnabled(stack, 'alder', !isEnabled);

    await runCli(command, 'alder');

    assert.equal((await findInstitution(stack, 'alder')).isEnabled, isEnabled);
  });
}

for (const commandLine of ['disable unknown', 'revoke alder unknown']) {
  test(`"${commandLine}" fails and names the argument`, async () => {
    await assert.rejects(runCli(...commandLine.split(' ')), {
      code: 1,
      stderr: /"unknown"/,
    });
  });
}

for (const { adapter, institutionId } of INSTITUTIONS_BY_ADAPTER) {
  test(`check passes for a working ${adapter} institution`, async () => {
    const { stdout } = await runCli('check', institutionId);

    assert.equal(stdout, 'identityProvider: OK\nhousing: OK\n');
  });
}

test('check reports a wrong clientSecret', async () => {
  const identityProvider = {
    ...definition.identityProvider,
    clientSecret: 'wrong',
  };
  await upsertInstitution(stack, { ...definition, identityProvider });

  await assert.rejects(runCli('check', 'alder'), {
    stdout: /^identityProvider: .*invalid_client/m,
  });
});

for (const [description, status, body, expectedOutput] of [
  ['a blocked housing URL', 403, '', /^housing: .*Inconclusive/m],
  ['a wrong housing URL', 404, '', /^housing: .*404/m],
  [
    'a housing API without authentication',
    200,
    '{"permissions":["residents:read"]}',
    /^housing: .*accepted an invalid credential/m,
  ],
]) {
  test(`check reports ${description}`, async () => {
    stack.replaceHousing('alder', createResponder(status, {}, body));

    await assert.rejects(runCli('check', 'alder'), { stdout: expectedOutput });
  });
}

test("revoke deletes a user's session and linked token", async () => {
  const director = await stack.signIn('director', 'lakemont');

  await runCli('revoke', 'lakemont', 'Director');

  assert.equal((await director.get(PATHS.numberLookup)).status, 401);
  assert.equal(await findLinkedToken(stack, director.session.userId), null);
});

test('revoke by subject signs out only that user at that institution', async () => {
  const clients = [
    await stack.signIn('director', 'alder'),
    await stack.signIn('assistant', 'alder'),
    await stack.signIn('director', 'northgate'),
  ];

  await runCli('revoke', 'alder', 'staff-director');

  const responses = await Promise.all(
    clients.map(client => client.get(PATHS.buildings)),
  );
  assert.deepEqual(
    responses.map(({ status }) => status),
    [401, 200, 200],
  );
});
