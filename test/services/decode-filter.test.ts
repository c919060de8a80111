import { createDecodeFilter } from '../../src/services/scan/decode-filter';
import { alder } from '../support/fixtures';

const FRAME_INTERVAL_MS = 100;
const CARD = 'A00123456';
const OTHER_CARD = 'A0027710';
const POSTER_URL = 'https://example.edu/e/2026/0412';

const cardEvent = {
  type: 'card',
  card: { rawValue: CARD, studentNumber: '00123456' },
};
const otherCardEvent = {
  type: 'card',
  card: { rawValue: OTHER_CARD, studentNumber: '0027710' },
};

let decodeFilter;
let events;
let now;

beforeEach(() => {
  decodeFilter = createDecodeFilter(alder.studentNumberPattern);
  events = [];
  now = 0;
});

/** Each frame is the list of values decoded from it. */
function sendFrames(...frames) {
  for (const rawValues of frames) {
    events = events.concat(decodeFilter.processFrame(rawValues, now) ?? []);
    now += FRAME_INTERVAL_MS;
  }
}

function repeatFrames(durationMs, ...frames) {
  const endTime = now + durationMs;
  while (now < endTime) {
    sendFrames(...frames);
  }
}

describe('misreads', () => {
  test.each([CARD, POSTER_URL])('ignores a single read of %s', rawValue => {
    sendFrames([rawValue]);

    expect(events).toEqual([]);
  });

  test('reports a card after two consecutive identical reads', () => {
    sendFrames([CARD], [CARD]);

    expect(events).toEqual([cardEvent]);
  });

  test('ignores a truncated read that matches the pattern', () => {
    sendFrames([CARD], ['001234'], [CARD], [CARD]);

    expect(events).toEqual([cardEvent]);
  });

  test('ignores two equal rejected reads with a card between them', () => {
    sendFrames(['A00'], [CARD], [CARD]);
    now += 5_000;

    sendFrames(['A00'], [OTHER_CARD], [OTHER_CARD]);

    expect(events).toEqual([cardEvent, otherCardEvent]);
  });
});

describe('duplicates', () => {
  test.each([
    [CARD, cardEvent],
    [POSTER_URL, { type: 'unrecognizedCard' }],
    ['6999990000123451', { type: 'unrecognizedCard' }],
  ])('reports %s once when it stays in view for 10 s', (rawValue, expected) => {
    repeatFrames(10_000, [rawValue]);

    expect(events).toEqual([expected]);
  });

  test.each([
    [1, CARD, 2_800],
    [2, CARD, 3_000],
    [1, POSTER_URL, 2_800],
    [2, POSTER_URL, 3_000],
  ])(
    'has an event count of %i when %s returns after %i ms',
    (eventCount, rawValue, gapMs) => {
      sendFrames([rawValue], [rawValue]);
      now += gapMs;

      sendFrames([rawValue], [rawValue]);

      expect(events).toHaveLength(eventCount);
    },
  );

  test('keeps a separate window for each card', () => {
    repeatFrames(500, [CARD]);
    repeatFrames(500, [OTHER_CARD]);
    repeatFrames(500, [CARD]);

    expect(events).toEqual([
      cardEvent,
      otherCardEvent,
      { type: 'duplicateCard', isLatestCard: false },
    ]);
  });
});

describe('when the camera resumes a minute after a scan', () => {
  beforeEach(() => {
    sendFrames([CARD], [CARD]);
    now += 60_000;
    decodeFilter.handleCameraStart(now);
    events = [];
  });

  test('reports the card that stayed in view as one duplicate', () => {
    repeatFrames(10_000, [CARD]);

    expect(events).toEqual([{ type: 'duplicateCard', isLatestCard: true }]);
  });

  test('reports another card at once', () => {
    sendFrames([OTHER_CARD], [OTHER_CARD]);

    expect(events).toEqual([otherCardEvent]);
  });

  test('reports the same card after 3 s out of view', () => {
    repeatFrames(3_000, []);

    sendFrames([CARD], [CARD]);

    expect(events).toEqual([cardEvent]);
  });
});

describe('several barcodes', () => {
  test.each([
    ['an unrelated barcode in the same frame', [[POSTER_URL, CARD]]],
    ['an unrelated barcode in alternating frames', [[POSTER_URL], [CARD]]],
    ['a second barcode of the same number', [[CARD, '00123456']]],
  ])('reports only the card beside %s', (_description, frames) => {
    repeatFrames(5_000, ...frames);

    expect(events).toEqual([cardEvent]);
  });

  test.each([
    ['one frame', [[CARD, OTHER_CARD]]],
    ['alternating frames', [[CARD], [OTHER_CARD]]],
    ['every third frame', [[CARD, OTHER_CARD], [CARD], [CARD]]],
  ])(
    'reports one warning and no card for two cards in %s',
    (_description, frames) => {
      repeatFrames(5_000, ...frames);

      expect(events).toEqual([{ type: 'multipleCards' }]);
    },
  );

  test('reports the remaining card after the other is removed', () => {
    repeatFrames(1_000, [CARD, OTHER_CARD]);

    repeatFrames(1_000, [OTHER_CARD]);

    expect(events).toEqual([{ type: 'multipleCards' }, otherCardEvent]);
  });
});
