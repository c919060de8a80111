import { getDisplayName } from '@foyer/core';
import { randomUUID } from 'node:crypto';
import { alder, NOW, williamOrtiz } from './fixtures';

/** `fields` holds `state` and whatever that state requires. */
export function createScanRecord(studentNumber, fields) {
  return {
    id: randomUUID(),
    institutionId: alder.id,
    kind: 'ScanLookup',
    rawValue: studentNumber,
    studentNumber,
    scannedAt: NOW,
    flagged: false,
    ...fields,
  };
}

export function createResolvedRecord(resident, overrides = {}) {
  return createScanRecord(resident.studentNumber, {
    state: 'Resolved',
    matchCount: 1,
    entryId: resident.entryId,
    residentName: getDisplayName(resident),
    ...overrides,
  });
}

export const resolvedRecord = createResolvedRecord(williamOrtiz);

export const pendingRecord = createScanRecord('0012345', {
  state: 'Pending',
  job: { createdAt: NOW, attempts: 0, nextAttemptAt: null },
});

export const notFoundRecord = createScanRecord('0012345', {
  state: 'NotFound',
});

export const failedRecord = createScanRecord('0012345', {
  state: 'Error',
  errorKind: 'attemptsExhausted',
});

export const forbiddenRecord = { ...failedRecord, errorKind: 'forbidden' };
