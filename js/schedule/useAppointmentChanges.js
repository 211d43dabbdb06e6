import {useUpdateAppointmentMutation} from '../api/generatedApi';
import {useConfirm, useMutationFeedback} from '../components';
import {formatDateTime} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';

const STATUS_CHANGES = {
  checked_in: {outcome: 'Checked in'},
  completed: {outcome: 'Visit completed', question: {title: 'Complete this visit?', confirmLabel: 'Complete visit'}},
  no_show: {
    outcome: 'Marked as a no-show',
    question: {title: 'Mark as a no-show?', confirmLabel: 'Mark no-show', destructive: true},
  },
  cancelled: {
    outcome: 'Appointment cancelled',
    question: {title: 'Cancel this appointment?', confirmLabel: 'Yes, cancel it', destructive: true},
  },
};

/** Returns `changeStatus(appointment, status)`, which asks before a final status and resolves to true once saved. */
export function useStatusChange() {
  const {timeZone} = useSession();
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();
  const [updateAppointment] = useUpdateAppointmentMutation();

  return async function changeStatus({id, patientName, startAt}, status) {
    const {question, outcome} = STATUS_CHANGES[status];
    const message = `${patientName}, ${formatDateTime(startAt, timeZone)}. This can’t be undone.`;
    if (question && !(await confirm({...question, message, cancelLabel: 'Go back'}))) {
      return false;
    }
    const request = updateAppointment({appointmentId: id, patchedAppointmentChangeRequest: {status}});
    const {error} = await runMutation(request, outcome);
    return !error;
  };
}

/**
 * Returns `submitVisit(send)`, where `send(extraFields)` books or moves a visit. On an `outside_hours` error it asks
 * for confirmation and sends again. It resolves to the mutation's result, or to undefined if the user declines.
 */
export function useVisitSubmission() {
  const confirm = useConfirm();

  return async function submitVisit(send) {
    const result = await send({});
    if (result.error?.code !== 'outside_hours') {
      return result;
    }
    const isConfirmed = await confirm({
      title: 'Book outside working hours?',
      message: result.error.message,
      confirmLabel: 'Book anyway',
      cancelLabel: 'Go back',
    });
    return isConfirmed ? send({allowOutsideHours: true}) : undefined;
  };
}
