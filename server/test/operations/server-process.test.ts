import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { runEntryPoint } from '../support/entry-points';
import { PATHS } from '../support/resident-paths';
import { startTestStack } from '../support/test-stack';

const stack = await startTestStack();

async function startServerProcess() {
  const exit = runEntryPoint(stack, ['main.ts']);
  const logReader = createInterface(exit.child.stdout);
  const [listeningLine] = await once(logReader, 'line');
  return {
    url: `http://127.0.0.1:${JSON.parse(listeningLine).port}`,
    exit,
    /** Resolves when the server has logged the signal. */
    async sendSigterm() {
      exit.child.kill('SIGTERM');
      await once(logReader, 'line');
    },
  };
}

test('finishes a request in flight after SIGTERM, then exits with code 0', async () => {
  const server = await startServerProcess();
  const director = (await stack.signIn()).connectTo(server.url);
  const housingRequest = new Promise(resolve => {
    stack.replaceHousing('alder', (_request, response) => resolve(response));
  });
  const lookup = director.get(PATHS.buildings);
  const housingResponse = await housingRequest;

  await server.sendSigterm();
  housingResponse.end('{"items":[],"hasMore":false}');

  assert.equal((await lookup).status, 200);
  await assert.doesNotReject(server.exit);
});

test('refuses to start with a non-HTTPS PUBLIC_URL', async () => {
  const exit = runEntryPoint(stack, ['main.ts'], {
    PUBLIC_URL: 'http://foyer.example.edu',
  });

  await assert.rejects(exit, { code: 1, stderr: /PUBLIC_URL: Must use HTTPS/ });
});

test('purges at start', async () => {
  await stack.signIn();
  await stack.pool.query('UPDATE sessions SET expires_at = now()');

  const server = await startServerProcess();
  await server.sendSigterm();
  await server.exit;

  const { rows } = await stack.pool.query('TABLE sessions');
  assert.deepEqual(rows, []);
});
