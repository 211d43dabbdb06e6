import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useGetNotificationStateQuery} from '../api/generatedApi';
import {useDevice} from '../utilities/DeviceContext';
import {useSession} from '../utilities/SessionContext';
import {synchronizeNotifications} from './synchronization';

function openTarget(navigation, {messageId, appointmentId, recallId, offerId, patientId}) {
  if (messageId) {
    navigation.navigate('Message', {messageId, patientId});
  } else if (appointmentId) {
    navigation.navigate('AppointmentDetails', {appointmentId});
  } else if (recallId || offerId) {
    navigation.navigate('Tabs', {screen: 'AppointmentsTab'}, {pop: true});
  }
}

/** A message or an appointment opens above a booking in progress, which must stay for the same person. */
function returnsToBooking(navigation, {messageId, appointmentId}) {
  return Boolean(messageId || appointmentId) && navigation.getState()?.routes.some(({name}) => name === 'Book');
}

export function NotificationSynchronizer() {
  const device = useDevice();
  const navigation = useNavigation();
  const {dependants, choosePatient} = useSession();
  const {currentData: state, fulfilledTimeStamp} = useGetNotificationStateQuery();

  // An unchanged response still counts, since the system may have dropped a scheduled notification.
  useEffect(() => {
    if (state && fulfilledTimeStamp) {
      synchronizeNotifications(device, state, dependants);
    }
  }, [device, state, dependants, fulfilledTimeStamp]);

  useEffect(
    () =>
      device.notifications.subscribeToTaps(({data}) => {
        if (data.patientId && !returnsToBooking(navigation, data)) {
          choosePatient(data.patientId);
        }
        openTarget(navigation, data);
      }),
    [device, navigation, choosePatient],
  );

  return null;
}
