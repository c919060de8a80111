import {
  Router,
  urlencoded,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import type { AppContext } from '../../app-context';
import { hashSha256 } from '../../crypto/tokens';
import { ApiError } from '../../http/api-error';
import { prepareErrorResponse } from '../../http/error-responses';
import { parseInput } from '../../http/parse-input';
import { sendPage } from '../../http/send-page';
import { loadEnabledInstitution } from '../../institutions/load-enabled-institution';
import { linkToken } from './linked-token';
import { finishSignIn } from './sign-in-flow';
import { buildCompletionPath, LINK_PATH } from './sign-in-paths';
import { linkFormSchema } from './sign-in-schemas';
import { loadTransaction } from './transaction-cookie';
import { deleteTransaction } from './transaction-repository';

type LinkStep = Awaited<ReturnType<typeof loadLinkStep>>;

async function loadLinkStep(context: AppContext, request: Request) {
  const transaction = await loadTransaction(context, request);
  const { user, institutionId } = transaction;
  if (!user) {
    throw new ApiError('forbidden', 'Sign-in transaction has no user');
  }
  const { database } = context;
  const institution = await loadEnabledInstitution(database, institutionId);
  return { transaction, user, institution };
}

function assertCsrfToken({ transaction }: LinkStep, csrfToken: string): void {
  // Comparing digests reveals nothing about the token through timing.
  if (hashSha256(csrfToken) !== hashSha256(transaction.csrfToken)) {
    throw new ApiError('forbidden', 'csrfToken does not match the transaction');
  }
}

function sendLinkPage(
  response: Response,
  { transaction, user, institution }: LinkStep,
  failure?: { token: string; problem: string },
): void {
  sendPage(response, 'link', {
    institutionName: institution.name,
    username: user.username,
    csrfToken: transaction.csrfToken,
    ...failure,
  });
}

export function createLinkRouter(
  context: AppContext,
  limitByAddress: RequestHandler,
): Router {
  const { database, upstreamTimeoutMs } = context;
  const router = Router();
  const acceptForm = [limitByAddress, urlencoded({ limit: '8kb' })];

  router.get(LINK_PATH, limitByAddress, async (request, response) => {
    sendLinkPage(response, await loadLinkStep(context, request));
  });

  router.post(LINK_PATH, ...acceptForm, async (request, response) => {
    const step = await loadLinkStep(context, request);
    const { token, csrfToken } = parseInput(linkFormSchema, request.body);
    assertCsrfToken(step, csrfToken);
    const signal = AbortSignal.timeout(upstreamTimeoutMs);
    try {
      const result = await linkToken({ ...step, database, signal }, token);
      if ('problem' in result) {
        sendLinkPage(response.status(422), step, { token, ...result });
        return;
      }
      const path = await finishSignIn(context, step.transaction, result.grant);
      response.redirect(303, path);
    } catch (error) {
      // StarRez shows a token only once, so an outage must not clear the form.
      prepareErrorResponse(response, error);
      sendLinkPage(response, step, { token, problem: 'unavailable' });
    }
  });

  router.post('/auth/cancel', ...acceptForm, async (request, response) => {
    const step = await loadLinkStep(context, request);
    assertCsrfToken(step, parseInput(linkFormSchema, request.body).csrfToken);
    const { token, appState } = step.transaction;
    await deleteTransaction(database, token);
    const path = buildCompletionPath(appState, { error: 'access_denied' });
    response.redirect(303, path);
  });

  return router;
}
