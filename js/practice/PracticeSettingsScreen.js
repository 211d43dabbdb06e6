import {useDeletePracticeMutation, useGetSetupProgressQuery, useUpdatePracticeMutation} from '../api/generatedApi';
import {Button, FormScreen, useConfirm, useMutationFeedback, useSchemaForm, useSubmit} from '../components';
import {getChangedValues} from '../utilities/changedValues';
import {formatPhoneNumber} from '../utilities/PhoneNumbers';
import {useSession} from '../utilities/SessionContext';
import {PracticeFields} from './PracticeFields';
import {practiceSchema} from './schemas';

function getFormValues({name, timeZone, phone, address, reminderLeadHours, cancelCutoffHours}) {
  return {
    name,
    timeZone,
    phone: formatPhoneNumber(phone),
    address,
    reminderLeadHours: String(reminderLeadHours),
    cancelCutoffHours: String(cancelCutoffHours),
  };
}

function DeletePracticeButton({practiceName}) {
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();
  const {currentData: progress} = useGetSetupProgressQuery();
  const [deletePractice] = useDeletePracticeMutation();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${practiceName}?`,
      message:
        'Its services, profiles and invites are deleted, and all staff lose access. This can’t be undone. ' +
        'You keep your account, so you can join or create another practice.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await runMutation(deletePractice());
    }
  }

  if (!progress || progress.hasPatients) {
    return null;
  }
  return (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      label="Delete practice"
      requiresConnection
      onPress={confirmDeletion}
    />
  );
}

export function PracticeSettingsScreen({navigation}) {
  const {member, practice} = useSession();
  const [updatePractice] = useUpdatePracticeMutation();
  const savedValues = getFormValues(practice);
  const form = useSchemaForm(practiceSchema, savedValues, {values: savedValues});
  const saveChanges = (values) => updatePractice({patchedPracticeValuesRequest: getChangedValues(form, values)});
  const submit = useSubmit(form, saveChanges, {
    successMessage: 'Practice details saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen title="Practice details" form={form} onSubmit={submit} submitLabel="Save details">
      <PracticeFields timeZoneHint="Changing it doesn’t move booked visits, so their clock times will shift." />
      {member.isOwner && <DeletePracticeButton practiceName={practice.name} />}
    </FormScreen>
  );
}
