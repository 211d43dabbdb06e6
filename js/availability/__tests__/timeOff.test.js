import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {convertToFormValues, convertToRequest, formatTimeOff, getNewTimeOffValues, timeOffSchema} from '../timeOff';

const TIME_ZONE = 'America/New_York';

test('a whole daylight-saving day runs from midnight to midnight', () => {
  expect(convertToRequest(getNewTimeOffValues('2027-03-14'), TIME_ZONE)).toMatchObject({
    startAt: '2027-03-14T00:00:00-05:00',
    endAt: '2027-03-15T00:00:00-04:00',
  });
});

test('a whole day without a midnight is still read back as a whole day', () => {
  const values = getNewTimeOffValues('2027-09-05');

  expect(convertToFormValues(convertToRequest(values, 'America/Santiago'), 'America/Santiago')).toEqual(values);
});

test.each([
  ['2027-02-03T05:00:00Z', '2027-02-04T05:00:00Z', 'Wed, Feb 3'],
  ['2027-02-03T05:00:00Z', '2027-02-06T05:00:00Z', 'Feb 3 – Feb 5'],
  ['2027-02-03T15:00:00Z', '2027-02-03T16:00:00Z', 'Wed, Feb 3 · 10:00 – 11:00\u00a0AM'],
  ['2027-02-03T19:00:00Z', '2027-02-04T14:00:00Z', 'Feb 3, 2:00\u00a0PM – Feb 4, 9:00\u00a0AM'],
  ['2027-12-30T05:00:00Z', '2028-01-03T05:00:00Z', 'Dec 30, 2027 – Jan 2, 2028'],
])('formatTimeOff from %s to %s gives "%s"', (startAt, endAt, expectedText) => {
  expect(formatTimeOff({startAt, endAt}, '2027-01-14', TIME_ZONE)).toBe(expectedText);
});

test('an end that is not after the start is invalid', () => {
  const values = {...getNewTimeOffValues('2027-02-03'), isAllDay: false, startTime: '10:00', endTime: '10:00'};

  expect(timeOffSchema.safeParse(values).error.issues).toMatchObject([{path: ['endTime']}]);
});

test('the form limits match the API', () => {
  const ignoredFields = ['isAllDay', 'startDate', 'startTime', 'endDate', 'endTime'];

  expectFormLimitsToMatchApi(timeOffSchema, 'NewTimeOffRequest', {ignoredFields});
});
