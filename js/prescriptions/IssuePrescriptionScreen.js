import {useNavigation} from '@react-navigation/native';
import {useController} from 'react-hook-form';
import {useGetPrescriptionPreviewQuery, useIssuePrescriptionMutation} from '../api/generatedApi';
import {
  Card,
  Column,
  DateField,
  FormScreen,
  Notice,
  QueryScreen,
  Text,
  TextField,
  Tile,
  TileGrid,
  useSchemaForm,
  useSubmit,
} from '../components';
import {getToday} from '../utilities/DateTime';
import {formatCount} from '../utilities/Formatting';
import {addMonths, formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {useClientId} from '../utilities/useClientId';
import {ObstacleNotices} from './ObstacleNotices';
import {PrescribedValues} from './PrescriptionCard';
import {prescriptionSchema} from './prescriptionSchema';

const VALIDITY_YEAR_COUNTS = [1, 2];

function ExpiryField({preview: {examDate, earliestExpiryDate, latestExpiryDate}}) {
  const {field} = useController({name: 'expiresOn'});
  const today = getToday(useSession().timeZone);
  return (
    <Column gap="sm">
      <DateField
        name="expiresOn"
        label="Expiry date"
        today={today}
        minDate={earliestExpiryDate}
        maxDate={latestExpiryDate}
      />
      <TileGrid columns={2} role="radiogroup" aria-label="Valid from the exam for">
        {VALIDITY_YEAR_COUNTS.map((yearCount) => {
          const date = addMonths(examDate, 12 * yearCount);
          return (
            <Tile
              key={yearCount}
              label={formatCount(yearCount, 'year')}
              selected={date === field.value}
              disabled={date < earliestExpiryDate}
              onPress={() => field.onChange(date)}
            />
          );
        })}
      </TileGrid>
    </Column>
  );
}

function IssueForm({examId, preview}) {
  const {examVersion, supersedes, obstacles} = preview;
  const navigation = useNavigation();
  const [id] = useClientId();
  const [issuePrescription] = useIssuePrescriptionMutation();
  // An original has no default expiry date: the law that sets it differs by country, state and the patient's age.
  const values = {expiresOn: supersedes?.expiresOn ?? null, remarks: supersedes?.remarks ?? ''};
  const form = useSchemaForm(prescriptionSchema, values, {values});
  const submit = useSubmit(
    form,
    (input) =>
      issuePrescription({newPrescriptionRequest: {id, examId, examVersion, supersedesId: supersedes?.id, ...input}}),
    {
      successMessage: 'Prescription issued',
      onSuccess: (prescription) => navigation.replace('Prescription', {prescriptionId: prescription.id}),
    },
  );

  return (
    <FormScreen
      title={supersedes ? 'Correct prescription' : 'New prescription'}
      form={form}
      onSubmit={submit}
      submitLabel={supersedes ? 'Issue correction' : 'Issue prescription'}
      submitProps={{disabled: obstacles.length > 0}}
    >
      <ObstacleNotices obstacles={obstacles} />
      {supersedes && (
        <Notice
          message={`This replaces the prescription issued from this exam on ${formatDate(supersedes.issuedOn)}.`}
        />
      )}
      <Card>
        <Column gap="none">
          <Text variant="section">{preview.patientName}</Text>
          <Text variant="secondary">{`From the exam of ${formatDate(preview.examDate)}`}</Text>
        </Column>
        <PrescribedValues values={preview} />
      </Card>
      <ExpiryField preview={preview} />
      <TextField
        name="remarks"
        label="Remarks"
        optional
        limit={300}
        hint="Printed on the prescription, such as “For driving”."
      />
      <Text variant="secondary">
        The patient sees it at once. It can’t be edited afterwards, only replaced by a correction.
      </Text>
    </FormScreen>
  );
}

export function IssuePrescriptionScreen({route}) {
  const {examId} = route.params;
  return (
    <QueryScreen title="New prescription" query={useGetPrescriptionPreviewQuery({examId})}>
      {(preview) => <IssueForm key={examId} examId={examId} preview={preview} />}
    </QueryScreen>
  );
}
