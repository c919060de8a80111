import type { TestLogin } from '../../test-logins';

/** The personal web-service token of each test login. */
export const STARREZ_TOKENS: Record<TestLogin['username'], string> = {
  director: 'starrez-token-director',
  assistant: 'starrez-token-assistant',
  desk: 'starrez-token-desk',
  unauthorized: 'starrez-token-unauthorized',
};
