import {APPOINTMENT_STATUSES} from '../components';
import {formatTimeRange} from '../utilities/DateTime';
import {getAttendance} from './attendance';
import {clampPeriod, getDayPeriod, toPeriod} from './timeline/layout';

export function formatVisitTime({startAt, endAt}, timeZone) {
  return formatTimeRange(startAt, endAt, timeZone);
}

/** The label of a visit for screen readers. */
export function describeVisit(visit, timeZone) {
  const {patientName, serviceName, status} = visit;
  const states = [getAttendance(visit)?.label, APPOINTMENT_STATUSES[status].label].filter(Boolean);
  return [patientName, formatVisitTime(visit, timeZone), serviceName, ...states].join(', ');
}

/** 'Time off, 11:30 AM – 1:00 PM, Training', with only the part of `timeOff` that falls on `date`. */
export function describeTimeOff(timeOff, date, timeZone) {
  const day = getDayPeriod(date, timeZone);
  const {start, end} = clampPeriod(toPeriod(timeOff), day);
  const time = start === day.start && end === day.end ? 'all day' : formatTimeRange(start, end, timeZone);
  return ['Time off', time, timeOff.note].filter(Boolean).join(', ');
}
