import {localeFormats} from './Locale';
import {moment} from './Moment';

// A plain date is a 'YYYY-MM-DD' string. Arithmetic runs in UTC, which has no transitions, so no zone can shift it.
export const DATE_FORMAT = 'YYYY-MM-DD';

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

function parseDate(date) {
  return moment.utc(date, DATE_FORMAT, true);
}

export function isValidDate(date) {
  return parseDate(date).isValid();
}

export function addDays(date, dayCount) {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(date, monthCount) {
  return parseDate(date).add(monthCount, 'months').format(DATE_FORMAT);
}

export function countDaysBetween(fromDate, toDate) {
  return parseDate(toDate).diff(parseDate(fromDate), 'days');
}

/** Returns 0 for Monday to 6 for Sunday, as the API does. */
function getWeekday(date) {
  return parseDate(date).isoWeekday() - 1;
}

export function getWeekStart(date) {
  return addDays(date, -getWeekday(date));
}

export function getWeekDates(date) {
  const weekStart = getWeekStart(date);
  return WEEKDAY_NAMES.map((_, index) => addDays(weekStart, index));
}

export function getMonthStart(date) {
  return parseDate(date).startOf('month').format(DATE_FORMAT);
}

export function getAge(dateOfBirth, today) {
  const yearCount = parseDate(today).year() - parseDate(dateOfBirth).year();
  const hasHadBirthday = today.slice(5) >= dateOfBirth.slice(5);
  return hasHadBirthday ? yearCount : yearCount - 1;
}

export function formatDateAs(date, momentFormat) {
  return parseDate(date).format(momentFormat);
}

/** 'Jan 14, 2027' */
export function formatDate(date) {
  return formatDateAs(date, localeFormats.date);
}

/** 'Jan 14' */
export function formatMonthDay(date) {
  return formatDateAs(date, localeFormats.monthDay);
}

/** 'Thu, Jan 14' */
export function formatWeekdayDate(date) {
  return formatDateAs(date, `ddd, ${localeFormats.monthDay}`);
}

/** 'Thursday, January 14, 2027' */
export function formatLongDate(date) {
  return formatDateAs(date, localeFormats.longDate);
}

const ADJACENT_DAY_NAMES = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'};

/** 'today', 'tomorrow', 'yesterday', 'Fri' within the next six days, otherwise 'Jan 28' or 'Jan 28, 2028' */
export function formatRelativeDay(date, today) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount in ADJACENT_DAY_NAMES) {
    return ADJACENT_DAY_NAMES[dayCount];
  }
  if (dayCount > 0 && dayCount < WEEKDAY_NAMES.length) {
    return formatDateAs(date, 'ddd');
  }
  return parseDate(date).isSame(parseDate(today), 'year') ? formatMonthDay(date) : formatDate(date);
}

/** 'today', 'tomorrow', 'in 4 days', '3 months ago' */
export function formatDayDistance(date, today) {
  return ADJACENT_DAY_NAMES[countDaysBetween(today, date)] ?? parseDate(date).from(parseDate(today));
}
