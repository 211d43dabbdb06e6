import {listCities, searchCities} from '../TimeZones';

test.each([
  ['new y', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  [' SEATTLE ', 'America/Los_Angeles'],
  ['mumbai', 'Asia/Kolkata'],
  ['oslo', 'Europe/Oslo'],
])('searching "%s" finds only %s', (searchText, expected) => {
  expect(searchCities(listCities(), searchText).map(({timeZone}) => timeZone)).toEqual([expected]);
});
