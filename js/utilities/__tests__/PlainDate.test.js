import {addDays, addMonths, formatDayDistance, formatRelativeDay, getAge, getWeekStart} from '../PlainDate';

jest.mock('../Locale', () => ({localeFormats: jest.requireActual('../Locale').getLocaleFormats('en-US')}));

test('adding a day crosses a daylight-saving change', () => {
  expect(addDays('2027-11-07', 1)).toBe('2027-11-08');
});

test('adding a month stops at the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('a Sunday belongs to the week of the preceding Monday', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});

test.each([
  ['1984-03-02', '2027-03-01', 42],
  ['1984-03-02', '2027-03-02', 43],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('a person born %s is on %s aged %i', (dateOfBirth, today, expected) => {
  expect(getAge(dateOfBirth, today)).toBe(expected);
});

test.each([
  ['2027-01-09', 'yesterday'],
  ['2027-01-10', 'today'],
  ['2027-01-16', 'Sat'],
  ['2027-01-17', 'Jan 17'],
  ['2026-12-30', 'Dec 30, 2026'],
])('%s relative to 2027-01-10 is "%s"', (date, expected) => {
  expect(formatRelativeDay(date, '2027-01-10')).toBe(expected);
});

test.each([
  ['2027-01-11', 'tomorrow'],
  ['2027-01-14', 'in 4 days'],
  ['2026-10-06', '3 months ago'],
])('the distance from 2027-01-10 to %s is "%s"', (date, expected) => {
  expect(formatDayDistance(date, '2027-01-10')).toBe(expected);
});
