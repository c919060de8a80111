import { createHash } from 'node:crypto';
import { sessionRequestSchema } from '@foyer/core';
import { exchangeCallback } from '../../src/services/auth/exchange-callback';
import {
  createSignInTransaction,
  isCallbackUrl,
} from '../../src/services/auth/sign-in-transaction';
import { createFakeDependencies } from '../support/fake-dependencies';
import { alder, director } from '../support/fixtures';

const CALLBACK_URL = 'https://foyer.example.edu/auth/complete';

let api;
let cryptography;
let transaction;

beforeEach(async () => {
  ({ residentApi: api, cryptography } = createFakeDependencies());
  transaction = await createSignInTransaction(alder, cryptography);
});

describe('createSignInTransaction', () => {
  test("adds the state and the verifier's S256 challenge to signInUrl", () => {
    const { url, state, codeVerifier } = transaction;
    const challenge = createHash('sha256')
      .update(codeVerifier)
      .digest('base64url');

    expect(url).toBe(
      `${alder.signInUrl}?state=${state}&codeChallenge=${challenge}`,
    );
  });

  test('encodes the challenge as unpadded base64url', async () => {
    cryptography.digestSha256 = async () => 'a+b/c+d/eQ==';

    const { url } = await createSignInTransaction(alder, cryptography);

    expect(new URL(url).searchParams.get('codeChallenge')).toBe('a-b_c-d_eQ');
  });

  test('creates a verifier that the backend accepts', () => {
    const verifierSchema = sessionRequestSchema.shape.codeVerifier;

    expect(verifierSchema.safeParse(transaction.codeVerifier).success).toBe(
      true,
    );
  });

  test.each(['state', 'codeVerifier'])(
    'creates a new %s each time',
    async field => {
      const nextTransaction = await createSignInTransaction(
        alder,
        cryptography,
      );

      expect(nextTransaction[field]).not.toBe(transaction[field]);
    },
  );
});

describe('isCallbackUrl', () => {
  test.each([
    [`${CALLBACK_URL}?code=c1`, true],
    [`${CALLBACK_URL}?error=access_denied`, true],
    [`${CALLBACK_URL}d?code=c1`, false],
    ['http://foyer.example.edu/auth/complete?code=c1', false],
    ['https://foyer.example.edu.example.com/auth/complete?code=c1', false],
    ['https://foyer.example.edu@example.com/auth/complete?code=c1', false],
    [`https://example.com/?next=${CALLBACK_URL}?code=c1`, false],
  ])('for %s is %s', (url, expected) => {
    expect(isCallbackUrl(url, transaction)).toBe(expected);
  });
});

describe('exchangeCallback', () => {
  function exchangeQuery(query = `code=c1&state=${transaction.state}`) {
    return exchangeCallback(api, transaction, `${CALLBACK_URL}?${query}`);
  }

  test("sends the code and verifier to the institution's backend", async () => {
    await exchangeQuery();

    expect(api.createSession).toHaveBeenCalledWith(alder.apiBaseUrl, {
      institutionId: alder.id,
      code: 'c1',
      codeVerifier: transaction.codeVerifier,
    });
  });

  test('returns an active session at that institution', async () => {
    const { session } = await exchangeQuery();

    expect(session).toMatchObject({
      ...director,
      institution: alder,
      isExpired: false,
    });
  });

  test.each([
    ['another state', () => 'code=c1&state=other'],
    ['no state', () => 'code=c1'],
    ['an error', state => `error=access_denied&state=${state}`],
  ])(
    'rejects a callback with %s without a request',
    async (_description, createQuery) => {
      const result = await exchangeQuery(createQuery(transaction.state));

      expect(result).toEqual({ failure: 'incomplete' });
      expect(api.createSession).not.toHaveBeenCalled();
    },
  );

  test.each([
    ['forbidden', 'forbidden'],
    ['unauthorized', 'incomplete'],
    ['network', 'incomplete'],
  ])('reports error kind %s as %s', async (kind, failure) => {
    api.failure = kind;

    expect(await exchangeQuery()).toEqual({ failure });
  });

  test("reports clockSkew when the phone's clock is past the new session's expiresAt", async () => {
    const expiresAt = new Date(Date.now() - 1).toISOString();
    api.createSession.mockResolvedValue({ ...api.issueSession(), expiresAt });

    expect(await exchangeQuery()).toEqual({ failure: 'clockSkew' });
  });
});
