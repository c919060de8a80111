import type { RequestHandler, Response } from 'express';
import type { AppContext } from '../../app-context';
import { createHousingAdapter } from '../../housing/create-housing-adapter';
import type { HousingAdapter } from '../../housing/housing-adapter';
import { createDeadlineSignal } from '../../http/deadline';
import { createRateLimiter } from '../../http/rate-limit';
import { addLogFields } from '../../http/request-logging';
import type { InstitutionSettings } from '../../institutions/institution-repository';
import { hashBearerToken } from './bearer-token';
import { loadSession } from './load-session';
import { createSessionFinder } from './session-repository';

export interface SessionContext {
  tokenHash: string;
  institution: InstitutionSettings;
  /** Bound to the user's own credential and to the request's deadline. */
  housing: HousingAdapter;
}

/** Valid only behind the middleware of `createSessionMiddleware`. */
export function getSessionContext(response: Response): SessionContext {
  return response.locals.session;
}

export function createSessionMiddleware(
  { database, upstreamTimeoutMs }: AppContext,
  requestsPerMinute: number,
): RequestHandler[] {
  const findSession = createSessionFinder(database);
  const authenticateRequest: RequestHandler = async (
    request,
    response,
    next,
  ) => {
    const tokenHash = hashBearerToken(request);
    const signal = createDeadlineSignal(response, upstreamTimeoutMs);
    const { institution, credential, username, groups } = await loadSession(
      database,
      findSession,
      tokenHash,
      signal,
    );
    const housing = createHousingAdapter({
      config: institution.housing,
      timeZone: institution.timeZone,
      user: { credential: credential.token, username, groups },
      signal,
    });
    const session: SessionContext = { tokenHash, institution, housing };
    response.locals.session = session;
    addLogFields(response, { institutionId: institution.id });
    next();
  };

  return [
    authenticateRequest,
    createRateLimiter({
      limit: requestsPerMinute,
      keyGenerator: (_request, response) =>
        getSessionContext(response).tokenHash,
    }),
  ];
}
