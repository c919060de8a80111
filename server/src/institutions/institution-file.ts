import { barcodeFormatSchema } from '@foyer/core';
import { z } from 'zod';
import { housingConfigSchema } from '../housing/housing-config';
import { getToday } from '../housing/today';
import { secureUrlSchema } from '../secure-url';

function runsWithoutError(operation: () => unknown): boolean {
  try {
    operation();
    return true;
  } catch {
    return false;
  }
}

const textSchema = z
  .string()
  .trim()
  .min(1, 'Must not be empty')
  .regex(/^\P{Cc}*$/u, 'Must not contain control characters');

export const institutionIdSchema = z
  .string()
  .trim()
  .regex(
    /^[a-z0-9][a-z0-9-]{0,63}$/,
    'Must be 1 to 64 lowercase letters, digits and hyphens',
  );

const studentNumberPatternSchema = textSchema
  .refine(
    pattern => runsWithoutError(() => new RegExp(pattern)),
    'Must be a regular expression',
  )
  .refine(
    pattern => !/(?<!\\)[a-z]/i.test(pattern),
    "Must not contain letters, because it is matched against a barcode's digits",
  );

const identityProviderSchema = z.strictObject({
  issuer: secureUrlSchema,
  clientId: textSchema,
  clientSecret: textSchema,
  clientAuthMethod: z
    .enum(['client_secret_basic', 'client_secret_post'])
    .default('client_secret_basic'),
  scope: textSchema
    .regex(/(^| )openid( |$)/, 'Must include "openid"')
    .default('openid profile'),
  usernameClaim: textSchema.default('preferred_username'),
  groupsClaim: textSchema.default('groups'),
  authorizationParameters: z.record(z.string(), z.string()).default({}),
});

export const institutionFileSchema = z.strictObject({
  id: institutionIdSchema,
  name: textSchema.normalize().max(200),
  timeZone: textSchema.refine(
    // Intl also accepts ambiguous abbreviations: it reads "BST" as Asia/Dhaka.
    timeZone =>
      /\/|^UTC$/i.test(timeZone) && runsWithoutError(() => getToday(timeZone)),
    'Must be an IANA time zone, such as "America/Chicago"',
  ),
  studentNumberPattern: studentNumberPatternSchema.default('\\d{6,10}'),
  nicknameSetEnabled: z.boolean().default(true),
  barcodeFormats: z
    .array(barcodeFormatSchema)
    .min(1)
    .default(['code-39', 'code-128', 'codabar']),
  ageThresholds: z.array(z.int().positive()).default([18, 21]),
  identityProvider: identityProviderSchema,
  housing: housingConfigSchema,
});

export type InstitutionFile = z.output<typeof institutionFileSchema>;
export type InstitutionFileInput = z.input<typeof institutionFileSchema>;
export type IdentityProviderConfig = InstitutionFile['identityProvider'];
