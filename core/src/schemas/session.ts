import { z } from 'zod';

/** Path of the app's callback URL, relative to `Institution.apiBaseUrl`. */
export const SIGN_IN_CALLBACK_PATH = '/auth/complete';

export const MAX_SESSION_LIFETIME_MS = 12 * 60 * 60 * 1000;

/** Sign-in is refused without `residents:read`. */
export const PERMISSIONS = [
  'residents:read',
  'rooms:read',
  'dateOfBirth:read',
  'photos:read',
] as const;

export const sessionRequestSchema = z.object({
  institutionId: z.string().regex(/^[\w-]{1,64}$/),
  code: z.string().regex(/^[\w-]{1,128}$/),
  /** RFC 7636 verifier; its challenge is the base64url SHA-256 digest. */
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

export const sessionResponseSchema = z.object({
  userId: z.string().min(1),
  userDisplayName: z.string(),
  accessToken: z.string().min(1),
  expiresAt: z.iso.datetime(),
  permissions: z.array(z.string()),
});

export type Permission = (typeof PERMISSIONS)[number];
export type SessionRequest = z.infer<typeof sessionRequestSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
