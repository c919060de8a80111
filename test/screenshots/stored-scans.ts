import { millisecondsInMinute } from 'date-fns/constants';
import { FIXTURE_RESIDENTS } from '../../dev/seed/fixture-residents';

const { williamOrtiz, andreWallace, longName } = FIXTURE_RESIDENTS;

function createResolvedScan({
  entryId,
  studentNumber,
  firstName,
  preferredName,
  lastName,
}) {
  const residentName = `${preferredName ?? firstName} ${lastName}`;
  return {
    state: 'Resolved',
    matchCount: 1,
    entryId,
    studentNumber,
    residentName,
  };
}

const SCANS = [
  { ageMinutes: 8, ...createResolvedScan(williamOrtiz), flagged: true },
  { ageMinutes: 25, state: 'NotFound', studentNumber: '0099120' },
  {
    ageMinutes: 40,
    state: 'Error',
    errorKind: 'attemptsExhausted',
    studentNumber: '0031177',
  },
  {
    ageMinutes: 1445,
    ...createResolvedScan(andreWallace),
    kind: 'NumberSearch',
    flagged: true,
  },
  { ageMinutes: 1460, ...createResolvedScan(longName), flagged: true },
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
  const records = SCANS.map(({ ageMinutes, ...scan }, index) => ({
    id: String(index),
    institutionId: 'alder',
    kind: 'ScanLookup',
    rawValue: scan.studentNumber,
    scannedAt: Date.now() - ageMinutes * millisecondsInMinute,
    flagged: false,
    ...scan,
  }));
  await page.evaluate(values => {
    values.forEach(value =>
      localStorage.setItem(`scan/${value.id}`, JSON.stringify(value)),
    );
  }, records);
  await page.reload();
}
