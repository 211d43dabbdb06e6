import {formatPhoneNumber} from '../utilities/PhoneNumbers';

/**
 * Returns whom staff call about a visit, recall or waitlist entry: the patient, or else their guardian. The result is
 * `{name, phoneNumber, label}`, where `label` is the number to show. The last two are empty without one.
 */
export function getCallContact({patientName, patientPhone = '', guardianContact}) {
  if (!guardianContact) {
    return {name: patientName, phoneNumber: patientPhone, label: formatPhoneNumber(patientPhone)};
  }
  const {name, phone} = guardianContact;
  return {name, phoneNumber: phone, label: `Guardian: ${name}\n${formatPhoneNumber(phone)}`};
}
