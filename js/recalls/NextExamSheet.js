import {useSetNextExamMutation} from '../api/generatedApi';
import {FormSheet, useSchemaForm, useSubmit} from '../components';
import {getToday} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';
import {buildNextExamValues, getDueDate, nextExamSchema} from './nextExam';
import {NextExamFields} from './NextExamFields';

/** Sets a patient's next exam. It starts on `dueDate` if that is given, and otherwise proposes 12 months. */
export function NextExamSheet({patientId, patientName, appointmentId, dueDate, onClose}) {
  const today = getToday(useSession().timeZone);
  const [setNextExam] = useSetNextExamMutation();
  const form = useSchemaForm(nextExamSchema, buildNextExamValues(today, dueDate));
  const submit = useSubmit(
    form,
    (values) => setNextExam({patientId, nextExamChangeRequest: {appointmentId, dueDate: getDueDate(values, today)}}),
    {successMessage: 'Recall saved', onSuccess: onClose},
  );

  return (
    <FormSheet title="Next exam" form={form} onSubmit={submit} submitLabel="Save recall" onClose={onClose}>
      <NextExamFields baseDate={today} label={`When should ${patientName} come back?`} />
    </FormSheet>
  );
}
