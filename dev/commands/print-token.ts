import { signIn } from '../sign-in/sign-in-client';
import { SetupError } from '../stack/setup-error';
import { TEST_LOGINS } from '../test-logins';
import { runCommand } from './run-command';
import { BACKEND_PORT, devHost } from './settings';

const backendUrl = `http://${devHost ?? 'localhost'}:${BACKEND_PORT}`;

function parseUsername(argument: string | undefined) {
  const usernames = TEST_LOGINS.map(login => login.username);
  const username = usernames.find(candidate => candidate === argument);
  if (!username) {
    throw new SetupError(
      `Usage: npm run -s dev:token -- <${usernames.join('|')}>`,
    );
  }
  return username;
}

function describeFailure(error: Error): string {
  // fetch rejects with a TypeError when the connection fails.
  return error instanceof TypeError
    ? `Cannot reach ${backendUrl}. Start "npm run dev" first.`
    : error.message;
}

await runCommand(async () => {
  const username = parseUsername(process.argv[2]);
  const { accessToken } = await signIn({
    backendUrl,
    institutionId: 'alder',
    username,
  }).catch((error: Error) => {
    throw new SetupError(describeFailure(error));
  });
  console.log(accessToken);
});
