import { millisecondsInMinute } from 'date-fns/constants';
import { FIXTURE_RESIDENTS } from '../../dev/seed/fixture-residents';
import {
  createResolvedRecord,
  createScanRecord,
} from '../support/scan-records';

const { williamOrtiz, andreWallace, longName } = FIXTURE_RESIDENTS;

const SCANS = [
  { ageMinutes: 8, ...createResolvedRecord(williamOrtiz), flagged: true },
  { ageMinutes: 25, state: 'NotFound', studentNumber: '0099120' },
  {
    ageMinutes: 40,
    state: 'Error',
    errorKind: 'attemptsExhausted',
    studentNumber: '0031177',
  },
  {
    ageMinutes: 1445,
    ...createResolvedRecord(andreWallace),
    kind: 'NumberSearch',
    flagged: true,
  },
  { ageMinutes: 1460, ...createResolvedRecord(longName), flagged: true },
  {
    ageMinutes: 4300,
    state: 'Resolved',
    matchCount: 2,
    studentNumber: '0077001',
    flagged: true,
  },
  {
    ageMinutes: 4310,
    state: 'Error',
    errorKind: 'forbidden',
    studentNumber: '0066402',
    flagged: true,
  },
];

/** Restarts the app with several days of scans in storage. */
export async function restartWithScans(page) {
  const records = SCANS.map(({ ageMinutes, ...fields }) =>
    createScanRecord(fields.studentNumber, {
      ...fields,
      scannedAt: Date.now() - ageMinutes * millisecondsInMinute,
    }),
  );
  await page.evaluate(values => {
    values.forEach(value =>
      localStorage.setItem(`scan/${value.id}`, JSON.stringify(value)),
    );
  }, records);
  await page.reload();
}
