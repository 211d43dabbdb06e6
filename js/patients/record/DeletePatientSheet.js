import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {z} from 'zod';
import {evictPatients} from '../../api/cache/querySynchronization';
import {useDeletePatientMutation} from '../../api/generatedApi';
import {Button, FormSheet, Notice, Text, TextField, useSchemaForm, useSubmit} from '../../components';
import {useRecordExport} from '../../exports/useRecordExport';
import {createTextSchema} from '../../utilities/Schemas';

// The server compares the name, since it knows which spellings are the same.
export const deletionSchema = z.object({
  confirmedName: createTextSchema({maxLength: 150, requiredMessage: 'Type the patient’s name to confirm'}),
});

export function DeletePatientSheet({patient, onArchive, onClose}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [deletePatient] = useDeletePatientMutation();
  const exportRecord = useRecordExport();
  const form = useSchemaForm(deletionSchema, {confirmedName: ''});
  const submit = useSubmit(form, (values) => deletePatient({patientId: patient.id, patientDeletionRequest: values}), {
    successMessage: 'Patient deleted',
    onSuccess: () => {
      navigation.goBack();
      dispatch(evictPatients([patient.id]));
    },
  });

  function archiveInstead() {
    onClose();
    onArchive();
  }

  return (
    <FormSheet
      title="Delete this patient?"
      form={form}
      onSubmit={submit}
      submitLabel="Delete permanently"
      submitProps={{variant: 'destructiveFilled'}}
      onClose={onClose}
    >
      <Text>
        {`This erases ${patient.fullName}’s history, exams, plans, prescriptions, visits, messages and login. `}
        It can’t be undone.
      </Text>
      <Notice tone="warning" message="Record-retention laws may require you to keep this record for several years." />
      {!patient.archived && (
        <Button
          variant="tonal"
          icon="archive-outline"
          label="Archive instead"
          requiresConnection
          onPress={archiveInstead}
        />
      )}
      <Button
        variant="tonal"
        icon="tray-arrow-down"
        label="Export the record first"
        requiresConnection
        onPress={() => exportRecord(patient.id)}
      />
      <TextField name="confirmedName" label="Type the patient’s name" kind="name" autoComplete="off" />
    </FormSheet>
  );
}
