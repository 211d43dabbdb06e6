// Hermes has no Web Crypto API. This import defines `crypto.getRandomValues` on the platform's secure generator.
import 'react-native-get-random-values';

export const random = {
  getBytes: (byteCount) => global.crypto.getRandomValues(new Uint8Array(byteCount)),
};
