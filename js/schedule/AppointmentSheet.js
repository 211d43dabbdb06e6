import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useListExamsQuery} from '../api/generatedApi';
import {Avatar, Button, CallButton, Column, ListRow, Notice, Sheet, StatusBadge, Text, TileGrid} from '../components';
import {getCallContact} from '../patients/callContact';
import {getDateInZone, getToday} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {getAttendance} from './attendance';
import {AttendanceRow} from './AttendanceRow';
import {ReassignSheet} from './ReassignSheet';
import {useStatusChange} from './useAppointmentChanges';
import {useHasColleague} from './useHasColleague';
import {useVisitCompletion} from './useVisitCompletion';
import {formatVisitTime} from './visitText';

const NOTICE_STATES = {
  unread: {tone: 'warning', message: 'The patient hasn’t read about this change yet. Consider calling.'},
  read: {tone: 'success', message: 'The patient has read about this change.'},
};

/** What staff need to reach a patient who has not come: before the visit, when they are late, or once it is cancelled. */
function ContactDetails({appointment}) {
  const {status, noticeStatus} = appointment;
  const attendance = getAttendance(appointment);
  const contact = getCallContact(appointment);
  if (status === 'checked_in' || status === 'completed') {
    return null;
  }
  return (
    <>
      {attendance ? (
        <AttendanceRow visit={appointment} title={attendance.label} />
      ) : (
        <ListRow title="Phone" subtitle={contact.label || 'No phone number'} trailing={<CallButton {...contact} />} />
      )}
      {noticeStatus ? <Notice {...NOTICE_STATES[noticeStatus]} /> : null}
    </>
  );
}

function VisitSummary({appointment}) {
  const {timeZone} = useSession();
  const {patientName, optometristName, serviceName, reason, status} = appointment;
  const date = getDateInZone(appointment.startAt, timeZone);
  return (
    <>
      <ListRow
        leading={<Avatar name={patientName} />}
        title={patientName}
        subtitle={joinDetails(date !== getToday(timeZone) && formatDate(date), formatVisitTime(appointment, timeZone))}
        trailing={<StatusBadge status={status} />}
      />
      <Column gap="none">
        <Text variant="bodyStrong">{serviceName}</Text>
        <Text color="textSecondary">with {optometristName}</Text>
        {reason ? <Text color="textSecondary">“{reason}”</Text> : null}
      </Column>
    </>
  );
}

/** Returns the exam that was recorded during a checked-in visit, if there is one. */
function useVisitExam({id, patientId, status}) {
  const {currentData: exams} = useListExamsQuery({patientId}, {skip: status !== 'checked_in'});
  return exams?.results.find(({appointmentId, enteredInErrorAt}) => appointmentId === id && !enteredInErrorAt);
}

/** What staff can do with `appointment`, a row of `listAppointments`. The server's `nextStatuses` decide the offers. */
export function AppointmentSheet({appointment, onClose, showRecordLink = true}) {
  const navigation = useNavigation();
  const changeStatus = useStatusChange();
  const {canComplete, completeVisit, recallSheet} = useVisitCompletion(appointment, onClose);
  const exam = useVisitExam(appointment);
  const hasColleague = useHasColleague(appointment.optometristId);
  const [isReassigning, setIsReassigning] = useState(false);
  const {id: appointmentId, patientId, status, nextStatuses, canReschedule} = appointment;

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  function renderStatusButton(nextStatus, props) {
    async function saveStatus() {
      if (await changeStatus(appointment, nextStatus)) {
        onClose();
      }
    }
    return nextStatuses.includes(nextStatus) && <Button requiresConnection onPress={saveStatus} {...props} />;
  }

  if (recallSheet) {
    return recallSheet;
  }
  if (isReassigning) {
    return <ReassignSheet appointment={appointment} onReassign={onClose} onClose={() => setIsReassigning(false)} />;
  }
  return (
    <Sheet label={`Visit of ${appointment.patientName}`} onClose={onClose}>
      <VisitSummary appointment={appointment} />
      <ContactDetails appointment={appointment} />
      {renderStatusButton('checked_in', {label: 'Check in', icon: 'login'})}
      {canComplete && exam && <Button label="Complete" icon="check" requiresConnection onPress={completeVisit} />}
      {status === 'checked_in' && !exam && (
        <Button
          label="New exam"
          icon="plus"
          requiresConnection
          onPress={() => openScreen('ExamForm', {patientId, appointmentId})}
        />
      )}
      <TileGrid columns={canReschedule ? 2 : 1} minTileWidth={130}>
        {canComplete && !exam && <Button variant="tonal" label="Complete" requiresConnection onPress={completeVisit} />}
        {exam && (
          <Button variant="tonal" label="Open exam" onPress={() => openScreen('ExamDetails', {examId: exam.id})} />
        )}
        {showRecordLink && (
          <Button variant="tonal" label="Open record" onPress={() => openScreen('PatientRecord', {patientId})} />
        )}
        {canReschedule && (
          <Button
            variant="tonal"
            label="Move"
            requiresConnection
            onPress={() => openScreen('MoveAppointment', {appointmentId, appointment})}
          />
        )}
        {canReschedule && hasColleague && (
          <Button variant="tonal" label="Reassign" requiresConnection onPress={() => setIsReassigning(true)} />
        )}
        {renderStatusButton('no_show', {label: 'No-show', variant: 'tonal'})}
      </TileGrid>
      {renderStatusButton('cancelled', {label: 'Cancel appointment', variant: 'destructive'})}
    </Sheet>
  );
}
