import {useClearConfirmationMutation, useConfirmAttendanceMutation} from '../api/generatedApi';
import {Button, CallButton, ListRow, Row, useMutationFeedback} from '../components';
import {getCallContact} from '../patients/callContact';

/** A row with the patient's phone number, and the buttons to call and to record or undo their confirmation. */
export function AttendanceRow({visit, detail, ...rowProps}) {
  const runMutation = useMutationFeedback();
  const [confirmAttendance] = useConfirmAttendanceMutation();
  const [clearConfirmation] = useClearConfirmationMutation();
  const {id: appointmentId, startAt, patientName, confirmedAt} = visit;
  const contact = getCallContact(visit);

  const saveConfirmation = () =>
    runMutation(confirmAttendance({appointmentId, confirmationRequest: {startAt}}), `${patientName} is confirmed`);
  const undoConfirmation = () => runMutation(clearConfirmation({appointmentId}), 'Marked as not confirmed');

  const buttonProps = confirmedAt
    ? {label: 'Undo', 'aria-label': `Mark ${patientName} as not confirmed`, onPress: undoConfirmation}
    : {label: 'Confirm', 'aria-label': `Confirm ${patientName}`, onPress: saveConfirmation};
  return (
    <ListRow
      subtitle={[detail, contact.label || 'No phone number'].filter(Boolean).join('\n')}
      trailing={
        <Row gap="sm">
          <CallButton {...contact} />
          <Button compact variant="tonal" requiresConnection {...buttonProps} />
        </Row>
      }
      {...rowProps}
    />
  );
}
