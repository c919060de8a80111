import { fileURLToPath } from 'node:url';
import express, {
  type ErrorRequestHandler,
  type Express,
  type RequestHandler,
} from 'express';
import { errors, type Provider } from 'oidc-provider';
import { z } from 'zod';
import { verifyCredentials } from './accounts';
import { renderErrorPage, renderSignInPage, type CampusBrand } from './pages';

const STATIC_DIRECTORY = fileURLToPath(new URL('static', import.meta.url));

const credentialsSchema = z
  .object({ username: z.string(), password: z.string() })
  .catch({ username: '', password: '' });

/** Serves the campus sign-in page and the OpenID Connect endpoints of `provider`. */
export function createSignInApp(
  provider: Provider,
  brand: CampusBrand,
): Express {
  const showForm: RequestHandler = async (request, response) => {
    await provider.interactionDetails(request, response);
    response.send(renderSignInPage({ brand, username: '', isRejected: false }));
  };

  const submitForm: RequestHandler = async (request, response) => {
    const { username, password } = credentialsSchema.parse(request.body);
    const accountId = verifyCredentials(username, password);
    if (!accountId) {
      const html = renderSignInPage({ brand, username, isRejected: true });
      response.send(html);
      return;
    }
    await provider.interactionFinished(request, response, {
      login: { accountId },
    });
  };

  const showError: ErrorRequestHandler = (error, _request, response, next) => {
    if (!(error instanceof errors.SessionNotFound)) {
      next(error);
      return;
    }
    response.status(400).send(renderErrorPage(brand, 'This page has expired.'));
  };

  return express()
    .use('/static', express.static(STATIC_DIRECTORY))
    .get('/interaction/:uid', showForm)
    .post('/interaction/:uid', express.urlencoded(), submitForm)
    .use(provider.callback())
    .use(showError);
}
