import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {useCreateHistoryEntryMutation} from '../../api/generatedApi';
import {ChoiceField, DateField, FormSheet, TextField, useSchemaForm, useSubmit} from '../../components';
import {getToday} from '../../utilities/DateTime';
import {createTextSchema} from '../../utilities/Schemas';
import {useSession} from '../../utilities/SessionContext';
import {useClientId} from '../../utilities/useClientId';
import {HISTORY_KINDS} from './historyKinds';

const KIND_OPTIONS = Object.entries(HISTORY_KINDS).map(([value, {label}]) => ({value, label}));

export const historyEntrySchema = z.object({
  kind: z.enum(Object.keys(HISTORY_KINDS), 'Choose what kind of entry this is'),
  text: createTextSchema({maxLength: 500, requiredMessage: 'Enter the details'}),
  recordedAt: z.string(),
});

export function HistoryEntrySheet({patientId, onClose}) {
  const today = getToday(useSession().timeZone);
  const [id] = useClientId();
  const [createHistoryEntry] = useCreateHistoryEntryMutation();
  const form = useSchemaForm(historyEntrySchema, {kind: null, text: '', recordedAt: today});
  const kind = useWatch({control: form.control, name: 'kind'});
  const submit = useSubmit(form, (values) => createHistoryEntry({newHistoryEntryRequest: {id, patientId, ...values}}), {
    successMessage: 'Added to history',
    onSuccess: onClose,
  });

  return (
    <FormSheet title="Add to history" form={form} onSubmit={submit} submitLabel="Save entry" onClose={onClose}>
      <ChoiceField name="kind" label="Kind" options={KIND_OPTIONS} columns={2} />
      <TextField
        name="text"
        label="Details"
        placeholder={kind ? `For example: ${HISTORY_KINDS[kind].example}` : undefined}
        hint="The patient can read this in their app."
      />
      <DateField name="recordedAt" label="Date" today={today} maxDate={today} />
    </FormSheet>
  );
}
