import {useNavigation} from '@react-navigation/native';
import {useCreateExamMutation, useGetPatientRecordQuery} from '../api/generatedApi';
import {DateField, FormScreen, Row, useSchemaForm, useSubmit} from '../components';
import {PendingScreen} from '../patients/PendingScreen';
import {AllergyChip} from '../patients/record/Highlights';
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
  const form = useSchemaForm(newExamSchema, {...EMPTY_EXAM, examDate: today});
  const submit = useSubmit(
    form,
    (values) => createExam({newExamRequest: {id, patientId: patient.id, appointmentId, ...values}}),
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
    </FormScreen>
  );
}

export function ExamFormScreen({route}) {
  const {patientId, appointmentId} = route.params;
  const query = useGetPatientRecordQuery({patientId});
  return (
    <PendingScreen title="New exam" query={query}>
      {(record) => <NewExamForm key={patientId} record={record} appointmentId={appointmentId} />}
    </PendingScreen>
  );
}
