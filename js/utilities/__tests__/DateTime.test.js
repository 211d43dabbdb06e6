import {createInstant, formatDateTime, formatRelativeDateTime, formatTimeRange, getToday} from '../DateTime';
import {moment} from '../Moment';

jest.mock('../Locale', () => ({localeFormats: jest.requireActual('../Locale').getLocaleFormats('en-US')}));

test('the bundled time zone data lasts at least two more years', () => {
  const lastTransition = moment.tz.zone('America/New_York').untils.filter(Number.isFinite).pop();

  expect(moment(lastTransition).diff(jest.getRealSystemTime(), 'years')).toBeGreaterThanOrEqual(2);
});

test('an instant is shown in the practice time zone', () => {
  expect(formatDateTime('2027-12-16T22:00:00Z', 'Australia/Melbourne')).toBe('Fri, Dec 17 · 9:00\u00a0AM');
});

test('today is the date in the given time zone', () => {
  jest.setSystemTime(new Date('2027-06-28T03:00:00Z'));

  expect(getToday('America/Los_Angeles')).toBe('2027-06-27');
  expect(getToday('Europe/London')).toBe('2027-06-28');
});

test('a relative day is counted in the given time zone', () => {
  jest.setSystemTime(new Date('2027-06-28T03:00:00Z'));

  expect(formatRelativeDateTime('2027-06-28T16:00:00Z', 'America/Los_Angeles')).toBe('tomorrow, 9:00\u00a0AM');
});

test.each([
  ['2027-03-07', '2027-03-07T13:00:00-05:00'],
  ['2027-03-14', '2027-03-14T13:00:00-04:00'],
])('a clock time on %s takes the offset of that date', (date, expected) => {
  expect(createInstant(date, '13:00', 'America/New_York')).toBe(expected);
});

test.each([
  ['10:30', '11:00', '10:30 – 11:00\u00a0AM'],
  ['11:30', '12:00', '11:30\u00a0AM – 12:00\u00a0PM'],
])('the range from %s to %s names each meridiem once', (start, end, expected) => {
  expect(formatTimeRange(`2027-01-14T${start}Z`, `2027-01-14T${end}Z`, 'Europe/London')).toBe(expected);
});
