import {
  isSearchableName,
  MAX_NAME_QUERY_LENGTH,
  MAX_NAME_RESULT_COUNT,
  MAX_VARIANT_COUNT,
  MIN_NAME_QUERY_LENGTH,
} from '@foyer/core';
import { z } from 'zod';

const variantSchema = z
  .string()
  .regex(
    /^\p{L}[\p{L}\p{M}]{0,39}:\p{L}[\p{L}\p{M}' -]{0,39}(:surname)?$/u,
    'Expected a token:variant pair of names, such as bill:william',
  );

/** The query parameters of `GET /residents?name=`. */
export const nameSearchQuerySchema = z.object({
  name: z
    .string()
    .max(MAX_NAME_QUERY_LENGTH, { abort: true })
    .refine(
      isSearchableName,
      `Expected at least ${MIN_NAME_QUERY_LENGTH} letters`,
    ),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_NAME_RESULT_COUNT)
    .default(MAX_NAME_RESULT_COUNT),
  // Express parses a parameter that occurs once as a string, not an array.
  variant: z
    .preprocess(
      value => (typeof value === 'string' ? [value] : value),
      z.array(variantSchema).max(MAX_VARIANT_COUNT),
    )
    .default([]),
});
