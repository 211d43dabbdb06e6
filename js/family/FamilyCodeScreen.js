import {inviteCodeSchema} from '../auth/schemas';
import {StepHeading} from '../auth/StepHeading';
import {InviteCodeField, useInviteCodeSubmit} from '../auth/inviteCode';
import {FormScreen, useSchemaForm} from '../components';

export function FamilyCodeScreen() {
  const form = useSchemaForm(inviteCodeSchema, {code: ''});
  const {submit} = useInviteCodeSubmit(form);
  return (
    <FormScreen title="Family" form={form} confirmDiscard={false} submitLabel="Continue" onSubmit={submit}>
      <StepHeading
        title="Enter your code"
        message="For someone who is already a patient, the practice gives you a guardian invite."
      />
      <InviteCodeField control={form.control} onSubmitEditing={submit} />
    </FormScreen>
  );
}
