import {useSnackbar} from '../components';
import {useDevice} from '../utilities/DeviceContext';
import {useSession} from '../utilities/SessionContext';

/** Returns the props of a Button that dials the practice, or undefined if the practice has no phone number. */
export function useCallPractice() {
  const {practice} = useSession();
  const device = useDevice();
  const showSnackbar = useSnackbar();

  async function dialPractice() {
    if (!(await device.phone.dial(practice.phone))) {
      showSnackbar(`This device can’t make calls. The number is ${practice.phone}.`);
    }
  }

  return practice.phone ? {label: 'Call the practice', icon: 'phone-outline', onPress: dialPractice} : undefined;
}
