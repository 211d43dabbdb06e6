import {TextField} from '../components';

export function GuardianPhoneField({name}) {
  return (
    <TextField
      name={name}
      label="Your phone"
      kind="phone"
      hint="The practice calls it about your family’s visits."
      optional
    />
  );
}
