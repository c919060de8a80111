import { SIGN_IN_CALLBACK_PATH } from '@foyer/core';
import cookieParser from 'cookie-parser';
import { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import type { AppContext } from '../../app-context';
import { prepareErrorResponse } from '../../http/error-responses';
import { parseInput } from '../../http/parse-input';
import { addLogFields } from '../../http/request-logging';
import { sendPage } from '../../http/send-page';
import { hasOauthErrorCode } from '../identity-provider-error';
import { createLinkRouter } from './link-routes';
import { continueSignIn, startSignIn } from './sign-in-flow';
import { buildCompletionPath, OIDC_CALLBACK_PATH } from './sign-in-paths';
import { authorizeParamsSchema, authorizeQuerySchema } from './sign-in-schemas';
import { loadTransaction, setTransactionCookie } from './transaction-cookie';

/** Reports the failure to the app when a route has set `locals.appState`, and otherwise on a page. */
const sendSignInError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const { code } = prepareErrorResponse(response, error);
  const { appState } = response.locals;
  if (!appState) {
    sendPage(response, 'error', { code });
    return;
  }
  const isDenied = hasOauthErrorCode(error, 'access_denied');
  const path = buildCompletionPath(appState, {
    error: isDenied ? 'access_denied' : 'server_error',
  });
  response.redirect(303, path);
};

/** The routes that the app's sign-in browser visits. */
export function createSignInRouter(
  context: AppContext,
  limitByAddress: RequestHandler,
): Router {
  const router = Router();
  router.use(cookieParser());

  router.get(
    '/auth/authorize/:institutionId',
    limitByAddress,
    async (request, response) => {
      const { institutionId } = parseInput(
        authorizeParamsSchema,
        request.params,
      );
      const query = parseInput(authorizeQuerySchema, request.query);
      response.locals.appState = query.state;
      addLogFields(response, { institutionId });
      const signIn = await startSignIn(context, institutionId, query);
      setTransactionCookie(context, response, signIn.transactionToken);
      response.redirect(303, signIn.authorizationUrl);
    },
  );

  router.get(OIDC_CALLBACK_PATH, limitByAddress, async (request, response) => {
    const transaction = await loadTransaction(context, request);
    response.locals.appState = transaction.appState;
    addLogFields(response, { institutionId: transaction.institutionId });
    const url = new URL(request.originalUrl, context.publicUrl);
    response.redirect(303, await continueSignIn(context, transaction, url));
  });

  router.get(SIGN_IN_CALLBACK_PATH, (request, response) => {
    sendPage(response, 'complete', { hasCode: 'code' in request.query });
  });

  router.use(createLinkRouter(context, limitByAddress));
  router.use(sendSignInError);
  return router;
}
