import {useCreatePatientMutation} from '../api/generatedApi';
import {FormSheet, useConfirm, useSchemaForm, useSubmit} from '../components';
import {useClientId} from '../utilities/useClientId';
import {PatientFields} from './PatientFields';
import {patientSchema} from './patientSchema';

/** Search text is typed in lowercase. Text with a digit is a date, not a name. */
function suggestName(searchText) {
  return /\d/.test(searchText) ? '' : searchText.trim().replace(/(^|\s)\S/g, (start) => start.toUpperCase());
}

export function AddPatientSheet({searchText = '', onAdd, onClose}) {
  const [id] = useClientId();
  const [createPatient] = useCreatePatientMutation();
  const confirm = useConfirm();
  const form = useSchemaForm(patientSchema, {fullName: suggestName(searchText), dateOfBirth: '', email: '', phone: ''});

  async function savePatient(values) {
    const result = await createPatient({newPatientRequest: {id, ...values}});
    if (result.error?.code !== 'duplicate_patient') {
      return result;
    }
    const isDifferentPerson = await confirm({
      title: 'Is this a different person?',
      message: `${result.error.message} A second record would split their history.`,
      confirmLabel: 'Add anyway',
      cancelLabel: 'Go back',
    });
    return isDifferentPerson ? createPatient({newPatientRequest: {id, ...values, allowDuplicate: true}}) : undefined;
  }

  const submit = useSubmit(form, savePatient, {
    successMessage: 'Patient added',
    onSuccess: (patient) => {
      onClose();
      onAdd(patient);
    },
  });

  return (
    <FormSheet title="New patient" form={form} onSubmit={submit} submitLabel="Save patient" onClose={onClose}>
      <PatientFields />
    </FormSheet>
  );
}
