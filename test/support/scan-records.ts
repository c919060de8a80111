import { getDisplayName } from '@foyer/core';
import { randomUUID } from 'node:crypto';
import { alder, NOW } from './fixtures';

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
