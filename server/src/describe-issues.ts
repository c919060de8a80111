import type { ZodError } from 'zod';

/** Returns one `field: problem` line for each issue, without the field's value. */
export function describeIssues({ issues }: ZodError): string {
  return issues
    .map(({ path, message }) =>
      path.length > 0 ? `${path.join('.')}: ${message}` : message,
    )
    .join('\n');
}
