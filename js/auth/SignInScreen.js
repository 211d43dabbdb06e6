import {useIsFocused} from '@react-navigation/native';
import {useSignInMutation} from '../api/generatedApi';
import {
  Button,
  FormError,
  Notice,
  PasswordField,
  Row,
  SubmitButton,
  Text,
  TextField,
  useSchemaForm,
  useSubmit,
} from '../components';
import {useSession} from '../utilities/SessionContext';
import {BrandScreen} from './BrandScreen';
import {signInSchema} from './schemas';

export function SignInScreen({navigation}) {
  const {origin, startSession} = useSession();
  const isFocused = useIsFocused();
  const [signIn] = useSignInMutation();
  const form = useSchemaForm(signInSchema, {email: '', password: ''});
  const submit = useSubmit(form, (values) => signIn({signInRequest: values}), {
    onSuccess: ({token}) => startSession(token),
  });
  const openCodeRequest = (purpose) => navigation.navigate('RequestCode', {purpose, email: form.getValues('email')});

  return (
    <BrandScreen
      title="Fovea"
      titleVariant="display"
      message={'Your eye appointments and care, in\u00a0one\u00a0place.'}
      isFocused={isFocused}
      footer={
        <Row wrap justify="center" gap="xs">
          <Text color="textSecondary">New here?</Text>
          <Button compact variant="text" label="Create an account" onPress={() => openCodeRequest('createAccount')} />
        </Row>
      }
    >
      {origin === 'expired' && <Notice message="You’ve been signed out. Sign in again to continue." />}
      <TextField
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <SubmitButton control={form.control} label="Sign in" requiresConnection={false} onPress={submit} />
      <Button compact variant="text" label="Forgot your password?" onPress={() => openCodeRequest('resetPassword')} />
    </BrandScreen>
  );
}
