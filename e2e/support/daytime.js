const moment = require('moment-timezone');
const {createPractice} = require('./factories');

// At any instant, one of these is between 9:00 and 20:00.
const TIME_ZONES = ['America/New_York', 'Europe/London', 'Asia/Tokyo'];

/** Creates a practice where it is now between 9:00 and 20:00, with `getInstant(dayCount, hour)` for its time zone. */
async function createDaytimePractice() {
  const timeZone = TIME_ZONES.find((zone) => moment.tz(zone).hour() >= 9 && moment.tz(zone).hour() < 20);
  const getInstant = (dayCount, hour) => moment.tz(timeZone).add(dayCount, 'days').startOf('day').hour(hour).format();
  return {...(await createPractice({timeZone})), getInstant};
}

module.exports = {createDaytimePractice};
