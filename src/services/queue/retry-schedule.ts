import type { ApiFailure } from '../api/api-result';
import type { PendingJob } from '../storage/stored-schemas';

const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 1_800_000;

/** Indexed by `PendingJob.attempts`. */
const RETRY_DELAYS_MS = [
  MIN_RETRY_DELAY_MS,
  30_000,
  120_000,
  600_000,
  MAX_RETRY_DELAY_MS,
];

/** Jobs also run while offline, because the connectivity report can be wrong. */
const OFFLINE_RETRY_DELAY_MS = 30_000;

export interface FailedRun {
  failure: ApiFailure;
  startedAt: number;
  finishedAt: number;
  wasOffline: boolean;
}

/** Returns the milliseconds from `now` until `job` is due, or 0 when it is due. */
export function getRemainingDelay(job: PendingJob, now: number): number {
  const delayMs = (job.nextAttemptAt ?? now) - now;
  const wasClockSetBack = delayMs > MAX_RETRY_DELAY_MS;
  return wasClockSetBack ? 0 : Math.max(delayMs, 0);
}

/** Returns `job` with its next attempt scheduled, or null when none is left. */
export function rescheduleJob(
  job: PendingJob,
  { failure, startedAt, finishedAt, wasOffline }: FailedRun,
): PendingJob | null {
  if (failure.kind === 'unauthorized') {
    return job;
  }
  if (failure.kind === 'rateLimited') {
    const requestedDelayMs = Math.max(
      failure.retryAfterMs ?? 0,
      MIN_RETRY_DELAY_MS,
    );
    const delayMs = Math.min(requestedDelayMs, MAX_RETRY_DELAY_MS);
    return { ...job, nextAttemptAt: finishedAt + delayMs };
  }
  if (job.nextAttemptAt === null) {
    return { ...job, nextAttemptAt: finishedAt + MIN_RETRY_DELAY_MS };
  }
  if (getRemainingDelay(job, startedAt) > 0) {
    return job;
  }
  if (wasOffline) {
    return { ...job, nextAttemptAt: finishedAt + OFFLINE_RETRY_DELAY_MS };
  }

  const attempts = job.attempts + 1;
  const delayMs = RETRY_DELAYS_MS[attempts];
  return delayMs === undefined
    ? null
    : { ...job, attempts, nextAttemptAt: finishedAt + delayMs };
}
