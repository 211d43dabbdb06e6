import {formatAge, formatCount, formatDuration} from '../Formatting';

test.each([
  [30, '30 min'],
  [60, '1 hr'],
  [95, '1 hr 35 min'],
])('%i minutes is "%s"', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

test.each([
  [0, '0 visits'],
  [1, '1 visit'],
  [2, '2 visits'],
])('a count of %i is "%s"', (count, expected) => {
  expect(formatCount(count, 'visit')).toBe(expected);
});

test('an infant is not shown as zero years old', () => {
  expect(formatAge('2026-08-01', '2027-01-10')).toBe('Under 1 year');
});
