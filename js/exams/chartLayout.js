import {countDaysBetween, formatDateAs} from '../utilities/PlainDate';
import {isMeasured} from './formatting';

const MAX_INTERVAL_COUNT = 4;

/** Returns the gridline values that enclose `values`, at the finest of `steps` that needs few enough lines. */
export function getValueTicks(values, steps) {
  const getBounds = (step) => [Math.floor(Math.min(...values) / step), Math.ceil(Math.max(...values) / step)];
  const step = steps.find((size) => getBounds(size)[1] - getBounds(size)[0] <= MAX_INTERVAL_COUNT) ?? steps.at(-1);
  let [first, last] = getBounds(step);
  // At least two intervals, so that a small change is not stretched over the whole height.
  if (last - first < 2) {
    last += 1;
    first = last - 2;
  }
  return Array.from({length: last - first + 1}, (_, index) => (first + index) * step);
}

/** Returns where `date` lies between the first and last of `points`, from 0 to 1. */
export function getDateFraction(points, date) {
  const dayCount = countDaysBetween(points[0].date, points.at(-1).date);
  return dayCount === 0 ? 0.5 : countDaysBetween(points[0].date, date) / dayCount;
}

/** Returns `{fraction, text}` labels for `points` that are at least `minGap` apart, starting from the latest. */
export function getDateLabels(points, minGap) {
  const dayCount = countDaysBetween(points[0].date, points.at(-1).date);
  const format = dayCount > 1000 ? 'YYYY' : dayCount > 150 ? 'MMM [’]YY' : 'MMM D';
  const labels = [];
  for (const {date} of [...points].reverse()) {
    const label = {fraction: getDateFraction(points, date), text: formatDateAs(date, format)};
    const previous = labels.at(-1);
    if (!previous || (previous.fraction - label.fraction >= minGap && previous.text !== label.text)) {
      labels.push(label);
    }
  }
  return labels;
}

export function getEyeSeries(points, eyeKey) {
  return points.filter((point) => isMeasured(point[eyeKey])).map((point) => ({date: point.date, value: point[eyeKey]}));
}
