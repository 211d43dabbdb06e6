import {Share} from 'react-native';

export const sharing = {
  async shareText({title, message}) {
    // An email's subject comes from `title` on Android and from `subject` on iOS.
    await Share.share({title, message}, {subject: title});
  },
};
