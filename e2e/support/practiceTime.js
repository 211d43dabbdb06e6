const moment = require('moment-timezone');

const DEMO_TIME_ZONE = 'America/New_York';

// None of these has daylight saving or the phones' UTC offset, and neighbours are at most four hours apart.
const CANDIDATE_TIME_ZONES = [
  'Pacific/Honolulu',
  'America/Phoenix',
  'America/Puerto_Rico',
  'Africa/Abidjan',
  'Africa/Nairobi',
  'Asia/Dhaka',
  'Asia/Tokyo',
  'Pacific/Fiji',
];

/** The zone of the practices that tests create. It is between 10:00 and 14:00 there, so no test spans midnight. */
const PRACTICE_TIME_ZONE = CANDIDATE_TIME_ZONES.find((timeZone) => {
  const hour = moment.tz(timeZone).hour();
  return hour >= 10 && hour < 14;
});

/** Returns the date (YYYY-MM-DD) `dayCount` days from today in `timeZone`. */
function getPracticeDate(dayCount, timeZone = PRACTICE_TIME_ZONE) {
  return moment.tz(timeZone).add(dayCount, 'days').format('YYYY-MM-DD');
}

/** Returns the instant of `clockTime` (HH:MM) in `timeZone`, `dayCount` days from today. */
function getPracticeInstant(dayCount, clockTime, timeZone = PRACTICE_TIME_ZONE) {
  return moment.tz(`${getPracticeDate(dayCount, timeZone)} ${clockTime}`, timeZone).format();
}

module.exports = {DEMO_TIME_ZONE, PRACTICE_TIME_ZONE, getPracticeDate, getPracticeInstant};
