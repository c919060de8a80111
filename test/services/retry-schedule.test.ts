import { millisecondsInDay } from 'date-fns/constants';
import {
  getRemainingDelay,
  rescheduleJob,
} from '../../src/services/queue/retry-schedule';
import { NOW } from '../support/fixtures';

const dueJob = { createdAt: NOW - 60_000, attempts: 2, nextAttemptAt: NOW };
const finishedAt = NOW + 10_000;
const failedRun = {
  failure: { kind: 'timeout' },
  startedAt: NOW,
  finishedAt,
  wasOffline: false,
};

describe('rescheduleJob', () => {
  test('schedules the first attempt 5 s after the first lookup fails', () => {
    const newJob = { createdAt: NOW, attempts: 0, nextAttemptAt: null };

    const job = rescheduleJob(newJob, failedRun);

    expect(job).toEqual({ ...newJob, nextAttemptAt: finishedAt + 5_000 });
  });

  test.each([
    [1, 30_000],
    [2, 120_000],
    [3, 600_000],
    [4, 1_800_000],
  ])('after failed attempt %i waits %i ms', (attempts, delayMs) => {
    const job = rescheduleJob({ ...dueJob, attempts: attempts - 1 }, failedRun);

    expect(job).toEqual({
      ...dueJob,
      attempts,
      nextAttemptAt: finishedAt + delayMs,
    });
  });

  test('returns null after the fifth failed attempt', () => {
    expect(rescheduleJob({ ...dueJob, attempts: 4 }, failedRun)).toBeNull();
  });

  test.each(['network', 'server', 'notFound', 'invalidResponse'])(
    'counts a %s failure as an attempt',
    kind => {
      const job = rescheduleJob(dueJob, { ...failedRun, failure: { kind } });

      expect(job.attempts).toBe(dueJob.attempts + 1);
    },
  );

  test.each([
    ['while offline', { wasOffline: true }],
    ['on a 401', { failure: { kind: 'unauthorized' } }],
    ['on a 429', { failure: { kind: 'rateLimited' } }],
    ['before nextAttemptAt', { startedAt: NOW - 1 }],
  ])('uses no attempt %s', (_description, overrides) => {
    const job = rescheduleJob(dueJob, { ...failedRun, ...overrides });

    expect(job.attempts).toBe(dueJob.attempts);
  });

  test.each([
    [90_000, 90_000],
    [0, 5_000],
    [millisecondsInDay, 1_800_000],
  ])('with retryAfterMs %i waits %i ms', (retryAfterMs, delayMs) => {
    const failure = { kind: 'rateLimited', retryAfterMs };

    const job = rescheduleJob(dueJob, { ...failedRun, failure });

    expect(job.nextAttemptAt).toBe(finishedAt + delayMs);
  });
});

describe('getRemainingDelay', () => {
  test.each([
    [0, 'before the first lookup', null],
    [30_000, 'before nextAttemptAt', NOW + 30_000],
    [1_800_000, 'at the start of the longest delay', NOW + 1_800_000],
    [0, 'after nextAttemptAt', NOW - 1],
    [0, 'after the clock was set back a day', NOW + millisecondsInDay],
  ])('is %i ms %s', (expected, _description, nextAttemptAt) => {
    expect(getRemainingDelay({ ...dueJob, nextAttemptAt }, NOW)).toBe(expected);
  });
});
