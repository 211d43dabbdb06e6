import {moment} from './Moment';

// The time zone database names one city per zone. These are large ones that it omits.
const OTHER_CITIES_BY_ZONE = {
  'America/New_York': 'Atlanta, Baltimore, Boston, Charlotte, Miami, Orlando, Philadelphia, Washington, Eastern',
  'America/Chicago': 'Austin, Dallas, Houston, Minneapolis, Nashville, New Orleans, San Antonio, St Louis, Central',
  'America/Denver': 'Albuquerque, Salt Lake City, Mountain',
  'America/Los_Angeles': 'Las Vegas, Portland, Sacramento, San Diego, San Francisco, San Jose, Seattle, Pacific',
  'America/Toronto': 'Montreal, Ottawa, Quebec',
  'America/Edmonton': 'Calgary',
  'Europe/London': 'Belfast, Birmingham, Bristol, Cardiff, Edinburgh, Glasgow, Leeds, Liverpool, Manchester',
  'Europe/Berlin': 'Cologne, Frankfurt, Hamburg, Munich',
  'Europe/Madrid': 'Barcelona',
  'Europe/Rome': 'Milan',
  'Africa/Johannesburg': 'Cape Town, Durban',
  'Asia/Kolkata': 'Bengaluru, Chennai, Hyderabad, Mumbai, New Delhi, India',
  'Asia/Shanghai': 'Beijing',
  'Australia/Sydney': 'Canberra',
  'Pacific/Auckland': 'Christchurch, Wellington',
};

function splitWords(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
}

/** 'New York' for 'America/New_York' */
export function getTimeZoneCity(timeZone) {
  return timeZone.split('/').pop().replace(/_/g, ' ');
}

/** 'UTC−05:00', at the current instant */
export function formatUtcOffset(timeZone) {
  return `UTC${moment.tz(timeZone).format('Z').replace('-', '−')}`;
}

/** Returns every current zone as `{timeZone, city, words}`, sorted by city. Deprecated aliases are omitted. */
export function listTimeZones() {
  const timeZones = new Set(moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country)));
  return [...timeZones]
    .map((timeZone) => ({
      timeZone,
      city: getTimeZoneCity(timeZone),
      words: splitWords(`${timeZone} ${OTHER_CITIES_BY_ZONE[timeZone] ?? ''}`),
    }))
    .sort((first, second) => (first.city < second.city ? -1 : 1));
}

/** Keeps the `zones` in which each word of `searchText` starts a word, ignoring case and accents. */
export function searchTimeZones(zones, searchText) {
  const searchWords = splitWords(searchText);
  return zones.filter(({words}) =>
    searchWords.every((searchWord) => words.some((word) => word.startsWith(searchWord))),
  );
}
