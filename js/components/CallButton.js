import {IconButton} from './Button';
import {useDialer} from './useDialer';

/** Dials `phoneNumber`, and renders nothing without one. `name` is read by screen readers. */
export function CallButton({name, phoneNumber}) {
  const dialNumber = useDialer();
  if (!phoneNumber) {
    return null;
  }
  return (
    <IconButton variant="tonal" icon="phone-outline" label={`Call ${name}`} onPress={() => dialNumber(phoneNumber)} />
  );
}
