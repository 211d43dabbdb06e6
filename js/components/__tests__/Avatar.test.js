import {getInitials} from '../Avatar';

test.each([
  ['Dr. Amara Okafor', 'AO'],
  ['dr erik lindqvist, OD', 'EL'],
  ['Drew Barry', 'DB'],
  ['Élodie van der Berg', 'ÉB'],
  ['Cher', 'C'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
