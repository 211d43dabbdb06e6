import {moment} from './Moment';
import {matchesWords, splitWords} from './WordSearch';

// The time zone database names one city per zone. These are large ones that it omits.
const OTHER_CITIES_BY_ZONE = {
  'America/New_York': 'Atlanta, Baltimore, Boston, Charlotte, Miami, Orlando, Philadelphia, Washington',
  'America/Chicago': 'Austin, Dallas, Houston, Minneapolis, Nashville, New Orleans, San Antonio, St Louis',
  'America/Denver': 'Albuquerque, Salt Lake City',
  'America/Los_Angeles': 'Las Vegas, Portland, Sacramento, San Diego, San Francisco, San Jose, Seattle',
  'America/Toronto': 'Montreal, Ottawa, Quebec',
  'America/Edmonton': 'Calgary',
  'Europe/London': 'Belfast, Birmingham, Bristol, Cardiff, Edinburgh, Glasgow, Leeds, Liverpool, Manchester',
  'Europe/Berlin': 'Cologne, Frankfurt, Hamburg, Munich',
  'Europe/Madrid': 'Barcelona',
  'Europe/Rome': 'Milan',
  'Africa/Johannesburg': 'Cape Town, Durban',
  'Asia/Kolkata': 'Bengaluru, Chennai, Hyderabad, Mumbai, New Delhi',
  'Asia/Shanghai': 'Beijing',
  'Australia/Sydney': 'Canberra',
  'Pacific/Auckland': 'Christchurch, Wellington',
};

/** 'New York' for 'America/New_York' */
export function getTimeZoneCity(timeZone) {
  return timeZone.split('/').pop().replace(/_/g, ' ');
}

/** 'UTC−05:00', at the current instant */
export function formatUtcOffset(timeZone) {
  return `UTC${moment.tz(timeZone).format('Z').replace('-', '−')}`;
}

function createCity(timeZone, city) {
  return {timeZone, city, words: splitWords(city)};
}

/** Returns `{timeZone, city, words}` for each searchable city, sorted by name. Deprecated zone aliases are omitted. */
export function listCities() {
  const timeZones = new Set(moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country)));
  return [...timeZones]
    .flatMap((timeZone) =>
      [getTimeZoneCity(timeZone), ...(OTHER_CITIES_BY_ZONE[timeZone]?.split(', ') ?? [])].map((city) =>
        createCity(timeZone, city),
      ),
    )
    .sort((first, second) => (first.city < second.city ? -1 : 1));
}

/** Keeps the `cities` in which each word of `searchText` starts a word, ignoring case and accents. */
export function searchCities(cities, searchText) {
  const searchWords = splitWords(searchText);
  return cities.filter(({words}) => matchesWords(words, searchWords));
}
