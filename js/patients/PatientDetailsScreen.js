import {useNavigation} from '@react-navigation/native';
import {useGetPatientRecordQuery, useUpdatePatientMutation} from '../api/generatedApi';
import {FormScreen, QueryScreen, useSchemaForm, useSubmit} from '../components';
import {getChangedValues} from '../utilities/changedValues';
import {formatPhoneNumber} from '../utilities/PhoneNumbers';
import {PatientFields} from './PatientFields';
import {patientSchema} from './patientSchema';

function PatientDetailsForm({patient: {id, fullName, dateOfBirth, email, phone}}) {
  const navigation = useNavigation();
  const [updatePatient] = useUpdatePatientMutation();
  const savedValues = {fullName, dateOfBirth, email, phone: formatPhoneNumber(phone)};
  const form = useSchemaForm(patientSchema, savedValues, {values: savedValues});

  function saveChanges(values) {
    return updatePatient({patientId: id, patchedPatientChangesRequest: getChangedValues(form, values)});
  }

  const submit = useSubmit(form, saveChanges, {successMessage: 'Details saved', onSuccess: () => navigation.goBack()});

  return (
    <FormScreen title="Edit details" form={form} onSubmit={submit} submitLabel="Save details">
      <PatientFields />
    </FormScreen>
  );
}

export function PatientDetailsScreen({route}) {
  const query = useGetPatientRecordQuery({patientId: route.params.patientId});
  return (
    <QueryScreen title="Edit details" query={query}>
      {({patient}) => <PatientDetailsForm key={patient.id} patient={patient} />}
    </QueryScreen>
  );
}
