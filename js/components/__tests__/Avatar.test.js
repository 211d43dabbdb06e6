import {screen} from '@testing-library/react-native';
import {Image, Platform} from 'react-native';
import {Avatar, getInitials} from '../Avatar';
import {renderComponent} from './renderComponent';

afterEach(() => jest.restoreAllMocks());

test('on Android, the photo source is an array, so that its headers are sent', async () => {
  const source = {uri: 'https://api.example.com/photo', headers: {Authorization: 'Bearer token'}};
  jest.replaceProperty(Platform, 'OS', 'android');

  await renderComponent(<Avatar name="Amara Okafor" source={source} />);

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual([source]);
});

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
