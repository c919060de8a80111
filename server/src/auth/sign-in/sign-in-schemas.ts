import { z } from 'zod';
import { institutionIdSchema } from '../../institutions/institution-file';

export const authorizeParamsSchema = z.object({
  institutionId: institutionIdSchema,
});

export const authorizeQuerySchema = z.object({
  state: z
    .string()
    .regex(/^[\w.~-]{16,128}$/)
    .describe('Returned unchanged to the app.'),
  codeChallenge: z
    .string()
    .regex(/^[\w-]{43}$/)
    .describe('The base64url SHA-256 digest of `codeVerifier`.'),
});

export const linkFormSchema = z.object({
  csrfToken: z.string().default(''),
  // Copying a token can add line breaks and zero-width characters.
  token: z
    .string()
    .overwrite(token => token.replace(/[\s\p{Cf}]/gu, ''))
    .default(''),
});

export type AuthorizeQuery = z.infer<typeof authorizeQuerySchema>;
