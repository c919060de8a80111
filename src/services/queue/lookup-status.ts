import type { UnresolvedScanRecord } from '../storage/stored-schemas';

export type LookupStatus =
  | 'queued'
  | 'serverUnavailable'
  | 'signInRequired'
  | 'notFound'
  | 'forbidden'
  | 'attemptsExhausted';

/** Returns the reason that `record` has no resident. */
export function getLookupStatus(
  record: UnresolvedScanRecord,
  isSignInRequired: boolean,
): LookupStatus {
  switch (record.state) {
    case 'Pending':
      if (isSignInRequired) {
        return 'signInRequired';
      }
      return record.job.hasServerFailed ? 'serverUnavailable' : 'queued';
    case 'NotFound':
      return 'notFound';
    case 'Error':
      return record.errorKind;
  }
}
