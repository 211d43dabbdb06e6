import {useGetAppointmentQuery} from '../api/generatedApi';
import {createPagedQuery} from '../api/pagedQuery';
import {usePatientId} from '../utilities/usePatientId';

const useAppointmentPages = createPagedQuery('listAppointments');

export function useAppointmentLists(options) {
  const patientId = usePatientId() ?? undefined;
  return {
    upcomingQuery: useAppointmentPages({patientId, period: 'upcoming'}, options),
    pastQuery: useAppointmentPages({patientId, period: 'past'}, options),
  };
}

/** Until the appointment has loaded, its row in My appointments stands in, so it opens at once and also offline. */
export function useAppointmentQuery(appointmentId) {
  const query = useGetAppointmentQuery({appointmentId});
  const {upcomingQuery, pastQuery} = useAppointmentLists({refetchOnMountOrArgChange: false});
  const listedAppointment = [upcomingQuery, pastQuery]
    .flatMap(({currentData}) => currentData?.results ?? [])
    .find(({id}) => id === appointmentId);
  return {...query, currentData: query.currentData ?? listedAppointment};
}
