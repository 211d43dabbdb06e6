import {useGetPatientQuery, useUpdatePatientMutation} from '../api/generatedApi';
import {Card, Detail, FormScreen, QueryScreen, Text, TextField, useSchemaForm, useSubmit} from '../components';
import {getChangedValues} from '../utilities/changedValues';
import {formatPhoneNumber} from '../utilities/PhoneNumbers';
import {formatDate} from '../utilities/PlainDate';
import {useSession} from '../utilities/SessionContext';
import {contactDetailsSchema} from './schemas';

const TITLE = 'Contact details';

function ContactDetailsForm({patient, onSaved}) {
  const {account} = useSession();
  const [updatePatient] = useUpdatePatientMutation();
  const savedValues = {email: patient.email, phone: formatPhoneNumber(patient.phone)};
  const form = useSchemaForm(contactDetailsSchema, savedValues, {values: savedValues});
  const submit = useSubmit(
    form,
    (values) => updatePatient({patientId: patient.id, patchedPatientChangesRequest: getChangedValues(form, values)}),
    {successMessage: 'Contact details saved', onSuccess: onSaved},
  );

  return (
    <FormScreen title={TITLE} form={form} onSubmit={submit} submitLabel="Save details">
      <Card>
        <Detail label="Name">{patient.fullName}</Detail>
        <Detail label="Date of birth">{formatDate(patient.dateOfBirth)}</Detail>
        <Text variant="secondary">To correct these, contact the practice.</Text>
      </Card>
      <TextField
        optional
        name="email"
        kind="email"
        label="Email"
        hint={`Reminders go here, or to ${account.email} if it’s empty. Your sign-in doesn’t change.`}
      />
      <TextField optional name="phone" kind="phone" label="Phone" />
    </FormScreen>
  );
}

export function ContactDetailsScreen({navigation}) {
  const {member} = useSession();
  const query = useGetPatientQuery({patientId: member.patientId});
  return (
    <QueryScreen title={TITLE} query={query}>
      {(patient) => <ContactDetailsForm patient={patient} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
