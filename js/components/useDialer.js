import {useDevice} from '../utilities/DeviceContext';
import {formatPhoneNumber} from '../utilities/PhoneNumbers';
import {useSnackbar} from './Snackbar';

/** Returns a function that dials a phone number, or shows it on a device that cannot make calls. */
export function useDialer() {
  const device = useDevice();
  const showSnackbar = useSnackbar();
  return async function dialNumber(phoneNumber) {
    if (!(await device.phone.dial(phoneNumber))) {
      showSnackbar(`This device can’t make calls. The number is ${formatPhoneNumber(phoneNumber)}.`);
    }
  };
}
