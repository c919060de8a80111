import { sessionRequestSchema, type SessionResponse } from '@foyer/core';
import { json, Router, type RequestHandler } from 'express';
import type { AppContext } from '../../app-context';
import { ApiError } from '../../http/api-error';
import { parseInput } from '../../http/parse-input';
import { consumeAuthorizationCode } from '../authorization-code-repository';
import { hasLookupRights } from '../permissions';
import { hashBearerToken } from './bearer-token';
import { createSession, deleteSession } from './session-repository';

export function createSessionRouter(
  { database }: AppContext,
  limitByAddress: RequestHandler,
): Router {
  const router = Router();

  router.post(
    '/auth/session',
    limitByAddress,
    json({ limit: '2kb' }),
    async (request, response) => {
      const sessionRequest = parseInput(sessionRequestSchema, request.body);
      const grant = await consumeAuthorizationCode(database, sessionRequest);
      if (!grant) {
        throw new ApiError(
          'unauthorized',
          'code is used or expired, or does not match codeVerifier and institutionId',
        );
      }
      if (!hasLookupRights(grant.permissions)) {
        throw new ApiError('forbidden', 'The account lacks residents:read');
      }
      const { accessToken, expiresAt } = await createSession(database, grant);
      response.json({
        userId: grant.user.id,
        userDisplayName: grant.user.displayName,
        accessToken,
        expiresAt: expiresAt.toISOString(),
        permissions: grant.permissions,
      } satisfies SessionResponse);
    },
  );

  // No rate limit or credential refresh may stand in the way of a sign-out.
  router.delete('/auth/session', async (request, response) => {
    await deleteSession(database, hashBearerToken(request));
    response.status(204).end();
  });

  return router;
}
