import {useConfirmAttendanceMutation} from '../api/generatedApi';
import {useMutationFeedback} from '../components';

/** Returns the props of the "I’ll be there" Button, or undefined if `appointment` cannot be confirmed now. */
export function useAttendanceAction({id: appointmentId, startAt, canConfirm}) {
  const runMutation = useMutationFeedback();
  const [confirmAttendance] = useConfirmAttendanceMutation();
  const onPress = () =>
    runMutation(confirmAttendance({appointmentId, confirmationRequest: {startAt}}), 'Thanks, see you then');

  return canConfirm ? {label: 'I’ll be there', icon: 'check', requiresConnection: true, onPress} : undefined;
}
