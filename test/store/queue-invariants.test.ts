import { millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import { runSequence, sequenceArbitrary } from './event-sequences';
import { advanceTime } from './store-harness';

function assertInvariant(checkRun) {
  return fc.assert(
    fc.asyncProperty(sequenceArbitrary, async sequence =>
      checkRun(await runSequence(sequence)),
    ),
    { seed: 20270108, numRuns: 1_000 },
  );
}

/** Waits past the longest retry delay with a healthy backend. Only an expired session gets user input. */
async function drainQueue(app) {
  app.api.failure = null;
  app.api.latencyMs = 0;
  await advanceTime(31 * millisecondsInMinute);
  if (app.state.session?.isExpired) {
    await app.signIn();
  }
}

test('no scan is lost before its retention ends', () =>
  assertInvariant(({ checkpoints }) => {
    const lostNumbers = checkpoints.flatMap(
      ({ retainedNumbers, numbersInMemory, numbersInStorage }) =>
        retainedNumbers.filter(
          number =>
            !numbersInMemory.includes(number) ||
            !numbersInStorage.includes(number),
        ),
    );

    expect(lostNumbers).toEqual([]);
  }));

test('no scan is duplicated', () =>
  assertInvariant(({ checkpoints }) => {
    const listsWithDuplicates = checkpoints
      .flatMap(({ numbersInMemory, numbersInStorage }) => [
        numbersInMemory,
        numbersInStorage,
      ])
      .filter(numbers => new Set(numbers).size < numbers.length);

    expect(listsWithDuplicates).toEqual([]);
  }));

test('no scan stays Pending without a job that runs', () =>
  assertInvariant(async ({ app }) => {
    await drainQueue(app);

    const records = [...app.records, ...app.storedRecords];
    expect(records.filter(({ state }) => state === 'Pending')).toEqual([]);
  }));

test('no scan returns after delete or sign-out', () =>
  assertInvariant(({ checkpoints }) => {
    const restoredNumbers = checkpoints.flatMap(
      ({ removedNumbers, numbersInMemory, numbersInStorage }) =>
        [...numbersInMemory, ...numbersInStorage].filter(number =>
          removedNumbers.includes(number),
        ),
    );

    expect(restoredNumbers).toEqual([]);
  }));
