import { z } from 'zod';
import { residentSchema } from './resident';

export const MIN_NAME_QUERY_LENGTH = 2;
export const MAX_NAME_QUERY_LENGTH = 100;
export const MAX_NAME_RESULT_COUNT = 50;

/** In rank order. */
export const matchTierSchema = z.enum(['exact', 'prefix', 'variant', 'fuzzy']);

export const nameSearchResultSchema = z.object({
  residents: z.array(residentSchema.extend({ matchTier: matchTierSchema })),
  /** "Did you mean" entries; each is a complete replacement query. */
  suggestions: z.array(z.string()),
  /** At most five, and only when `residents` is empty. */
  similarResidents: z.array(residentSchema),
  /** True when matches beyond `residents` may exist. */
  isTruncated: z.boolean(),
});

export interface NameSearchRequest {
  name: string;
  /** Nickname expansion as `token:variant` pairs, such as `bill:william`. */
  variants: string[];
}

export type MatchTier = z.infer<typeof matchTierSchema>;
export type NameSearchResult = z.infer<typeof nameSearchResultSchema>;
