import {useRequestCodeMutation} from '../api/generatedApi';
import {FormScreen, TextField, useSchemaForm, useSubmit} from '../components';
import {PURPOSES} from './purposes';
import {codeRequestSchema} from './schemas';
import {StepHeading} from './StepHeading';

export function RequestCodeScreen({navigation, route}) {
  const {purpose, email} = route.params;
  const [requestCode] = useRequestCodeMutation();
  const form = useSchemaForm(codeRequestSchema, {email});
  const submit = useSubmit(form, (values) => requestCode({codeRequest: values}), {
    onSuccess: (_, values) => navigation.navigate('SetPassword', {purpose, email: values.email}),
  });

  return (
    <FormScreen
      form={form}
      title={PURPOSES[purpose].title}
      submitLabel="Send code"
      onSubmit={submit}
      confirmDiscard={false}
    >
      <StepHeading title="What’s your email?" message="We’ll send you a code to confirm that it’s yours." />
      <TextField
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
