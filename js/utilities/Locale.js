const SAMPLE_INSTANT = new Date(Date.UTC(2033, 10, 22, 13, 45));

/**
 * Derives the display formats of `locale` (the phone's when undefined) from a formatted sample.
 * Hermes implements `Intl.DateTimeFormat.format` alike on both platforms, but not `formatToParts` or `hourCycle`.
 */
export function getLocaleFormats(locale) {
  const formatSample = (options) =>
    new Intl.DateTimeFormat(locale, {timeZone: 'UTC', calendar: 'gregory', numberingSystem: 'latn', ...options}).format(
      SAMPLE_INSTANT,
    );
  const date = formatSample({year: 'numeric', month: 'numeric', day: 'numeric'});
  const offsets = {day: date.indexOf('22'), month: date.indexOf('11'), year: date.indexOf('33')};
  const is24Hour = formatSample({hour: 'numeric', minute: 'numeric'}).includes('13');
  const isDayFirst = offsets.day < offsets.month;
  return {
    is24Hour,
    dateOrder: Object.keys(offsets).sort((first, second) => offsets[first] - offsets[second]),
    // The no-break space keeps AM or PM on the line of its time.
    time: is24Hour ? 'HH:mm' : 'h:mm\u00a0A',
    hour: is24Hour ? 'HH:mm' : 'h A',
    monthDay: isDayFirst ? 'D MMM' : 'MMM D',
    date: isDayFirst ? 'D MMM YYYY' : 'MMM D, YYYY',
    longDate: isDayFirst ? 'dddd, D MMMM YYYY' : 'dddd, MMMM D, YYYY',
  };
}

export const localeFormats = getLocaleFormats();
