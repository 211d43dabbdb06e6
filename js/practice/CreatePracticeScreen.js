import {useCreatePracticeMutation} from '../api/generatedApi';
import {FormScreen, Text, useSchemaForm, useSubmit} from '../components';
import {getDeviceTimeZone} from '../utilities/DateTime';
import {useClientId} from '../utilities/useClientId';
import {PracticeFields} from './PracticeFields';
import {practiceSchema} from './schemas';

export function CreatePracticeScreen() {
  const [id] = useClientId();
  const [createPractice] = useCreatePracticeMutation();
  const form = useSchemaForm(practiceSchema, {
    name: '',
    timeZone: getDeviceTimeZone(),
    phone: '',
    address: '',
    reminderLeadHours: '24',
    cancelCutoffHours: '12',
  });
  // The navigator opens Services when `GET /me` reports the new practice.
  const submit = useSubmit(form, (values) => createPractice({newPracticeRequest: {id, ...values}}));

  return (
    <FormScreen title="Create practice" form={form} onSubmit={submit} submitLabel="Create practice">
      <Text color="textSecondary">You’ll be its admin, and can change any of this later.</Text>
      <PracticeFields timeZoneHint="Everyone sees visit times in this zone." />
    </FormScreen>
  );
}
