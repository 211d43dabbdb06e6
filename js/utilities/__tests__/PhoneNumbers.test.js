import {formatPhoneNumber} from '../PhoneNumbers';

test.each([
  ['+12075550100', '+1 207 555 0100'],
  ['2075550100', '207 555 0100'],
  ['5550100', '555 0100'],
  ['+442079460958', '+44 207 946 0958'],
  ['+61491570156', '+61 491 570 156'],
  ['+35315550100', '+353 1555 0100'],
  ['07700900123', '077 0090 0123'],
])('%s is grouped as %s with no-break spaces', (phoneNumber, expected) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expected.replaceAll(' ', '\u00a0'));
});

test.each(['', '12345', '+12345', undefined])('%p is returned unchanged', (phoneNumber) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(phoneNumber);
});
