import type { Request, RequestHandler } from 'express';
import { TEST_LOGINS } from '../../test-logins';
import { HttpError } from '../http-error';
import { authorizeLogin } from '../staff-rights';
import type { StarRezBehavior } from './behavior';
import { STARREZ_TOKENS } from './tokens';

function parseBasicCredentials(request: Request) {
  const encoded = request.get('authorization')?.match(/^Basic (.+)/)?.[1] ?? '';
  const [username, token] = Buffer.from(encoded, 'base64')
    .toString()
    .split(':');
  return { username, token };
}

export function createAuthenticationMiddleware({
  invalidToken,
  mismatchedUsername,
}: StarRezBehavior): RequestHandler {
  return (request, response, next) => {
    const { username, token } = parseBasicCredentials(request);
    const owner = TEST_LOGINS.find(
      login =>
        STARREZ_TOKENS[login.username] === token &&
        (login.username === username || mismatchedUsername === 'accepted'),
    );
    if (owner) {
      authorizeLogin(response, owner);
      next();
    } else if (invalidToken === 'redirect') {
      response.redirect('/StarRezWeb/Login');
    } else {
      const status = invalidToken === 'forbidden' ? 403 : 401;
      throw new HttpError(status, 'The username or token is invalid');
    }
  };
}
