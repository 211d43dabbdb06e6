import {DateOfBirthField, TextField} from '../components';

export function PatientFields() {
  return (
    <>
      <TextField name="fullName" label="Full name" kind="name" autoComplete="off" />
      <DateOfBirthField name="dateOfBirth" label="Date of birth" />
      <TextField name="phone" label="Phone" kind="phone" autoComplete="off" optional />
      <TextField name="email" label="Email" kind="email" autoComplete="off" optional />
    </>
  );
}
