import { advanceTime, scanCard } from '../support/device-events';
import {
  birchHouse,
  createBuildingSettings,
  oakHall,
  UNKNOWN_NUMBER,
} from '../support/fixtures';
import { renderSignedInApp } from '../support/render-app';

const SLOW_LATENCY_MS = 2_000;

describe('haptics', () => {
  test.each([
    ['a resident of my building', 'A0012345', oakHall, ['decode', 'success']],
    [
      'a resident of another building',
      'A0012345',
      birchHouse,
      ['decode', 'warning'],
    ],
    ['an unknown number', UNKNOWN_NUMBER, oakHall, ['decode', 'warning']],
    ['an unrecognized card', '123', oakHall, ['warning']],
  ])('signals %s', async (_outcome, rawValue, myBuilding, expectedEffects) => {
    const { playHaptic } = await renderSignedInApp({
      settings: createBuildingSettings(myBuilding),
    });

    await scanCard(rawValue);

    expect(playHaptic.mock.calls.flat()).toEqual(expectedEffects);
  });

  test('does not signal success for a superseded scan', async () => {
    const { playHaptic } = await renderSignedInApp({
      settings: createBuildingSettings(oakHall),
      latencyMs: SLOW_LATENCY_MS,
    });

    await scanCard('A0012345');
    await scanCard(UNKNOWN_NUMBER);
    await advanceTime(SLOW_LATENCY_MS);

    expect(playHaptic.mock.calls.flat()).toEqual([
      'decode',
      'decode',
      'warning',
    ]);
  });
});
