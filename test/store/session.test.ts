import { millisecondsInHour } from 'date-fns/constants';
import { settingsChanged } from '../../src/redux/slices/settings-slice';
import {
  countScansLostTo,
  signOut,
} from '../../src/redux/thunks/authentication';
import {
  alder,
  andreWallace,
  assistant,
  NOW,
  oakHall,
  UNKNOWN_NUMBER,
} from '../support/fixtures';
import { advanceTime, startSignedInApp } from './store-harness';

const SESSION_DURATION_MS = 12 * millisecondsInHour;

let app;

beforeEach(async () => {
  app = await startSignedInApp();
});

describe('when expiresAt passes', () => {
  test('the session expires without a waiting job', async () => {
    await advanceTime(SESSION_DURATION_MS);

    expect(app.state.session.isExpired).toBe(true);
  });

  test('a new scan waits without a request', async () => {
    jest.setSystemTime(NOW + SESSION_DURATION_MS);

    await app.scanCard();

    expect(app.storedRecords).toMatchObject([{ state: 'Pending' }]);
    expect(app.requestedNumbers).toEqual([]);
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    await app.scanCard();
    app.api.failure = 'unauthorized';
    await app.scanCard(andreWallace.studentNumber);
    app.api.failure = null;
    app.api.findResidentsByNumber.mockClear();
  });

  test('the session is expired, also after a restart', async () => {
    await app.restartApp();

    expect(app.state.session.isExpired).toBe(true);
  });

  test('no resident stays in the query cache', () => {
    expect(app.state.backendQueries.queries).toEqual({});
  });

  test('the queue pauses', async () => {
    await advanceTime(millisecondsInHour);
    await app.setConnectivity(true);

    expect(app.requestedNumbers).toEqual([]);
    expect(app.records[0]).toMatchObject({ job: { attempts: 0 } });
  });

  test('sign-in resumes the jobs in creation order', async () => {
    await app.scanCard(UNKNOWN_NUMBER);

    await app.signIn();

    expect(app.requestedNumbers).toEqual([
      andreWallace.studentNumber,
      UNKNOWN_NUMBER,
    ]);
  });

  test('a sign-in by the same user counts no scan as lost', () => {
    expect(app.store.dispatch(countScansLostTo(app.createSession()))).toBe(0);
  });

  test('the same user keeps every scan', async () => {
    await app.signIn();

    expect(app.storedRecords).toMatchObject([
      { state: 'Resolved' },
      { state: 'Resolved' },
    ]);
  });

  describe.each([
    ['another user', assistant],
    [
      'the same userId at another institution',
      { institution: { ...alder, id: 'birchwood' } },
    ],
  ])('a sign-in by %s', (_description, sessionOverrides) => {
    test('counts every scan as lost', () => {
      const session = app.createSession(sessionOverrides);

      expect(app.store.dispatch(countScansLostTo(session))).toBe(2);
    });

    test('removes the scans without running their jobs', async () => {
      await app.signIn(sessionOverrides);

      expect([...app.records, ...app.storedRecords]).toEqual([]);
      expect(app.requestedNumbers).toEqual([]);
    });

    test('stores the new session', async () => {
      await app.signIn(sessionOverrides);
      await app.restartApp();

      expect(app.state.session).toMatchObject({
        ...sessionOverrides,
        isExpired: false,
      });
    });
  });
});

describe('a response for a replaced token', () => {
  beforeEach(() => {
    app.api.latencyMs = 1_000;
  });

  test('is ignored when it is a 401, and the job runs again', async () => {
    app.api.failure = 'unauthorized';
    await app.scanCard();
    app.api.failure = null;

    await app.signIn();
    await advanceTime(3_000);

    expect(app.state.session.isExpired).toBe(false);
    expect(app.records).toMatchObject([{ state: 'Resolved' }]);
  });

  test('does not reach the next user', async () => {
    app.startQuery('getResident', 'e81');
    await advanceTime(500);

    await app.signIn(assistant);
    await advanceTime(500);

    expect(app.api.getResident).toHaveBeenCalled();
    expect(JSON.stringify(app.state)).not.toContain('Ortiz');
  });
});

describe('sign-out', () => {
  test('revokes the token', async () => {
    const { accessToken } = app.state.session;

    await app.dispatch(signOut());

    expect(app.api.revokeSession).toHaveBeenCalledWith({
      apiBaseUrl: alder.apiBaseUrl,
      accessToken,
    });
  });

  test('clears the session and the queue while offline', async () => {
    await app.setConnectivity(false);
    await app.scanCard();

    await app.dispatch(signOut());
    await app.restartApp();

    expect(app.state).toMatchObject({ session: null, scans: [] });
  });

  test('clears My building and keeps the theme and retention', async () => {
    const phoneSettings = { theme: 'Dark', retentionDays: 1 };
    await app.dispatch(
      settingsChanged({ ...phoneSettings, assignedBuildingId: oakHall.id }),
    );

    await app.dispatch(signOut());
    await app.restartApp();

    expect(app.state.settings).toMatchObject({
      ...phoneSettings,
      assignedBuildingId: null,
    });
  });
});
