const formatNumber = (value) => value.toLocaleString();
const formatPercent = (fraction) => `${Math.round(fraction * 100)}%`;

/**
 * One entry per field of the API's `Figures`. A full bar is the largest value shown, and at least `minScale`.
 * `periods` limits a figure to those periods.
 */
export const FIGURES = [
  {
    key: 'visitCount',
    label: 'Visits',
    description: 'Booked, checked-in and completed visits.',
    format: formatNumber,
    minScale: 5,
  },
  {
    key: 'bookedShare',
    label: 'Hours booked',
    description: 'The share of working hours that is booked. Every week uses today’s weekly hours, less time off.',
    format: formatPercent,
    minScale: 1,
  },
  {
    key: 'noShowRate',
    label: 'No-show rate',
    description: 'The share of visits marked no-show, among those that were checked in, completed or missed.',
    format: formatPercent,
    minScale: 0.1,
    periods: ['past'],
  },
  {
    key: 'recallsDueCount',
    label: 'Recalls due',
    description: 'Exams and follow-ups by their due date, for patients who haven’t booked or been seen.',
    format: formatNumber,
    minScale: 5,
  },
];

/** Returns what a chart draws for each of `figureRows`: `{text, spokenText, fraction}`. A null value has no bar. */
export function buildBars(figure, figureRows) {
  const values = figureRows.map((figures) => figures[figure.key]);
  const scale = Math.max(figure.minScale, ...values);
  return values.map((value) =>
    value === null
      ? {text: '–', spokenText: 'no data', fraction: 0}
      : {text: figure.format(value), spokenText: figure.format(value), fraction: value / scale},
  );
}
