import {createInstant, getClockTimeInZone} from '../../utilities/DateTime';
import {addDays} from '../../utilities/PlainDate';

// A period is `{start, end}` in epoch milliseconds. Positions follow elapsed time, so a daylight-saving day has 23 or
// 25 hour marks and every visit keeps its true length.
const MINUTE_MS = 60 * 1000;
const HOUR_MARK_SEARCH_STEP_MS = 30 * MINUTE_MS;
const FREE_CELL_MS = 30 * MINUTE_MS;
const DEFAULT_HOURS = ['09:00', '17:00'];
const MAX_VISIT_MS = 180 * MINUTE_MS;
const MIN_POINTS_PER_MINUTE = 2.1;
const MIN_VISIT_HEIGHT = 48;

export function toPeriod({startAt, endAt}) {
  return {start: Date.parse(startAt), end: Date.parse(endAt)};
}

export function clampPeriod({start, end}, bounds) {
  return {start: Math.max(start, bounds.start), end: Math.min(end, bounds.end)};
}

export function getDayPeriod(date, timeZone) {
  const [start, end] = [date, addDays(date, 1)].map((day) => Date.parse(createInstant(day, '00:00', timeZone)));
  return {start, end};
}

function getHourMarks(day, timeZone) {
  const marks = [];
  for (let time = day.start; time <= day.end; time += HOUR_MARK_SEARCH_STEP_MS) {
    const [hour, minute] = getClockTimeInZone(time, timeZone).split(':').map(Number);
    if (minute === 0) {
      marks.push({time, hour});
    }
  }
  return marks;
}

/** Returns the whole hours that hold all working time and visits, at a scale that fits the shortest visit's text. */
export function buildTimeAxis({date, timeZone, columns, fontScale = 1}) {
  const visits = columns.flatMap((column) => column.visits).map(toPeriod);
  const working = columns.flatMap((column) => column.working).map(toPeriod);
  const [defaultStartAt, defaultEndAt] = DEFAULT_HOURS.map((clockTime) => createInstant(date, clockTime, timeZone));
  const periods = [toPeriod({startAt: defaultStartAt, endAt: defaultEndAt}), ...working, ...visits];
  const firstTime = Math.min(...periods.map(({start}) => start));
  const lastTime = Math.max(...periods.map(({end}) => end));

  // A visit can cross either midnight. A response cached under another time zone can lie even further outside the day.
  const day = getDayPeriod(date, timeZone);
  const allMarks = getHourMarks({start: day.start - MAX_VISIT_MS, end: day.end + MAX_VISIT_MS}, timeZone);
  const start = allMarks.filter(({time}) => time <= firstTime).pop()?.time ?? firstTime;
  const end = allMarks.find(({time}) => time >= lastTime)?.time ?? lastTime;
  const shortestMinutes = Math.min(...visits.map((visit) => (visit.end - visit.start) / MINUTE_MS));
  const pointsPerMinute = Math.max(MIN_POINTS_PER_MINUTE, MIN_VISIT_HEIGHT / shortestMinutes) * Math.max(1, fontScale);
  const getOffset = (time) => ((time - start) / MINUTE_MS) * pointsPerMinute;

  return {
    start,
    end,
    day,
    height: getOffset(end),
    hourMarks: allMarks.filter(({time}) => time >= start && time <= end),
    getOffset,
    getFrame: (period) => ({top: getOffset(period.start), height: getOffset(period.end) - getOffset(period.start)}),
  };
}

/**
 * Places `visits`, sorted by start, side by side where they overlap. A no-show or a completed visit no longer holds
 * its time, so another can be booked over it. Returns `[{visit, start, end, laneIndex, laneCount}]`.
 */
export function assignLanes(visits) {
  const clusters = [];
  visits.forEach((visit) => {
    const period = toPeriod(visit);
    if (clusters.length === 0 || clusters.at(-1).laneEnds.every((end) => end <= period.start)) {
      clusters.push({laneEnds: [], items: []});
    }
    const {laneEnds, items} = clusters.at(-1);
    const freeLaneIndex = laneEnds.findIndex((end) => end <= period.start);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = period.end;
    items.push({visit, ...period, laneIndex});
  });
  return clusters.flatMap(({laneEnds, items}) => items.map((item) => ({...item, laneCount: laneEnds.length})));
}

/** Returns the time on `axis` outside `occupiedPeriods` (sorted by start), cut at every half hour. */
export function getFreeCells(axis, occupiedPeriods) {
  const cells = [];
  let time = axis.start;
  [...occupiedPeriods, {start: axis.end, end: axis.end}].forEach((occupied) => {
    while (time < occupied.start) {
      const nextBoundary = time + FREE_CELL_MS - ((time - axis.start) % FREE_CELL_MS);
      const end = Math.min(nextBoundary, occupied.start);
      cells.push({start: time, end});
      time = end;
    }
    time = Math.max(time, occupied.end);
  });
  return cells;
}
