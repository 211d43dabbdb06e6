import {useState} from 'react';
import {useGetAppointmentQuery} from '../api/generatedApi';
import {createPagedQuery} from '../api/pagedQuery';
import {useRefetchOnFocus} from '../api/useRefetchOnFocus';
import {ActionMenu, Chip, EmptyState, ListRow, PagedList, Screen, SkeletonList, Text, useDialer} from '../components';
import {getCallContact} from '../patients/callContact';
import {formatDateTime, getDateInZone, getToday} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {formatMonthDay} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {useLeaveWaitlist} from './useWaitlist';
import {describeTimeRange} from './WaitlistCards';

const useWaitlistPages = createPagedQuery('listWaitlistEntries');

function EntryRow({entry, onPress}) {
  const {timeZone} = useSession();
  const offer = entry.offers.find(({isOpen}) => isOpen);
  return (
    <ListRow
      title={entry.patientName}
      chip={offer && <Chip tone="primary" label={`Offered ${formatDateTime(offer.startAt, timeZone)}`} />}
      onPress={onPress}
    >
      <Text variant="label" color="primary">
        {describeTimeRange(entry, timeZone)}
      </Text>
      <Text variant="secondary">{joinDetails(entry.serviceName, entry.optometristName ?? 'Any optometrist')}</Text>
      <Text variant="secondary">Waiting since {formatMonthDay(getDateInZone(entry.createdAt, timeZone))}</Text>
    </ListRow>
  );
}

function EntryMenu({entry, navigation, onClose}) {
  const {timeZone} = useSession();
  const dialNumber = useDialer();
  const leaveWaitlist = useLeaveWaitlist();
  const {patientId, patientName, appointmentId, serviceId, fromDate} = entry;
  const contact = getCallContact(entry);
  const date = fromDate > getToday(timeZone) ? fromDate : undefined;
  // The move screen needs the appointment before it can request slots.
  useGetAppointmentQuery({appointmentId}, {skip: !appointmentId});
  const removalDialog = {
    title: 'Remove from the waitlist?',
    message: `${patientName} will no longer hear about openings. Their appointments stay as they are.`,
    confirmLabel: 'Remove',
  };
  const actions = [
    contact.phoneNumber && {
      label: 'Call',
      subtitle: contact.label,
      icon: 'phone-outline',
      onPress: () => dialNumber(contact.phoneNumber),
    },
    {
      label: appointmentId ? 'Move their visit' : 'Book a visit',
      icon: 'calendar-outline',
      requiresConnection: true,
      onPress: () =>
        appointmentId
          ? navigation.navigate('MoveAppointment', {appointmentId})
          : navigation.navigate('StaffBooking', {patientId, serviceId, date}),
    },
    {label: 'Open record', icon: 'account-outline', onPress: () => navigation.navigate('PatientRecord', {patientId})},
    {
      label: 'Remove from the waitlist',
      icon: 'bell-off-outline',
      destructive: true,
      requiresConnection: true,
      onPress: () => leaveWaitlist(entry, removalDialog, 'Removed from the waitlist'),
    },
  ];
  return <ActionMenu visible title={patientName} actions={actions} onClose={onClose} />;
}

/** Who is waiting, for staff. */
export function WaitlistScreen({navigation}) {
  const query = useWaitlistPages({});
  useRefetchOnFocus(query);
  const [selectedEntry, setSelectedEntry] = useState(null);
  return (
    <Screen title="Waitlist" scroll={false}>
      <PagedList
        query={query}
        renderItem={(entry) => <EntryRow entry={entry} onPress={() => setSelectedEntry(entry)} />}
        header={
          query.currentData?.results.length > 0 && (
            <Text variant="secondary">When a time opens, those who have waited longest are told first.</Text>
          )
        }
        skeleton={<SkeletonList rowCount={5} hasAvatar={false} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title="Nobody is waiting"
            message="Patients join from their app, and are told when a cancellation or new hours open a time."
          />
        }
      />
      {selectedEntry && (
        <EntryMenu entry={selectedEntry} navigation={navigation} onClose={() => setSelectedEntry(null)} />
      )}
    </Screen>
  );
}
