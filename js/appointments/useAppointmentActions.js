import {useNavigation} from '@react-navigation/native';
import {useUpdateAppointmentMutation} from '../api/generatedApi';
import {useCallPractice} from '../booking/useCallPractice';
import {useConfirm, useSnackbar} from '../components';
import {formatDateTime} from '../utilities/DateTime';
import {formatPhoneNumber} from '../utilities/PhoneNumbers';
import {useSession} from '../utilities/SessionContext';

/** Returns a function that tells the patient that the cutoff has passed and offers to call the practice. */
export function useCutoffDialog() {
  const {practice} = useSession();
  const confirm = useConfirm();
  const callAction = useCallPractice();

  return async function showCutoffDialog() {
    const request = callAction
      ? `Call ${practice.name} on ${formatPhoneNumber(practice.phone)}`
      : `Get in touch with ${practice.name}`;
    const isConfirmed = await confirm({
      title: 'Please contact the practice',
      message: `It’s too close to this visit to change it in the app. ${request} to move or cancel it.`,
      confirmLabel: callAction?.label ?? 'OK',
      cancelLabel: callAction ? 'Not now' : null,
    });
    if (isConfirmed) {
      await callAction?.onPress();
    }
  };
}

/** Returns the Button props of a patient's two changes to a booked `appointment`. */
export function useAppointmentActions(appointment) {
  const navigation = useNavigation();
  const {timeZone} = useSession();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const showCutoffDialog = useCutoffDialog();
  const [updateAppointment, {isLoading}] = useUpdateAppointmentMutation();
  const {id: appointmentId, startAt, optometristName, canCancel, canReschedule} = appointment;

  async function cancelAppointment() {
    const isConfirmed = await confirm({
      title: 'Cancel this appointment?',
      message: `${formatDateTime(startAt, timeZone)} with ${optometristName}. The time will be offered to other patients.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep appointment',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const {error} = await updateAppointment({appointmentId, patchedAppointmentChangeRequest: {status: 'cancelled'}});
    if (!error) {
      showSnackbar('Appointment cancelled');
    } else if (error.code === 'cutoff_passed') {
      showCutoffDialog();
    } else {
      showSnackbar(error.message, {tone: 'error'});
    }
  }

  // The handlers return no promise: a button would show as busy for as long as its dialog is open.
  function handleCancel() {
    (canCancel ? cancelAppointment : showCutoffDialog)();
  }

  function handleReschedule() {
    if (canReschedule) {
      navigation.navigate('Reschedule', {appointmentId});
    } else {
      showCutoffDialog();
    }
  }

  return {
    rescheduleProps: {label: 'Reschedule', requiresConnection: true, disabled: isLoading, onPress: handleReschedule},
    cancelProps: {label: 'Cancel', requiresConnection: true, busy: isLoading, onPress: handleCancel},
  };
}
