import {useAddDependantMutation, useGetPatientQuery} from '../api/generatedApi';
import {DateOfBirthField, FormScreen, Notice, TextField, useSchemaForm, useSubmit} from '../components';
import {formatPhoneNumber} from '../utilities/PhoneNumbers';
import {useSession} from '../utilities/SessionContext';
import {useClientId} from '../utilities/useClientId';
import {GuardianPhoneField} from './GuardianPhoneField';
import {childSchema} from './schemas';

export function AddChildScreen({navigation}) {
  const {member, practice, choosePatient} = useSession();
  const [id] = useClientId();
  const [addDependant] = useAddDependantMutation();
  const {currentData: ownRecord} = useGetPatientQuery({patientId: member.patientId}, {skip: !member.patientId});
  const ownPhone = ownRecord?.phone ?? member.guardianPhone;
  const values = {fullName: '', dateOfBirth: '', phone: formatPhoneNumber(ownPhone)};
  const form = useSchemaForm(childSchema, values, {values});

  // Staff call the guardian about a record with no phone. A copy of `ownPhone` would not follow a change to it.
  function addChild({phone, ...child}) {
    return addDependant({newDependantRequest: {id, ...child, phone: phone === ownPhone ? '' : phone}});
  }

  const submit = useSubmit(form, addChild, {
    successMessage: 'Child added',
    onSuccess({patientId}) {
      choosePatient(patientId);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Add a child" form={form} onSubmit={submit} submitLabel="Add child">
      <Notice
        message={`This starts a new record. If your child has been to ${practice.name} before, ask for a guardian invite instead.`}
      />
      <TextField name="fullName" label="Child’s full name" kind="name" autoComplete="off" />
      <DateOfBirthField name="dateOfBirth" label="Date of birth" />
      <GuardianPhoneField name="phone" />
    </FormScreen>
  );
}
