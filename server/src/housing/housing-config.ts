import { z } from 'zod';
import { secureUrlSchema } from '../secure-url';

const baseUrlSchema = secureUrlSchema
  .regex(/^[^?#]*$/, 'Must not contain a query string or fragment')
  .overwrite(url => url.replace(/\/+$/, ''));

const numberFieldSchema = z.enum(['ID1', 'ID2', 'ID3', 'ID4', 'ID5']);

export function isIntegerField(field: NumberField): boolean {
  return field === 'ID4' || field === 'ID5';
}

const fieldAccessSchema = z
  .union(
    [z.literal('everyone'), z.array(z.string().min(1))],
    'Must be "everyone" or an array of identity-provider group names',
  )
  .default([]);

const restConfigSchema = z.strictObject({
  adapter: z.literal('rest'),
  baseUrl: baseUrlSchema,
});

const starRezConfigSchema = z
  .strictObject({
    adapter: z.literal('starrez'),
    baseUrl: baseUrlSchema.regex(/\/services$/i, 'Must end in "/services"'),
    studentNumberField: numberFieldSchema.default('ID1'),
    /** Text that StarRez stores before the digits in `studentNumberField`. */
    studentNumberPrefix: z.string().default(''),
    cardNumberField: numberFieldSchema.optional(),
    // StarRez is not known to enforce field permissions on reads, so these two
    // fields are withheld by default.
    dateOfBirthAccess: fieldAccessSchema,
    photoAccess: fieldAccessSchema,
  })
  .refine(
    config =>
      !(
        config.studentNumberPrefix && isIntegerField(config.studentNumberField)
      ),
    {
      path: ['studentNumberPrefix'],
      error: 'Must be empty when studentNumberField is ID4 or ID5',
    },
  );

export const housingConfigSchema = z.discriminatedUnion('adapter', [
  restConfigSchema,
  starRezConfigSchema,
]);

export type HousingConfig = z.output<typeof housingConfigSchema>;
export type HousingConfigInput = z.input<typeof housingConfigSchema>;
export type RestConfig = z.output<typeof restConfigSchema>;
export type StarRezConfig = z.output<typeof starRezConfigSchema>;
export type NumberField = z.output<typeof numberFieldSchema>;
export type FieldAccess = z.output<typeof fieldAccessSchema>;
