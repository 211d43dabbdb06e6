import {useGetDueVisitQuery} from '../api/generatedApi';
import {useRefetchOnFocus} from '../api/useRefetchOnFocus';
import {
  Button,
  Card,
  Column,
  DateBlock,
  EmptyState,
  ListRow,
  PagedList,
  SkeletonCard,
  SkeletonList,
  StatusBadge,
} from '../components';
import {PatientScreen} from '../family/PatientScreen';
import {DueVisitCard} from '../recalls/DueVisitCard';
import {formatTime, getDateInZone} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {formatDateAs} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {useDependant, usePatientId} from '../utilities/usePatientId';
import {useWaitlistEntries} from '../waitlist/useWaitlist';
import {EarlierTimePrompt, WaitlistOffers, WaitlistStatus} from '../waitlist/WaitlistCards';
import {NextVisitCard} from './NextVisitCard';
import {useAppointmentLists} from './queries';

const SECTIONS = {later: 'Later', cancelled: 'Cancelled', past: 'Past'};

function AppointmentRow({appointment, section, onPress}) {
  const {timeZone} = useSession();
  const {startAt, status, serviceName, optometristName} = appointment;
  const date = getDateInZone(startAt, timeZone);
  const when = section === SECTIONS.past ? formatDateAs(date, 'YYYY') : formatTime(startAt, timeZone);
  return (
    <ListRow
      leading={<DateBlock date={date} />}
      title={serviceName}
      subtitle={joinDetails(when, optometristName)}
      trailing={status !== 'booked' && <StatusBadge status={status} />}
      onPress={onPress}
    />
  );
}

function buildRows(upcoming, past) {
  const now = Date.now();
  // The two lists refetch separately, so one that was just cancelled can be in both for a moment.
  const pastOnly = past.filter(({id}) => !upcoming.some((appointment) => appointment.id === id));
  const isCancelledAhead = ({status, startAt}) => status === 'cancelled' && Date.parse(startAt) > now;
  return [
    ...upcoming.slice(1).map((appointment) => ({appointment, section: SECTIONS.later})),
    ...pastOnly.map((appointment) => ({
      appointment,
      section: isCancelledAhead(appointment) ? SECTIONS.cancelled : SECTIONS.past,
    })),
  ];
}

function ListSkeleton({hasNextVisit}) {
  return (
    <Column>
      {hasNextVisit && <SkeletonCard />}
      <SkeletonList rowCount={3} hasAvatar />
    </Column>
  );
}

export function MyAppointmentsScreen({navigation, route}) {
  const {practice} = useSession();
  const patientId = usePatientId();
  const dependant = useDependant(patientId);
  const dueDate = useGetDueVisitQuery({patientId}, {skip: !patientId}).currentData?.dueDate;
  const waitlistEntries = useWaitlistEntries(patientId);
  const {upcomingQuery, pastQuery} = useAppointmentLists();
  useRefetchOnFocus(upcomingQuery);

  // One list pages through the upcoming visits and then through the past ones.
  const upcoming = upcomingQuery.currentData?.results;
  const isUpcomingComplete = upcomingQuery.currentData?.next === null;
  const past = isUpcomingComplete ? pastQuery.currentData?.results : [];
  const nextVisit = upcoming?.[0];
  const bookedVisit = upcoming?.find(({id}) => id === route.params?.bookedAppointmentId);
  const isEmpty = upcoming?.length === 0 && past?.length === 0 && !dueDate;

  const openDetails = ({id}) => navigation.navigate('AppointmentDetails', {appointmentId: id});
  const bookAction = {
    label: 'Book an appointment',
    icon: 'plus',
    requiresConnection: true,
    onPress: () => navigation.navigate('Book'),
  };

  function renderNextVisit() {
    if (nextVisit) {
      return <NextVisitCard key={nextVisit.id} appointment={nextVisit} onPress={() => openDetails(nextVisit)} />;
    }
    if (dueDate) {
      return <DueVisitCard dueDate={dueDate} />;
    }
    return (
      past?.length > 0 && (
        <Card padded={false}>
          <EmptyState
            compact
            icon="calendar-outline"
            title="No upcoming visits"
            message="Book one when you’re ready."
          />
        </Card>
      )
    );
  }

  return (
    <PatientScreen
      eyebrow={practice.name}
      title={dependant ? 'Appointments' : 'My appointments'}
      scroll={false}
      footer={!isEmpty && <Button {...bookAction} />}
    >
      <PagedList
        query={isUpcomingComplete ? pastQuery : upcomingQuery}
        items={buildRows(upcoming ?? [], past ?? [])}
        keyExtractor={({appointment}) => appointment.id}
        getSectionTitle={({section}) => section}
        renderItem={(row) => <AppointmentRow {...row} onPress={() => openDetails(row.appointment)} />}
        onRefresh={() => Promise.all([upcomingQuery.refetch(), pastQuery.refetch()])}
        header={
          upcoming && (
            <>
              <WaitlistOffers entries={waitlistEntries} />
              {renderNextVisit()}
              {bookedVisit && <EarlierTimePrompt appointment={bookedVisit} entries={waitlistEntries} />}
              <WaitlistStatus entries={waitlistEntries} />
            </>
          )
        }
        skeleton={<ListSkeleton hasNextVisit={!upcoming} />}
        empty={
          isEmpty && (
            <EmptyState
              icon="calendar-outline"
              title={`No appointments yet — book ${dependant ? 'their' : 'your'} first exam`}
              action={bookAction}
            />
          )
        }
      />
    </PatientScreen>
  );
}
