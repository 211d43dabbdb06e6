import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useGetNextExamQuery} from '../api/generatedApi';
import {Avatar, Button, Column, ListRow, Notice, Sheet, StatusBadge, Text, TileGrid} from '../components';
import {NextExamSheet} from '../recalls/NextExamSheet';
import {getDateInZone, getToday} from '../utilities/DateTime';
import {joinDetails} from '../utilities/Formatting';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {getAttendance} from './attendance';
import {AttendanceRow} from './AttendanceRow';
import {ReassignSheet} from './ReassignSheet';
import {useStatusChange} from './useAppointmentChanges';
import {formatVisitTime} from './visitText';

const NOTICE_STATES = {
  unread: {tone: 'warning', message: 'The patient hasn’t read about this change yet. Consider calling.'},
  read: {tone: 'success', message: 'The patient has read about this change.'},
};

function VisitSummary({appointment}) {
  const {timeZone} = useSession();
  const {patientName, optometristName, serviceName, reason, status, noticeStatus} = appointment;
  const attendance = getAttendance(appointment);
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
      {attendance && <AttendanceRow visit={appointment} title={attendance.label} />}
      {noticeStatus ? <Notice {...NOTICE_STATES[noticeStatus]} /> : null}
    </>
  );
}

/** What staff can do with `appointment`, a row of `listAppointments`. The server's `nextStatuses` decide the offers. */
export function AppointmentSheet({appointment, onClose, showRecordLink = true}) {
  const navigation = useNavigation();
  const changeStatus = useStatusChange();
  const [isProposingRecall, setIsProposingRecall] = useState(false);
  const [isReassigning, setIsReassigning] = useState(false);
  const {id: appointmentId, patientId, status, nextStatuses, canReschedule} = appointment;
  const {currentData: nextExam} = useGetNextExamQuery({patientId}, {skip: !nextStatuses.includes('completed')});

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  function renderStatusButton(nextStatus, props) {
    async function saveStatus() {
      if (await changeStatus(appointment, nextStatus)) {
        // If the next exam could not be loaded, asking is safer than losing the recall.
        const needsRecall = nextStatus === 'completed' && (nextExam?.needsDate ?? true);
        return needsRecall ? setIsProposingRecall(true) : onClose();
      }
    }
    return nextStatuses.includes(nextStatus) && <Button requiresConnection onPress={saveStatus} {...props} />;
  }

  if (isProposingRecall) {
    return <NextExamSheet {...{patientId, appointmentId, onClose}} patientName={appointment.patientName} />;
  }
  if (isReassigning) {
    return <ReassignSheet appointment={appointment} onReassign={onClose} onClose={() => setIsReassigning(false)} />;
  }
  return (
    <Sheet label={`Visit of ${appointment.patientName}`} onClose={onClose}>
      <VisitSummary appointment={appointment} />
      {renderStatusButton('checked_in', {label: 'Check in', icon: 'login'})}
      {status === 'checked_in' && (
        <Button
          label="New exam"
          icon="plus"
          requiresConnection
          onPress={() => openScreen('ExamForm', {patientId, appointmentId})}
        />
      )}
      <TileGrid columns={canReschedule ? 2 : 1} minTileWidth={130}>
        {renderStatusButton('completed', {label: 'Complete', variant: 'tonal'})}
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
        {canReschedule && (
          <Button variant="tonal" label="Reassign" requiresConnection onPress={() => setIsReassigning(true)} />
        )}
        {renderStatusButton('no_show', {label: 'No-show', variant: 'tonal'})}
      </TileGrid>
      {renderStatusButton('cancelled', {label: 'Cancel appointment', variant: 'destructive'})}
    </Sheet>
  );
}
