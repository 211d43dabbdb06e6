import {Linking, Share} from 'react-native';

import {createFakeDevice} from '../../../dev/fakeDevice';
import {createDevice} from '..';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => ({fs: {dirs: {}, exists: async () => false}}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));

function listFunctions(device) {
  return Object.entries(device)
    .filter(([capability]) => capability !== 'controls')
    .flatMap(([capability, adapter]) => Object.keys(adapter).map((name) => `${capability}.${name}`))
    .sort();
}

test('the fake device and the real device expose the same functions', () => {
  expect(listFunctions(createFakeDevice())).toEqual(listFunctions(createDevice()));
});

describe.each([
  ['real', createDevice],
  ['fake', createFakeDevice],
])('the %s device', (_name, createTestDevice) => {
  test('stores, lists and removes strings', async () => {
    const {storage} = createTestDevice();
    await storage.clear();
    await storage.setItem('first', '1');
    await storage.setItem('second', '2');
    await storage.removeItem('first');

    expect(await storage.listKeys()).toEqual(['second']);
    expect(await storage.getItem('second')).toBe('2');
    expect(await storage.getItem('first')).toBeNull();
  });

  test('returns different random bytes on each call', () => {
    const {random} = createTestDevice();
    expect(random.getBytes(32)).toHaveLength(32);
    expect(random.getBytes(32)).not.toEqual(random.getBytes(32));
  });
});

test('dial opens a tel: URL without formatting characters', async () => {
  Linking.openURL.mockResolvedValueOnce(true);
  expect(await createDevice().phone.dial('+1 (555) 010-0199')).toBe(true);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+15550100199');
});

test('dial returns false when no app handles tel: URLs', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  expect(await createDevice().phone.dial('5550100199')).toBe(false);
});

test('shareText passes the title as the subject on both platforms', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
  await createDevice().sharing.shareText({title: 'Invite', message: 'ABCD2345'});
  expect(share).toHaveBeenCalledWith({title: 'Invite', message: 'ABCD2345'}, {subject: 'Invite'});
});
