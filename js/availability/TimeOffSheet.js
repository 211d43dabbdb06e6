import {useEffect} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useCreateTimeOffMutation, useDeleteTimeOffMutation, useUpdateTimeOffMutation} from '../api/generatedApi';
import {
  Button,
  DateField,
  FormSheet,
  SwitchField,
  TextField,
  TileGrid,
  TimeField,
  useConfirm,
  useMutationFeedback,
  useSchemaForm,
  useSubmit,
} from '../components';
import {getToday} from '../utilities/DateTime';
import {useSession} from '../utilities/SessionContext';
import {useClientId} from '../utilities/useClientId';
import {convertToFormValues, convertToRequest, getNewTimeOffValues, MAX_NOTE_LENGTH, timeOffSchema} from './timeOff';

function PeriodFields({today}) {
  const {getValues, setValue} = useFormContext();
  const [isAllDay, startDate] = useWatch({name: ['isAllDay', 'startDate']});

  useEffect(() => {
    if (getValues('endDate') < startDate) {
      setValue('endDate', startDate, {shouldDirty: true});
    }
  }, [startDate, getValues, setValue]);

  return (
    <TileGrid columns={2} minTileWidth={150}>
      <DateField name="startDate" label="First day" today={today} minDate={today} />
      {!isAllDay && <TimeField name="startTime" label="From" />}
      <DateField name="endDate" label="Last day" today={today} minDate={startDate} />
      {!isAllDay && <TimeField name="endTime" label="To" />}
    </TileGrid>
  );
}

/** Adds time off, or edits `timeOff`. `onSave(title, effects)` gets the response of a save or a removal. */
export function TimeOffSheet({optometristId, timeOff, onSave, onClose}) {
  const {timeZone} = useSession();
  const today = getToday(timeZone);
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();
  const [id] = useClientId();
  const [createTimeOff] = useCreateTimeOffMutation();
  const [updateTimeOff] = useUpdateTimeOffMutation();
  const [deleteTimeOff] = useDeleteTimeOffMutation();
  const savedValues = timeOff && convertToFormValues(timeOff, timeZone);
  const form = useSchemaForm(timeOffSchema, savedValues ?? getNewTimeOffValues(today), {values: savedValues});

  function saveTimeOff(values) {
    const request = convertToRequest(values, timeZone);
    return timeOff
      ? updateTimeOff({optometristId, timeOffId: timeOff.id, patchedTimeOffValuesRequest: request})
      : createTimeOff({optometristId, newTimeOffRequest: {id, ...request}});
  }

  async function removeTimeOff() {
    const isConfirmed = await confirm({
      title: 'Remove this time off?',
      message: 'Patients will be able to book these times again.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const {data} = await runMutation(deleteTimeOff({optometristId, timeOffId: timeOff.id}));
    if (data) {
      onSave('Time off removed', data);
    }
  }

  const submit = useSubmit(form, saveTimeOff, {onSuccess: (effects) => onSave('Time off saved', effects)});

  return (
    <FormSheet
      title={timeOff ? 'Edit time off' : 'Add time off'}
      form={form}
      onSubmit={submit}
      submitLabel="Save time off"
      onClose={onClose}
    >
      <SwitchField name="isAllDay" label="All day" />
      <PeriodFields today={today} />
      <TextField name="note" label="Note" optional hint="Patients never see this." limit={MAX_NOTE_LENGTH} />
      {timeOff && <Button variant="destructive" label="Remove time off" requiresConnection onPress={removeTimeOff} />}
    </FormSheet>
  );
}
