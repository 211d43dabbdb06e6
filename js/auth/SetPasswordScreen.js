import {useEffect, useState} from 'react';
import {useRequestCodeMutation, useSetPasswordMutation} from '../api/generatedApi';
import {
  Button,
  FormScreen,
  PasswordField,
  TextField,
  useMutationFeedback,
  useSchemaForm,
  useSubmit,
} from '../components';
import {useSession} from '../utilities/SessionContext';
import {PURPOSES} from './purposes';
import {setPasswordSchema} from './schemas';
import {StepHeading} from './StepHeading';

// Each code replaces the previous one and an address gets few a day, so the first email is given time to arrive.
const RESEND_DELAY_SECONDS = 30;

function ResendButton({email, onSent}) {
  const [requestCode] = useRequestCodeMutation();
  const runMutation = useMutationFeedback();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor(Math.max(now - sentAt, 0) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    const timer = isWaiting ? setInterval(() => setNow(Date.now()), 1000) : undefined;
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resendCode() {
    const {error} = await runMutation(requestCode({codeRequest: {email}}), 'New code sent');
    if (!error) {
      setSentAt(Date.now());
      onSent();
    }
  }

  return (
    <Button
      compact
      requiresConnection
      variant="text"
      label={isWaiting ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      disabled={isWaiting}
      onPress={resendCode}
    />
  );
}

export function SetPasswordScreen({route}) {
  const {purpose, email} = route.params;
  const {title, passwordLabel, submitLabel} = PURPOSES[purpose];
  const {startSession} = useSession();
  const [setPassword] = useSetPasswordMutation();
  const form = useSchemaForm(setPasswordSchema, {code: '', password: ''});
  const submit = useSubmit(form, (values) => setPassword({newPasswordRequest: {email, ...values}}), {
    onSuccess: ({token}) => startSession(token),
  });

  return (
    <FormScreen form={form} title={title} submitLabel={submitLabel} onSubmit={submit} confirmDiscard={false}>
      <StepHeading title="Check your email" message={`We sent an 8-digit code to ${email}. It works for 15 minutes.`} />
      <TextField
        control={form.control}
        name="code"
        label="Code"
        kind="code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={passwordLabel}
        hint="At least 8 characters, and not a common password."
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <ResendButton email={email} onSent={() => form.resetField('code')} />
    </FormScreen>
  );
}
