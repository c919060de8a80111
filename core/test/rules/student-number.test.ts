import { extractDigits, parseStudentNumber } from '@foyer/core';

const DEFAULT_PATTERN = '\\d{6,10}';

describe('parseStudentNumber', () => {
  test.each([
    ['A0012345', DEFAULT_PATTERN, '0012345'],
    [' 001-2345\r\n', DEFAULT_PATTERN, '0012345'],
    ['123456', DEFAULT_PATTERN, '123456'],
    ['1234567890', DEFAULT_PATTERN, '1234567890'],
    ['0012345', '^\\d{7}$', '0012345'],
    ['A29999000123455B', '\\d{8}|\\d{14}', '29999000123455'],
    ['90001234502', '(\\d{9})\\d{2}', '900012345'],
    ['00123456', '(\\d{9})\\d{2}|\\d{8}', '00123456'],
  ])('parses %j with pattern %s as %s', (rawValue, pattern, expected) => {
    expect(parseStudentNumber(rawValue, pattern)).toBe(expected);
  });

  test.each([
    ['12345', DEFAULT_PATTERN],
    ['12345678901', DEFAULT_PATTERN],
    ['6999990000123451', DEFAULT_PATTERN],
    ['https://example.edu/e/2026/0412', DEFAULT_PATTERN],
    ['1234567890', '\\d{8}|\\d{14}'],
    ['LIBRARY', '\\d*'],
  ])('rejects %j with pattern %s', (rawValue, pattern) => {
    expect(parseStudentNumber(rawValue, pattern)).toBeNull();
  });

  test.each([
    [32, '0012345'],
    [33, null],
  ])('parses a value of %i characters as %j', (length, expected) => {
    const rawValue = '0012345'.padStart(length, 'A');

    expect(parseStudentNumber(rawValue, DEFAULT_PATTERN)).toBe(expected);
  });
});

describe('extractDigits', () => {
  test.each([
    ['15-500-123', '15500123'],
    ['ID: 001\u00a02345\n', '0012345'],
    ['００１２９', '00129'],
    ['٠٠١٢٩', '00129'],
    ['۰۰۱۲۹', '00129'],
    ['००१२९', '00129'],
    ['Ortiz', ''],
  ])('converts %j to %j', (text, expected) => {
    expect(extractDigits(text)).toBe(expected);
  });
});
