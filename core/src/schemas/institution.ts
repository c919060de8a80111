import { z } from 'zod';

export const barcodeFormatSchema = z.enum([
  'code-39',
  'code-93',
  'code-128',
  'codabar',
  'itf',
  'ean-13',
  'upc-a',
  'pdf-417',
  'qr-code',
  'aztec',
  'data-matrix',
]);

export const institutionSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  signInUrl: z.url(),
  /** The Foyer backend that serves this institution, not its housing system. */
  apiBaseUrl: z.url(),
  studentNumberPattern: z.string().min(1),
  nicknameSetEnabled: z.boolean(),
  barcodeFormats: z.array(barcodeFormatSchema).min(1),
  /** Each value N gives an "Under N" badge. */
  ageThresholds: z.array(z.int().positive()),
});

export type BarcodeFormat = z.infer<typeof barcodeFormatSchema>;
export type Institution = z.infer<typeof institutionSchema>;
