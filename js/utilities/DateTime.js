import {localeFormats} from './Locale';
import {moment} from './Moment';
import {DATE_FORMAT, formatRelativeDay, formatWeekdayDate} from './PlainDate';

// An instant is an ISO 8601 string with an offset, or epoch milliseconds. A clock time is an 'HH:MM' string.
const CLOCK_FORMAT = 'HH:mm';

export function getDeviceTimeZone() {
  return moment.tz.guess();
}

/** Returns the plain date on which `instant` falls in `timeZone`. */
export function getDateInZone(instant, timeZone) {
  return moment.tz(instant, timeZone).format(DATE_FORMAT);
}

export function getToday(timeZone) {
  return getDateInZone(Date.now(), timeZone);
}

export function getClockTimeInZone(instant, timeZone) {
  return moment.tz(instant, timeZone).format(CLOCK_FORMAT);
}

export function createInstant(date, clockTime, timeZone) {
  return moment.tz(`${date} ${clockTime}`, `${DATE_FORMAT} ${CLOCK_FORMAT}`, timeZone).format();
}

export function convertClockTimeToMinutes(clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return hours * 60 + minutes;
}

export function convertMinutesToClockTime(minuteCount) {
  return [Math.floor(minuteCount / 60), minuteCount % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function countMinutesBetween(startAt, endAt) {
  return moment(endAt).diff(startAt, 'minutes');
}

/** '9:00 AM' or '09:00' */
export function formatClockTime(clockTime) {
  return moment.utc(clockTime, CLOCK_FORMAT).format(localeFormats.time);
}

/** '9 AM' or '09:00', for `hour` from 0 to 24 */
export function formatHour(hour) {
  return moment.utc(0).add(hour, 'hours').format(localeFormats.hour);
}

/** '10:15 AM' or '10:15' */
export function formatTime(instant, timeZone) {
  return moment.tz(instant, timeZone).format(localeFormats.time);
}

/** '10:30 – 11:00 AM', '11:30 AM – 12:00 PM' or '10:30 – 11:00' */
export function formatTimeRange(startAt, endAt, timeZone) {
  const start = moment.tz(startAt, timeZone);
  const end = moment.tz(endAt, timeZone);
  const sharesMeridiem = !localeFormats.is24Hour && start.format('A') === end.format('A');
  return `${start.format(sharesMeridiem ? 'h:mm' : localeFormats.time)} – ${end.format(localeFormats.time)}`;
}

/** 'Thu, Jan 14 · 10:15 AM' */
export function formatDateTime(instant, timeZone) {
  return `${formatWeekdayDate(getDateInZone(instant, timeZone))} · ${formatTime(instant, timeZone)}`;
}

/** 'tomorrow, 9:00 AM', 'Fri, 8:45 AM' or 'Jan 28, 9:00 AM' */
export function formatRelativeDateTime(instant, timeZone) {
  return `${formatRelativeDay(getDateInZone(instant, timeZone), getToday(timeZone))}, ${formatTime(instant, timeZone)}`;
}
