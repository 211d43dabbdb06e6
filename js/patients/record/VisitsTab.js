import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {createPagedQuery} from '../../api/pagedQuery';
import {Button, DateBlock, EmptyState, ListRow, PagedList, StatusBadge} from '../../components';
import {AppointmentSheet} from '../../schedule/AppointmentSheet';
import {formatTime, getDateInZone} from '../../utilities/DateTime';
import {joinDetails} from '../../utilities/Formatting';
import {formatDateAs} from '../../utilities/PlainDate';
import {useSession} from '../../utilities/SessionContext';

const useAppointmentPages = createPagedQuery('listAppointments');

export function VisitsTab({patient, header}) {
  const {timeZone} = useSession();
  const query = useAppointmentPages({patientId: patient.id});
  const [selectedId, setSelectedId] = useState(null);
  const selectedAppointment = query.currentData?.results.find(({id}) => id === selectedId);
  const getDate = (appointment) => getDateInZone(appointment.startAt, timeZone);

  return (
    <>
      <PagedList
        query={query}
        header={header}
        getSectionTitle={(appointment) => formatDateAs(getDate(appointment), 'YYYY')}
        renderItem={(appointment) => (
          <ListRow
            leading={<DateBlock date={getDate(appointment)} />}
            title={appointment.serviceName}
            subtitle={joinDetails(formatTime(appointment.startAt, timeZone), appointment.optometristName)}
            onPress={() => setSelectedId(appointment.id)}
            chip={<StatusBadge status={appointment.status} showIcon />}
          />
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
      {selectedAppointment && (
        <AppointmentSheet
          appointment={selectedAppointment}
          showRecordLink={false}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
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
