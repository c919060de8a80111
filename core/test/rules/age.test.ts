import { calculateAge, findAgeThreshold } from '@foyer/core';

describe('calculateAge', () => {
  test.each([
    ['2004-03-09', '2025-03-08', 20],
    ['2004-03-09', '2025-03-09', 21],
    ['2004-12-31', '2025-01-01', 20],
    ['2004-02-29', '2025-02-28', 20],
    ['2004-02-29', '2025-03-01', 21],
    ['2004-02-29', '2028-02-29', 24],
  ])('from %s to %s is %i', (dateOfBirth, today, expected) => {
    expect(calculateAge(dateOfBirth, today)).toBe(expected);
  });
});

describe('findAgeThreshold', () => {
  test.each([
    [17, [21, 18], 18],
    [18, [18, 21], 21],
    [21, [18, 21], null],
    [17, [], null],
  ])('for age %i and thresholds %j is %j', (age, thresholds, expected) => {
    expect(findAgeThreshold(age, thresholds)).toBe(expected);
  });
});
