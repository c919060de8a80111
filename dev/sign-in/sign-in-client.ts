import { createHash, randomBytes } from 'node:crypto';
import {
  sessionResponseSchema,
  type SessionRequest,
  type SessionResponse,
} from '@foyer/core';
import fetchCookie from 'fetch-cookie';
import { parse as parseHtml } from 'node-html-parser';
import { STARREZ_TOKENS } from '../housing/starrez/tokens';
import { TEST_PASSWORD, type TestLogin } from '../test-logins';

const TOKEN_LINK_PATH = '/auth/link';

interface Page {
  url: URL;
  status: number;
  headers: Headers;
  html: string;
}

interface SignInTarget {
  backendUrl: string;
  institutionId: string;
}

interface RedirectOptions {
  /** A redirect to this path is not followed; its target becomes `Page.url`. */
  stopAtPath?: string;
}

/** One sign-in attempt without a browser, with its own cookie jar. */
export class SignInClient {
  readonly state = randomBytes(16).toString('base64url');
  readonly codeVerifier = randomBytes(32).toString('base64url');
  private readonly fetch = fetchCookie(fetch);

  constructor(private readonly target: SignInTarget) {}

  /** Requests `url` and follows its redirects. */
  async loadPage(
    url: URL | string,
    { stopAtPath, ...init }: RedirectOptions & RequestInit = {},
  ): Promise<Page> {
    const response = await this.fetch(url, { ...init, redirect: 'manual' });
    const { status, headers } = response;
    const location = headers.get('location');
    const html = await response.text();
    const page = { url: new URL(location ?? url, url), status, headers, html };
    return location && page.url.pathname !== stopAtPath
      ? this.loadPage(page.url, { stopAtPath })
      : page;
  }

  openSignInPage(options?: RedirectOptions): Promise<Page> {
    const { backendUrl, institutionId } = this.target;
    const codeChallenge = createHash('sha256')
      .update(this.codeVerifier)
      .digest('base64url');
    const query = new URLSearchParams({ state: this.state, codeChallenge });
    const signInUrl = `${backendUrl}/auth/authorize/${institutionId}?${query}`;
    return this.loadPage(signInUrl, options);
  }

  /** Posts the form on `page` with its hidden inputs, which `fields` override. */
  submitForm(
    page: Page,
    fields: Record<string, string>,
    options?: RedirectOptions,
  ): Promise<Page> {
    const form = parseHtml(page.html).querySelector('form');
    if (!form) {
      throw new Error(`No form at ${page.url} (status ${page.status})`);
    }
    const hiddenFields = form
      .querySelectorAll('input[type=hidden]')
      .map(({ attributes }) => [attributes.name, attributes.value]);
    const body = new URLSearchParams({
      ...Object.fromEntries(hiddenFields),
      ...fields,
    });
    const actionUrl = new URL(form.getAttribute('action') ?? '', page.url);
    return this.loadPage(actionUrl, { ...options, method: 'POST', body });
  }

  /** Opens the identity provider's page and submits the credentials of `username`. */
  async authenticateUser(
    username: TestLogin['username'],
    options?: RedirectOptions,
  ): Promise<Page> {
    const credentials = { username, password: TEST_PASSWORD };
    return this.submitForm(await this.openSignInPage(), credentials, options);
  }

  /** Signs in as `username`, links its StarRez token if asked, and returns the one-time code. */
  async requestCode(username: TestLogin['username']): Promise<string> {
    let page = await this.authenticateUser(username);
    if (page.url.pathname === TOKEN_LINK_PATH) {
      page = await this.submitForm(page, { token: STARREZ_TOKENS[username] });
    }
    const code = page.url.searchParams.get('code');
    if (!code) {
      throw new Error(`No code at ${page.url} (status ${page.status})`);
    }
    return code;
  }

  exchangeCode(
    code: string,
    overrides?: Partial<SessionRequest>,
  ): Promise<Response> {
    const { backendUrl, institutionId } = this.target;
    const { codeVerifier } = this;
    return fetch(`${backendUrl}/auth/session`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ institutionId, code, codeVerifier, ...overrides }),
    });
  }
}

export async function signIn({
  username,
  ...target
}: SignInTarget & Pick<TestLogin, 'username'>): Promise<SessionResponse> {
  const client = new SignInClient(target);
  const response = await client.exchangeCode(
    await client.requestCode(username),
  );
  if (!response.ok) {
    throw new Error(
      `The backend refused a session for "${username}" with status ${response.status}`,
    );
  }
  return sessionResponseSchema.parse(await response.json());
}
