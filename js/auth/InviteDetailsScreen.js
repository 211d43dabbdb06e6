import {useRedeemInviteMutation} from '../api/generatedApi';
import {DateOfBirthField, FormScreen, TextField, useSchemaForm, useSubmit} from '../components';
import {inviteDetailsSchema} from './schemas';
import {StepHeading} from './StepHeading';

/** Asks for `fieldNames`, the details that the server needs before it accepts the invite `code`. */
export function InviteDetailsScreen({route}) {
  const {code, message, fieldNames} = route.params;
  const buildFields = (value) => Object.fromEntries(fieldNames.map((name) => [name, value]));
  const [redeemInvite, {isSuccess}] = useRedeemInviteMutation();
  const form = useSchemaForm(inviteDetailsSchema.pick(buildFields(true)), buildFields(''));
  const submit = useSubmit(form, (values) => redeemInvite({redemptionRequest: {code, ...values}}));
  const needsName = fieldNames.includes('fullName');

  return (
    <FormScreen
      form={form}
      title="Join practice"
      submitLabel="Join practice"
      submitProps={{disabled: isSuccess}}
      onSubmit={submit}
    >
      <StepHeading title={needsName ? 'Tell us about you' : 'Confirm it’s you'} message={message} />
      {needsName && <TextField control={form.control} name="fullName" label="Full name" kind="name" />}
      {fieldNames.includes('dateOfBirth') && (
        <DateOfBirthField control={form.control} name="dateOfBirth" label="Date of birth" />
      )}
    </FormScreen>
  );
}
