import {useEffect} from 'react';
import {useGetAppointmentQuery} from '../../api/generatedApi';
import {useSnackbar} from '../../components';
import {useDevice} from '../../utilities/DeviceContext';
import {useSession} from '../../utilities/SessionContext';
import {useDependant} from '../../utilities/usePatientId';
import {synchronizeEvent} from './calendarEvents';
import {useCalendarState} from './calendarStore';

function EventSynchronizer({appointmentId}) {
  const device = useDevice();
  const {practice} = useSession();
  const showSnackbar = useSnackbar();
  const {currentData, error, fulfilledTimeStamp} = useGetAppointmentQuery({appointmentId});
  const appointment = error?.status === 404 ? null : currentData;
  const dependant = useDependant(appointment?.patientId);

  // `fulfilledTimeStamp` makes each refetch retry an update that failed or lacked permission.
  useEffect(() => {
    if (appointment !== undefined) {
      synchronizeEvent(device, {appointmentId, appointment, practice, dependant}).catch(() =>
        showSnackbar('Couldn’t update a visit in your calendar.', {tone: 'error'}),
      );
    }
  }, [device, appointmentId, appointment, practice, dependant, showSnackbar, fulfilledTimeStamp]);

  return null;
}

/** Keeps the events that the patient added to their calendar in step with the appointments, whoever changes them. */
export function CalendarSynchronizer() {
  const {links} = useCalendarState();
  return Object.keys(links).map((appointmentId) => (
    <EventSynchronizer key={appointmentId} appointmentId={appointmentId} />
  ));
}
