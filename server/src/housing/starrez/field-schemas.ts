import { calendarDateSchema } from '@foyer/core';
import { z } from 'zod';

const EMPTY_OR_MASKED_PATTERN = /^[*•]*$/;

/** SQL Server's zero date. Earlier minimum values also stand for "no date". */
const NULL_DATE = '1900-01-01';

export const textSchema = z
  .string()
  .trim()
  .nullish()
  .transform(text =>
    text && !EMPTY_OR_MASKED_PATTERN.test(text) ? text : undefined,
  );

/** ID1 to ID3 are text. ID4 and ID5 are integers, with 0 for "unset". */
export const numberTextSchema = z.union([
  textSchema,
  z.int().transform(value => (value === 0 ? undefined : String(value))),
]);

/** StarRez sends local timestamps without an offset. */
export const dateSchema = z
  .string()
  .transform(timestamp => timestamp.slice(0, 10))
  .pipe(calendarDateSchema);

export const optionalDateSchema = dateSchema
  .refine(date => date > NULL_DATE)
  .optional()
  .catch(undefined);

export const flagSchema = z.boolean().optional().catch(undefined);
