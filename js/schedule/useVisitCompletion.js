import {useState} from 'react';
import {useGetNextExamQuery} from '../api/generatedApi';
import {NextExamSheet} from '../recalls/NextExamSheet';
import {useStatusChange} from './useAppointmentChanges';

/**
 * `completeVisit()` completes `appointment` and then calls `onFinish`. If the patient has no next exam, `recallSheet`
 * asks for one first: render it.
 */
export function useVisitCompletion(appointment, onFinish) {
  const changeStatus = useStatusChange();
  const [isProposingRecall, setIsProposingRecall] = useState(false);
  const {id: appointmentId, patientId, patientName, nextStatuses} = appointment;
  const canComplete = nextStatuses.includes('completed');
  const {currentData: nextExam} = useGetNextExamQuery({patientId}, {skip: !canComplete});

  async function completeVisit() {
    if (await changeStatus(appointment, 'completed')) {
      // If the next exam could not be loaded, asking is safer than losing the recall.
      return (nextExam?.needsDate ?? true) ? setIsProposingRecall(true) : onFinish();
    }
  }

  const recallSheet = isProposingRecall && (
    <NextExamSheet {...{patientId, patientName, appointmentId}} onClose={onFinish} />
  );
  return {canComplete, completeVisit, recallSheet};
}
