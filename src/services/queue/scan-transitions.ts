import { getDisplayName, type Resident } from '@foyer/core';
import type {
  PendingScanRecord,
  ResolvedScanRecord,
  Scan,
  ScanRecord,
} from '../storage/stored-schemas';
import { rescheduleJob, type FailedRun } from './retry-schedule';

export function createPendingRecord(
  scan: Scan,
  now: number,
): PendingScanRecord {
  return {
    ...scan,
    state: 'Pending',
    job: { createdAt: now, attempts: 0, nextAttemptAt: null },
  };
}

export function attachResident(
  record: ResolvedScanRecord,
  resident: Resident,
): ResolvedScanRecord {
  return {
    ...record,
    entryId: resident.entryId,
    residentName: getDisplayName(resident),
  };
}

export function applyMatches(
  { job, ...scan }: PendingScanRecord,
  residents: Resident[],
): ScanRecord {
  const [firstResident] = residents;
  if (!firstResident) {
    return { ...scan, state: 'NotFound' };
  }
  const matchCount = residents.length;
  const record: ResolvedScanRecord = { ...scan, state: 'Resolved', matchCount };
  return matchCount === 1 ? attachResident(record, firstResident) : record;
}

export function applyFailure(
  { job, ...scan }: PendingScanRecord,
  failedRun: FailedRun,
): ScanRecord {
  if (failedRun.failure.kind === 'forbidden') {
    return { ...scan, state: 'Error', errorKind: 'forbidden' };
  }
  const nextJob = rescheduleJob(job, failedRun);
  const hasServerFailed = failedRun.failure.kind === 'server' || undefined;
  return nextJob
    ? { ...scan, job: { ...nextJob, hasServerFailed } }
    : { ...scan, state: 'Error', errorKind: 'attemptsExhausted' };
}
