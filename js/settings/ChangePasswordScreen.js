import {useChangePasswordMutation} from '../api/generatedApi';
import {FormScreen, Notice, PasswordField, useSchemaForm, useSubmit} from '../components';
import {passwordChangeSchema} from './schemas';

export function ChangePasswordScreen({navigation}) {
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm(passwordChangeSchema, {currentPassword: '', newPassword: ''});
  const submit = useSubmit(form, (values) => changePassword({passwordChangeRequest: values}), {
    successMessage: 'Password changed',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen title="Change password" form={form} onSubmit={submit} submitLabel="Save password">
      <PasswordField
        name="currentPassword"
        label="Current password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        name="newPassword"
        label="New password"
        hint="At least 8 characters, and not a common password."
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Notice tone="neutral" message="Your other devices will be signed out." />
    </FormScreen>
  );
}
