import {MultilineField, NumberField, SectionHeader, TextField, TimeZoneField} from '../components';

export function PracticeFields({timeZoneHint}) {
  return (
    <>
      <TextField name="name" label="Practice name" autoCapitalize="words" autoComplete="off" />
      <TimeZoneField name="timeZone" label="Time zone" hint={timeZoneHint} />
      <TextField name="phone" label="Phone" kind="phone" optional hint="Patients call this number for late changes." />
      <MultilineField
        name="address"
        label="Address"
        optional
        autoComplete="street-address"
        hint="Shown to patients, and printed on prescriptions."
      />
      <SectionHeader title="Booking rules" />
      <NumberField
        name="reminderLeadHours"
        label="Send reminders"
        unit="hours before"
        hint="Patients get one reminder for each visit."
      />
      <NumberField
        name="cancelCutoffHours"
        label="Cancellation cutoff"
        unit="hours before"
        hint="After this, patients contact you to move or cancel."
      />
    </>
  );
}
