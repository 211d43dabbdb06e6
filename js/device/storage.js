// Unlike `createAsyncStorage`, the default export has a setting for iCloud backups, which excludes it by default.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys(),
  clear: () => AsyncStorage.clear(),
};
