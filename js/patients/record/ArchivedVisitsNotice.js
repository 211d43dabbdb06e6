import {useListAppointmentsQuery} from '../../api/generatedApi';
import {Notice} from '../../components';
import {formatCount} from '../../utilities/Formatting';

/** Archiving cancels nothing, so an archived patient's visits hold their slots until staff cancel them. */
export function ArchivedVisitsNotice({patientId, onShowVisits}) {
  const visitCount = useListAppointmentsQuery({patientId, period: 'upcoming'}).currentData?.results.length;
  if (!visitCount) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="calendar-alert"
      message={`${formatCount(visitCount, 'visit')} still booked`}
      action={{label: 'Review', onPress: onShowVisits}}
    />
  );
}
