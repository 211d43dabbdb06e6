import {getLocaleFormats} from '../Locale';

test.each([
  ['en-US', ['month', 'day', 'year'], false],
  ['en-GB', ['day', 'month', 'year'], true],
  ['en-AU', ['day', 'month', 'year'], false],
  ['de-DE', ['day', 'month', 'year'], true],
  ['ja-JP', ['year', 'month', 'day'], true],
  ['ar-EG', ['day', 'month', 'year'], false],
  ['th-TH', ['day', 'month', 'year'], true],
])('%s has date order %j and is24Hour=%s', (locale, dateOrder, is24Hour) => {
  expect(getLocaleFormats(locale)).toMatchObject({dateOrder, is24Hour});
});
