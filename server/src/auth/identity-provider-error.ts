import * as oidc from 'openid-client';
import { describeError } from '../describe-error';

function getOauthErrorCode(error: unknown): string | undefined {
  if (error instanceof oidc.WWWAuthenticateChallengeError) {
    return error.cause[0]?.parameters.error ?? 'invalid_client';
  }
  return error instanceof oidc.ResponseBodyError ||
    error instanceof oidc.AuthorizationResponseError
    ? error.error
    : undefined;
}

export class IdentityProviderError extends Error {
  /** The RFC 6749 `error` value, when the provider sent one. */
  readonly oauthCode?: string;
  readonly isTimeout: boolean;

  constructor(cause: unknown) {
    const oauthCode = getOauthErrorCode(cause);
    super(`Identity provider failed: ${oauthCode ?? describeError(cause)}`);
    this.oauthCode = oauthCode;
    this.isTimeout =
      cause instanceof oidc.ClientError && cause.code === 'OAUTH_TIMEOUT';
  }
}

export function hasOauthErrorCode(error: unknown, oauthCode: string): boolean {
  return (
    error instanceof IdentityProviderError && error.oauthCode === oauthCode
  );
}
