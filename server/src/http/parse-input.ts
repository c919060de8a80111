import type { ZodType } from 'zod';
import { describeIssues } from '../describe-issues';
import { ApiError } from './api-error';

export function parseInput<Output>(
  schema: ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError('invalid_request', describeIssues(result.error), {
      reason: 'Request parameters are invalid',
    });
  }
  return result.data;
}
