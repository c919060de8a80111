import {
  formatCalendarDate,
  formatClockTime,
  formatDay,
  getToday,
} from '../../src/services/format/dates';
import { filterByName } from '../../src/services/format/filter-by-name';
import { getInitials } from '../../src/services/format/initials';
import { NOW } from '../support/fixtures';

jest.useFakeTimers({ now: NOW });

describe('dates in America/Chicago', () => {
  test('getToday returns the local date after midnight UTC', () => {
    expect(getToday()).toBe('2027-01-08');
  });

  test('formatCalendarDate does not shift the day', () => {
    expect(formatCalendarDate('2004-03-09')).toBe('Mar 9, 2004');
  });

  test('formatDay returns the local day', () => {
    expect(formatDay(NOW)).toBe('Friday, Jan 8');
  });

  test.each([
    [true, { time: '21:30' }],
    [false, { time: '9:30', period: 'PM' }],
  ])(
    'formatClockTime with uses24HourClock %s is %j',
    (uses24HourClock, expected) => {
      expect(formatClockTime(NOW, uses24HourClock)).toEqual(expected);
    },
  );
});

describe('filterByName', () => {
  const names = [
    'Oak Hall',
    "St. Mary's Hall",
    'Résidence Côte-Nord',
    '明德楼',
  ];
  const buildings = names.map(name => ({ name }));

  test.each([
    ['', names],
    ['  HALL ', ['Oak Hall', "St. Mary's Hall"]],
    ['hall oak', ['Oak Hall']],
    ['st mary’s', ["St. Mary's Hall"]],
    ['marys', ["St. Mary's Hall"]],
    ['cote nord', ['Résidence Côte-Nord']],
    ['明德', ['明德楼']],
    ['birch', []],
  ])('for %j keeps %j', (filterText, expected) => {
    const matches = filterByName(buildings, filterText);

    expect(matches.map(({ name }) => name)).toEqual(expected);
  });
});

describe('getInitials', () => {
  test.each([
    ['Bill Ortiz', 'BO'],
    [' émile  van der Berg ', 'ÉB'],
    ['Wulandari', 'W'],
    ['𠮷田 花子', '𠮷花'],
    ['', ''],
  ])('of %j is %j', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
