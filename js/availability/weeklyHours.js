import {z} from 'zod';
import {areValuesEqual} from '../utilities/changedValues';
import {convertClockTimeToMinutes, convertMinutesToClockTime, formatClockTime} from '../utilities/DateTime';
import {WEEKDAY_NAMES} from '../utilities/PlainDate';

// Weekly hours are `[{weekday, start, end}]`, as in the API. 'HH:MM' strings compare in chronological order.
export const END_OF_DAY = '24:00';
export const DEFAULT_RANGE = {start: '09:00', end: '17:00'};
export const DEFAULT_WEEKLY_HOURS = [0, 1, 2, 3, 4].map((weekday) => ({weekday, ...DEFAULT_RANGE}));

const MINUTES_PER_HOUR = 60;
const MIN_MINUTES_FOR_BREAK = 3 * MINUTES_PER_HOUR;
const LATEST_END_FOR_ANOTHER_RANGE = '22:00';

const countRangeMinutes = ({start, end}) => convertClockTimeToMinutes(end) - convertClockTimeToMinutes(start);
const addHours = (clockTime, hourCount) =>
  convertMinutesToClockTime(convertClockTimeToMinutes(clockTime) + hourCount * MINUTES_PER_HOUR);

export function formatHoursRange({start, end}) {
  return `${formatClockTime(start)} – ${formatClockTime(end)}`;
}

export function getDayRanges(weeklyHours, weekday) {
  return weeklyHours.filter((range) => range.weekday === weekday);
}

/** Returns `weeklyHours` with `ranges` as the hours of each of `weekdays`. */
export function replaceDayRanges(weeklyHours, weekdays, ranges) {
  return [
    ...weeklyHours.filter(({weekday}) => !weekdays.includes(weekday)),
    ...weekdays.flatMap((weekday) => ranges.map(({start, end}) => ({weekday, start, end}))),
  ].sort((first, second) => first.weekday - second.weekday);
}

function hasSameRanges(firstHours, secondHours, weekday) {
  return areValuesEqual(getDayRanges(firstHours, weekday), getDayRanges(secondHours, weekday));
}

/** Returns `editedHours` for the weekdays on which they differ from `baseHours`, and `newHours` for the others. */
export function mergeWeeklyHours({baseHours, editedHours, newHours}) {
  return WEEKDAY_NAMES.flatMap((_, weekday) =>
    getDayRanges(hasSameRanges(editedHours, baseHours, weekday) ? newHours : editedHours, weekday),
  );
}

/** Returns `newHours` for the weekdays on which `editedHours` show them, and `baseHours` for the others. */
export function advanceBaseHours({baseHours, editedHours, newHours}) {
  return WEEKDAY_NAMES.flatMap((_, weekday) =>
    getDayRanges(hasSameRanges(editedHours, newHours, weekday) ? newHours : baseHours, weekday),
  );
}

/** Splits the longest of `ranges` with a one-hour break before its midpoint. Returns null if it is too short. */
export function insertBreak(ranges) {
  const minuteCounts = ranges.map(countRangeMinutes);
  const longestMinuteCount = Math.max(...minuteCounts);
  if (longestMinuteCount < MIN_MINUTES_FOR_BREAK) {
    return null;
  }
  const index = minuteCounts.indexOf(longestMinuteCount);
  const {start, end} = ranges[index];
  const breakEnd = addHours(start, Math.round(longestMinuteCount / 2 / MINUTES_PER_HOUR));
  return [
    ...ranges.slice(0, index),
    {start, end: addHours(breakEnd, -1)},
    {start: breakEnd, end},
    ...ranges.slice(index + 1),
  ];
}

/** Adds a one-hour range an hour after the last of `ranges`. Returns null if the day has no room for it. */
export function appendRange(ranges) {
  const lastEnd = ranges.map(({end}) => end).sort()[ranges.length - 1];
  if (lastEnd > LATEST_END_FOR_ANOTHER_RANGE) {
    return null;
  }
  return [...ranges, {start: addHours(lastEnd, 1), end: addHours(lastEnd, 2)}];
}

/** Returns the message for the range at `index`, or undefined if it is valid. */
export function getRangeError(weeklyHours, index) {
  const {weekday, start, end} = weeklyHours[index];
  if (end <= start) {
    return 'The end must be after the start';
  }
  const overlappedRange = getDayRanges(weeklyHours.slice(0, index), weekday).find(
    (other) => other.start < other.end && other.start < end && start < other.end,
  );
  return overlappedRange && `These hours overlap ${formatHoursRange(overlappedRange)}`;
}

export const weeklyHoursSchema = z
  .array(z.object({weekday: z.number().min(0).max(6), start: z.string(), end: z.string()}))
  .max(70, 'Use up to 70 ranges a week')
  .superRefine((weeklyHours, context) =>
    weeklyHours.forEach((_, index) => {
      const message = getRangeError(weeklyHours, index);
      if (message) {
        context.addIssue({code: 'custom', path: [index, 'end'], message});
      }
    }),
  );
