import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export const keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({service: name});
    return credentials ? credentials.password : null;
  },
  async setSecret(name, value) {
    await setGenericPassword(name, value, {
      service: name,
      // Readable when iOS prewarms the app on a locked phone, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeSecret(name) {
    await resetGenericPassword({service: name});
  },
};
