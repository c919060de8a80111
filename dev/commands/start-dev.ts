import { createLogger } from '@foyer/server/logger';
import { z } from 'zod';
import { startMetro } from '../preview/expo-cli';
import { serveFromMetro } from '../preview/serve-app';
import { startPreviewStack } from '../preview/start-preview-stack';
import { getDatabaseUrl } from '../stack/database';
import { findFreePort } from '../stack/http-server';
import { SetupError } from '../stack/setup-error';
import { startStack, type Stack } from '../stack/start-stack';
import { TEST_LOGINS, TEST_PASSWORD } from '../test-logins';
import { runCommand, stopOnSignal } from './run-command';
import { BACKEND_PORT, devHost } from './settings';

const options = {
  databaseUrl: getDatabaseUrl(),
  basePort: BACKEND_PORT,
  backendOptions: { logger: createLogger('warn') },
};

async function startForBrowser(): Promise<Stack> {
  // The phone's Metro needs the default port, 8081.
  const metroPort = await findFreePort();
  const stack = await startPreviewStack(serveFromMetro(metroPort), options);
  await startMetro(metroPort);
  return stack;
}

/** Omits the preview: on plain HTTP, browsers offer Web Crypto and the camera only to localhost. */
function startForPhone(hostname: string): Promise<Stack> {
  if (!z.hostname().safeParse(hostname).success) {
    throw new SetupError(
      `DEV_HOST must be a hostname or an IPv4 address without a scheme or port, not "${hostname}".`,
    );
  }
  return startStack({ ...options, devHost: hostname });
}

function printSummary({ backendUrl, institutions }: Stack) {
  const issuers = Object.values(institutions).map(
    ({ identityProvider }) => identityProvider.issuer,
  );
  const usernames = TEST_LOGINS.map(({ username }) => username);
  console.log(`
Foyer is running. Ctrl-C stops it.

  Preview             ${devHost ? 'off while DEV_HOST is set' : backendUrl}
  Backend             ${backendUrl}
  Identity providers  ${issuers.join('  ')}
  Test logins         ${usernames.join(', ')} (see dev/test-logins.ts)
  Password            ${TEST_PASSWORD}
`);
}

await runCommand(async () => {
  const stack = await (devHost ? startForPhone(devHost) : startForBrowser());
  printSummary(stack);
  await stopOnSignal(stack.stop);
});
