import { SIGN_IN_CALLBACK_PATH } from '@foyer/core';

export const OIDC_CALLBACK_PATH = '/auth/oidc/callback';
export const LINK_PATH = '/auth/link';

export function buildCompletionPath(
  state: string,
  result: { code: string } | { error: 'access_denied' | 'server_error' },
): string {
  return `${SIGN_IN_CALLBACK_PATH}?${new URLSearchParams({ ...result, state })}`;
}
