import type { FindAccount, Provider } from 'oidc-provider';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin } from '../test-logins';

/** The `sub` claim differs from the username, as it does on a real campus. */
function getAccountId({ username }: TestLogin): string {
  return `staff-${username}`;
}

function findLogin(accountId: string): TestLogin | undefined {
  return TEST_LOGINS.find(login => getAccountId(login) === accountId);
}

/** Returns the account ID, or undefined when `username` or `password` is wrong. */
export function verifyCredentials(
  username: string,
  password: string,
): string | undefined {
  const login = TEST_LOGINS.find(
    candidate => candidate.username === username.trim().toLowerCase(),
  );
  return login && password === TEST_PASSWORD ? getAccountId(login) : undefined;
}

export const findAccount: FindAccount = (_context, accountId) => {
  const login = findLogin(accountId);
  return (
    login && {
      accountId,
      claims: () => ({
        sub: accountId,
        name: login.displayName,
        preferred_username: login.username,
        groups: login.groups,
      }),
    }
  );
};

/** Returns undefined when `accessToken` is unknown, expired or revoked. */
export async function resolveUsername(
  provider: Provider,
  accessToken: string,
): Promise<string | undefined> {
  const token = await provider.AccessToken.find(accessToken);
  return token?.isValid ? findLogin(token.accountId)?.username : undefined;
}
