import {z} from 'zod';
import {createInstant, formatTime, formatTimeRange, getClockTimeInZone, getDateInZone} from '../utilities/DateTime';
import {addDays, formatDate, formatMonthDay, formatWeekdayDate} from '../utilities/PlainDate';
import {createTextSchema} from '../utilities/Schemas';

export const MAX_NOTE_LENGTH = 200;
const DEFAULT_TIMES = {startTime: '09:00', endTime: '12:00'};

export const timeOffSchema = z
  .object({
    isAllDay: z.boolean(),
    startDate: z.string(),
    startTime: z.string(),
    endDate: z.string(),
    endTime: z.string(),
    note: createTextSchema({maxLength: MAX_NOTE_LENGTH}),
  })
  .superRefine(({isAllDay, startDate, startTime, endDate, endTime}, context) => {
    if (endDate < startDate) {
      context.addIssue({code: 'custom', path: ['endDate'], message: 'The last day can’t be before the first'});
    } else if (!isAllDay && endDate === startDate && endTime <= startTime) {
      context.addIssue({code: 'custom', path: ['endTime'], message: 'The end must be after the start'});
    }
  });

function isStartOfDay(instant, timeZone) {
  return Date.parse(instant) === Date.parse(createInstant(getDateInZone(instant, timeZone), '00:00', timeZone));
}

export function getNewTimeOffValues(today) {
  return {isAllDay: true, startDate: today, endDate: today, ...DEFAULT_TIMES, note: ''};
}

/** Whole days end at the next midnight in the API, and on their last day in the form. */
export function convertToFormValues({startAt, endAt, note}, timeZone) {
  const startDate = getDateInZone(startAt, timeZone);
  const endDate = getDateInZone(endAt, timeZone);
  if (isStartOfDay(startAt, timeZone) && isStartOfDay(endAt, timeZone)) {
    return {isAllDay: true, startDate, endDate: addDays(endDate, -1), ...DEFAULT_TIMES, note};
  }
  const [startTime, endTime] = [startAt, endAt].map((instant) => getClockTimeInZone(instant, timeZone));
  return {isAllDay: false, startDate, startTime, endDate, endTime, note};
}

export function convertToRequest({isAllDay, startDate, startTime, endDate, endTime, note}, timeZone) {
  return {
    startAt: createInstant(startDate, isAllDay ? '00:00' : startTime, timeZone),
    endAt: isAllDay ? createInstant(addDays(endDate, 1), '00:00', timeZone) : createInstant(endDate, endTime, timeZone),
    note,
  };
}

/** 'Wed, Feb 3', 'Feb 3 – Feb 5', 'Wed, Feb 3 · 10:00 – 11:00 AM' or 'Feb 3, 2:00 PM – Feb 4, 9:00 AM' */
export function formatTimeOff(timeOff, today, timeZone) {
  const {startAt, endAt} = timeOff;
  const {isAllDay, startDate, endDate} = convertToFormValues(timeOff, timeZone);
  const isThisYear = endDate.slice(0, 4) === today.slice(0, 4);
  if (startDate === endDate) {
    const day = isThisYear ? formatWeekdayDate(startDate) : formatDate(startDate);
    return isAllDay ? day : `${day} · ${formatTimeRange(startAt, endAt, timeZone)}`;
  }
  const [firstDay, lastDay] = [startDate, endDate].map((date) => (isThisYear ? formatMonthDay : formatDate)(date));
  return isAllDay
    ? `${firstDay} – ${lastDay}`
    : `${firstDay}, ${formatTime(startAt, timeZone)} – ${lastDay}, ${formatTime(endAt, timeZone)}`;
}
