import {useCallPractice} from '../booking/useCallPractice';
import {VisitSummary} from '../booking/VisitSummary';
import {
  Button,
  Card,
  Detail,
  hasQueryFailed,
  Notice,
  QueryState,
  Row,
  Screen,
  SkeletonList,
  StatusBadge,
  Text,
} from '../components';
import {getDateInZone, getToday} from '../utilities/DateTime';
import {capitalizeText} from '../utilities/Formatting';
import {formatDayDistance} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {useWaitlistEntries} from '../waitlist/useWaitlist';
import {EarlierTimePrompt, WaitlistOffers, WaitlistStatus} from '../waitlist/WaitlistCards';
import {useCalendarAction} from './calendar/useCalendarAction';
import {useAppointmentQuery} from './queries';
import {useAppointmentActions} from './useAppointmentActions';
import {useAttendanceAction} from './useAttendanceAction';

function isUpcoming({status, endAt}) {
  return status === 'booked' && Date.parse(endAt) > Date.now();
}

function Details({appointment}) {
  const {timeZone} = useSession();
  const calendarProps = useCalendarAction(appointment);
  const callProps = useCallPractice();
  const entries = useWaitlistEntries(appointment.patientId)?.filter(
    ({appointmentId}) => appointmentId === appointment.id,
  );
  const {startAt, status, reason, confirmedAt, canCancel} = appointment;
  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="title" role="heading" aria-level={2}>
          {capitalizeText(formatDayDistance(getDateInZone(startAt, timeZone), getToday(timeZone)))}
        </Text>
        <StatusBadge status={status} showIcon />
      </Row>
      {isUpcoming(appointment) && !canCancel && (
        <Notice message="It’s too close to this visit to change it in the app. Contact the practice to move or cancel it." />
      )}
      {isUpcoming(appointment) && confirmedAt && <Notice tone="success" message="Confirmed. See you then." />}
      <WaitlistOffers entries={entries} />
      <VisitSummary visit={appointment} />
      {reason ? (
        <Card>
          <Detail label="Reason for the visit">{reason}</Detail>
        </Card>
      ) : null}
      <WaitlistStatus entries={entries} />
      <EarlierTimePrompt appointment={appointment} entries={entries} />
      {isUpcoming(appointment) && calendarProps && <Button variant="tonal" {...calendarProps} />}
      {callProps && <Button variant="tonal" {...callProps} />}
    </>
  );
}

function ChangeButtons({appointment}) {
  const {rescheduleProps, cancelProps} = useAppointmentActions(appointment);
  const attendanceProps = useAttendanceAction(appointment);
  return (
    <>
      {attendanceProps && <Button {...attendanceProps} />}
      <Button variant={attendanceProps ? 'tonal' : 'primary'} {...rescheduleProps} />
      <Button variant="destructive" {...cancelProps} label="Cancel appointment" />
    </>
  );
}

export function AppointmentDetailsScreen({navigation, route}) {
  const query = useAppointmentQuery(route.params.appointmentId);
  const appointment = hasQueryFailed(query) ? undefined : query.currentData;
  const {choosePatient} = useSession();

  function openBooking() {
    const {patientId, serviceId, optometristId} = appointment;
    choosePatient(patientId);
    navigation.navigate('Book', {serviceId, optometristId});
  }

  function renderFooter() {
    if (!appointment || appointment.status === 'checked_in') {
      return null;
    }
    if (isUpcoming(appointment)) {
      return <ChangeButtons appointment={appointment} />;
    }
    return <Button label="Book again" requiresConnection onPress={openBooking} />;
  }

  return (
    <Screen title="Appointment" footer={renderFooter()} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SkeletonList rowCount={4} hasAvatar />}>
        {() => <Details appointment={appointment} />}
      </QueryState>
    </Screen>
  );
}
