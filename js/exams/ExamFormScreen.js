import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';
import {useCreateExamMutation, useGetPatientRecordQuery} from '../api/generatedApi';
import {DateField, FormScreen, QueryScreen, Row, useSchemaForm, useSubmit} from '../components';
import {AllergyChip} from '../patients/record/Highlights';
import {buildNextExamValues, getDueDate} from '../recalls/nextExam';
import {NextExamFields} from '../recalls/NextExamFields';
import {getToday} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';
import {useClientId} from '../utilities/useClientId';
import {ExamFields} from './ExamFields';
import {newExamSchema} from './examSchema';
import {EMPTY_EXAM} from './measurements';

function NewExamForm({record: {patient, highlights, latestRefraction}, appointmentId}) {
  const navigation = useNavigation();
  const today = getToday(useSession().timeZone);
  const [id] = useClientId();
  const [createExam] = useCreateExamMutation();
  const form = useSchemaForm(newExamSchema, {...EMPTY_EXAM, examDate: today, ...buildNextExamValues(today)});
  const examDate = useWatch({control: form.control, name: 'examDate'});
  // Only the patient's latest exam sets the next one.
  const isLatestExam = !latestRefraction || examDate >= latestRefraction.examDate;
  const submit = useSubmit(
    form,
    ({recallInterval, ...values}) => {
      const nextExamDate = isLatestExam ? getDueDate({recallInterval, ...values}, values.examDate) : undefined;
      return createExam({newExamRequest: {id, patientId: patient.id, appointmentId, ...values, nextExamDate}});
    },
    {successMessage: 'Exam saved', onSuccess: (exam) => navigation.replace('ExamDetails', {examId: exam.id})},
  );
  const hasAllergies = highlights.some(({kind}) => kind === 'allergy');

  return (
    <FormScreen
      title={`New exam · ${patient.fullName}`}
      header={
        hasAllergies && (
          <Row wrap>
            <AllergyChip highlights={highlights} />
          </Row>
        )
      }
      form={form}
      onSubmit={submit}
      submitLabel="Save exam"
    >
      <ExamFields lastExam={latestRefraction} />
      <DateField name="examDate" label="Exam date" today={today} maxDate={today} />
      {isLatestExam && <NextExamFields baseDate={examDate} label="Next exam" />}
    </FormScreen>
  );
}

export function ExamFormScreen({route}) {
  const {patientId, appointmentId} = route.params;
  const query = useGetPatientRecordQuery({patientId});
  return (
    <QueryScreen title="New exam" query={query}>
      {(record) => <NewExamForm key={patientId} record={record} appointmentId={appointmentId} />}
    </QueryScreen>
  );
}
