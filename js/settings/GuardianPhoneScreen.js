import {useUpdatePreferencesMutation} from '../api/generatedApi';
import {FormScreen, useSchemaForm, useSubmit} from '../components';
import {GuardianPhoneField} from '../family/GuardianPhoneField';
import {formatPhoneNumber} from '../utilities/PhoneNumbers';
import {useSession} from '../utilities/SessionContext';
import {guardianPhoneSchema} from './schemas';

/** The contact details of a guardian who has no patient record. */
export function GuardianPhoneScreen({navigation}) {
  const {member} = useSession();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const form = useSchemaForm(guardianPhoneSchema, {guardianPhone: formatPhoneNumber(member.guardianPhone)});
  const submit = useSubmit(form, (values) => updatePreferences({patchedPreferencesRequest: values}), {
    successMessage: 'Contact details saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen title="Contact details" form={form} onSubmit={submit} submitLabel="Save details">
      <GuardianPhoneField name="guardianPhone" />
    </FormScreen>
  );
}
