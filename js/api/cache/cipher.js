import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {bytesToHex, hexToBytes, utf8ToBytes} from '@noble/ciphers/utils.js';

export const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 24;
const CHUNK_BYTE_COUNT = 8192;

// Hermes has no TextDecoder. JSON restricted to ASCII decodes with one character for each byte.
function stringifyAsAscii(value) {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function decodeAscii(bytes) {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    text += String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return text;
}

/** Encrypts JSON values to hex. `storageKey` is authenticated, so a record decrypts only under its own key. */
export function createCipher(key, random) {
  return {
    encrypt(storageKey, value) {
      const nonce = random.getBytes(NONCE_BYTE_COUNT);
      const plaintext = utf8ToBytes(stringifyAsAscii(value));
      return bytesToHex(nonce) + bytesToHex(xchacha20poly1305(key, nonce, utf8ToBytes(storageKey)).encrypt(plaintext));
    },
    decrypt(storageKey, hex) {
      const bytes = hexToBytes(hex);
      const cipher = xchacha20poly1305(key, bytes.subarray(0, NONCE_BYTE_COUNT), utf8ToBytes(storageKey));
      return JSON.parse(decodeAscii(cipher.decrypt(bytes.subarray(NONCE_BYTE_COUNT))));
    },
  };
}
