import { SIGN_IN_CALLBACK_PATH, type Institution } from '@foyer/core';
import type { Cryptography } from '../../platform/app-dependencies';

export interface SignInTransaction {
  institution: Institution;
  url: string;
  state: string;
  codeVerifier: string;
}

function convertToBase64Url(base64: string): string {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export async function createSignInTransaction(
  institution: Institution,
  { createUuid, digestSha256 }: Cryptography,
): Promise<SignInTransaction> {
  const state = createUuid();
  // RFC 7636 requires at least 43 characters; one UUID has 36.
  const codeVerifier = createUuid() + createUuid();
  const codeChallenge = convertToBase64Url(await digestSha256(codeVerifier));

  const url = new URL(institution.signInUrl);
  url.searchParams.set('state', state);
  url.searchParams.set('codeChallenge', codeChallenge);
  return { institution, url: url.href, state, codeVerifier };
}

export function isCallbackUrl(
  url: string,
  { institution }: SignInTransaction,
): boolean {
  return url.startsWith(`${institution.apiBaseUrl}${SIGN_IN_CALLBACK_PATH}?`);
}

/** Returns null when `callbackUrl` reports an error or has another transaction's `state`. */
export function readAuthorizationCode(
  callbackUrl: string,
  { state }: SignInTransaction,
): string | null {
  const { searchParams } = new URL(callbackUrl);
  return searchParams.get('state') === state ? searchParams.get('code') : null;
}
