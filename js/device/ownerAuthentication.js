import {Platform} from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'ownerAuthentication';
const CHALLENGE = 'challenge';

export const ownerAuthentication = {
  /** Always false before Android 11, where the library cannot combine biometrics with the passcode. */
  isAvailable: () => isPasscodeAuthAvailable(),

  /**
   * Writes and reads back a keychain item that only the phone's owner can use. That prompts once: on the write on
   * Android, whose key then stays unlocked for 5 seconds, and on the read on iOS.
   */
  async authenticate(promptText) {
    const options = {
      service: SERVICE,
      // The library ignores USER_PRESENCE on Android.
      accessControl:
        Platform.OS === 'ios' ? ACCESS_CONTROL.USER_PRESENCE : ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
      authenticationPrompt: {title: promptText},
    };
    try {
      // Android invalidates an existing key when the screen lock is reset.
      await resetGenericPassword({service: SERVICE});
      await setGenericPassword(SERVICE, CHALLENGE, {
        ...options,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM,
      });
      const credentials = await getGenericPassword(options);
      return credentials.password === CHALLENGE;
    } catch {
      return false;
    }
  },
};
