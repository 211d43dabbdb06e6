import {Linking} from 'react-native';

export const phone = {
  async dial(phoneNumber) {
    try {
      await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
      return true;
    } catch {
      // No installed app handles `tel:`, as on most tablets.
      return false;
    }
  },
};
