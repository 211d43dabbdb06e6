import {useNavigation} from '@react-navigation/native';
import {createPagedQuery} from '../../api/pagedQuery';
import {Button, DateBlock, EmptyState, ListRow, PagedList, Row, StatusBadge} from '../../components';
import {formatTime, getDateInZone} from '../../utilities/DateTime';
import {joinDetails} from '../../utilities/Formatting';
import {formatDateAs} from '../../utilities/PlainDate';
import {useSession} from '../../utilities/SessionContext';

const useAppointmentPages = createPagedQuery('listAppointments');

export function VisitsTab({patient, header}) {
  const {timeZone} = useSession();
  const query = useAppointmentPages({patientId: patient.id});
  const getDate = (appointment) => getDateInZone(appointment.startAt, timeZone);

  return (
    <PagedList
      query={query}
      header={header}
      getSectionTitle={(appointment) => formatDateAs(getDate(appointment), 'YYYY')}
      renderItem={(appointment) => (
        <ListRow
          leading={<DateBlock date={getDate(appointment)} />}
          title={appointment.serviceName}
          subtitle={joinDetails(formatTime(appointment.startAt, timeZone), appointment.optometristName)}
        >
          <Row wrap>
            <StatusBadge status={appointment.status} showIcon />
          </Row>
        </ListRow>
      )}
      empty={
        <EmptyState
          compact
          icon="calendar-blank-outline"
          title="No visits yet"
          message="Booked and past visits are listed here."
        />
      }
    />
  );
}

export function BookVisitButton({patient}) {
  const navigation = useNavigation();
  return (
    <Button
      icon="calendar-plus"
      label="Book a visit"
      requiresConnection
      disabled={patient.archived}
      onPress={() => navigation.navigate('StaffBooking', {patientId: patient.id})}
    />
  );
}
