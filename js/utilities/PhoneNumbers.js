// Country calling codes (ITU-T E.164) have three digits, except for these of one and two.
const COUNTRY_CODE = /\+(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;
const PHONE_NUMBER = new RegExp(`^(${COUNTRY_CODE.source})?(\\d{6,})$`);
const NO_BREAK_SPACE = '\u00a0';

function splitDigits(digits) {
  if (digits.length === 0) {
    return [];
  }
  const size = digits.length % 3 === 0 ? 3 : 4;
  return [...splitDigits(digits.slice(0, -size)), digits.slice(-size)];
}

/**
 * Groups a stored phone number in threes and fours for reading: '+1 207 555 0100'. It applies no national convention,
 * since a number without a country code names no country. Any other text is returned unchanged.
 */
export function formatPhoneNumber(phoneNumber) {
  const match = PHONE_NUMBER.exec(phoneNumber);
  if (!match) {
    return phoneNumber;
  }
  const [, countryCode, digits] = match;
  return [countryCode, ...splitDigits(digits)].filter(Boolean).join(NO_BREAK_SPACE);
}
