import { backendQueries } from '../../src/redux/backend-queries';
import { kathrynAbara } from '../support/fixtures';
import { advanceTime, startSignedInApp } from './store-harness';

const firstRequest = { name: 'Ka', variants: [] };
const secondRequest = { name: 'Kath', variants: [] };

let app;

beforeEach(async () => {
  app = await startSignedInApp();
});

test('a late response for "Ka" does not replace the results for "Kath"', async () => {
  app.api.residents = [kathrynAbara, { entryId: 'e84', firstName: 'Kai' }];
  app.api.latencyMs = 2_000;
  app.startQuery('searchResidentsByName', firstRequest);
  await advanceTime(300);
  app.api.latencyMs = 0;

  app.startQuery('searchResidentsByName', secondRequest);
  await advanceTime(2_000);

  const selectResult =
    backendQueries.endpoints.searchResidentsByName.select(secondRequest);
  expect(selectResult(app.state).data.residents).toMatchObject([kathrynAbara]);
});

test('a superseded name search is aborted', async () => {
  app.api.latencyMs = 2_000;
  const query = app.startQuery('searchResidentsByName', firstRequest);
  await advanceTime(300);

  query.unsubscribe();
  await advanceTime(1);

  const [{ signal }] = app.api.searchResidentsByName.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

test('a failed room lookup reports its error and is not queued', async () => {
  await app.setConnectivity(false);

  const { error } = await app.startQuery('listOccupants', 'r214');

  expect(error).toEqual({ kind: 'network' });
  expect(app.records).toEqual([]);
});

test('a 401 on a room lookup expires the session', async () => {
  app.api.failure = 'unauthorized';

  await app.startQuery('listOccupants', 'r214');

  expect(app.state.session.isExpired).toBe(true);
});
