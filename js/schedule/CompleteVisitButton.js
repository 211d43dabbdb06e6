import {useGetAppointmentQuery} from '../api/generatedApi';
import {Button} from '../components';
import {useVisitCompletion} from './useVisitCompletion';

function CompletionControls({appointment, onFinish}) {
  const {canComplete, completeVisit, recallSheet} = useVisitCompletion(appointment, onFinish);
  return (
    <>
      {canComplete && <Button variant="tonal" label="Complete the visit" requiresConnection onPress={completeVisit} />}
      {recallSheet}
    </>
  );
}

/** Completes a visit from outside the schedule. It renders nothing unless the patient is checked in. */
export function CompleteVisitButton({appointmentId, onFinish}) {
  const {currentData: appointment} = useGetAppointmentQuery({appointmentId});
  return appointment ? <CompletionControls appointment={appointment} onFinish={onFinish} /> : null;
}
