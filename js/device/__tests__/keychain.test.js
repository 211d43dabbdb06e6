import {Platform} from 'react-native';
import * as Keychain from 'react-native-keychain';

import {keychain} from '../keychain';
import {ownerAuthentication} from '../ownerAuthentication';

const mockItems = new Map();

jest.mock('react-native-keychain', () => {
  jest.spyOn(require('react-native').TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({});
  return {
    ...jest.requireActual('react-native-keychain'),
    setGenericPassword: jest.fn(async (username, password, {service}) => mockItems.set(service, {username, password})),
    getGenericPassword: jest.fn(async ({service}) => mockItems.get(service) ?? false),
    resetGenericPassword: jest.fn(async ({service}) => mockItems.delete(service)),
  };
});

beforeEach(() => mockItems.clear());

describe('keychain', () => {
  test('removing one secret keeps the others', async () => {
    await keychain.setSecret('token', 'abc');
    await keychain.setSecret('cacheKey', 'def');
    await keychain.removeSecret('token');

    expect(await keychain.getSecret('token')).toBeNull();
    expect(await keychain.getSecret('cacheKey')).toBe('def');
  });

  test('a secret is bound to the device and needs no prompt', async () => {
    await keychain.setSecret('token', 'abc');
    expect(Keychain.setGenericPassword.mock.lastCall[2]).toEqual({
      service: 'token',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });
});

describe('ownerAuthentication', () => {
  test.each([
    ['ios', 'UserPresence'],
    ['android', 'BiometryAnyOrDevicePasscode'],
  ])('on %s, succeeds by reading an item protected with %s', async (platform, accessControl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(await ownerAuthentication.authenticate('Unlock Fovea')).toBe(true);

    const expectedOptions = {accessControl, authenticationPrompt: {title: 'Unlock Fovea'}};
    expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({...expectedOptions, storage: 'KeystoreAESGCM'});
    expect(Keychain.getGenericPassword.mock.lastCall[0]).toMatchObject(expectedOptions);
  });

  test.each(['setGenericPassword', 'getGenericPassword'])('fails when the prompt of %s is cancelled', async (name) => {
    Keychain[name].mockRejectedValueOnce(Object.assign(new Error('Cancelled'), {code: 'E_AUTH_CANCELED'}));
    expect(await ownerAuthentication.authenticate('Unlock Fovea')).toBe(false);
  });

  test('fails when the item cannot be read back', async () => {
    Keychain.getGenericPassword.mockResolvedValueOnce(false);
    expect(await ownerAuthentication.authenticate('Unlock Fovea')).toBe(false);
  });
});
