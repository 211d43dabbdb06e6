import {useDialer} from '../components';
import {useSession} from '../utilities/SessionContext';

/** Returns the props of a Button that dials the practice, or undefined if the practice has no phone number. */
export function useCallPractice() {
  const {practice} = useSession();
  const dialNumber = useDialer();

  return practice.phone
    ? {label: 'Call the practice', icon: 'phone-outline', onPress: () => dialNumber(practice.phone)}
    : undefined;
}
