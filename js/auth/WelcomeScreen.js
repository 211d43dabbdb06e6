import {useIsFocused} from '@react-navigation/native';
import {useRedeemInviteMutation} from '../api/generatedApi';
import {
  Button,
  Column,
  Divider,
  FormError,
  Row,
  SubmitButton,
  Text,
  TextField,
  useSchemaForm,
  useSubmit,
} from '../components';
import {useSession} from '../utilities/SessionContext';
import {BrandScreen} from './BrandScreen';
import {inviteCodeSchema} from './schemas';

export function WelcomeScreen({navigation}) {
  const {account, signOut} = useSession();
  const isFocused = useIsFocused();
  const [redeemInvite, {isSuccess}] = useRedeemInviteMutation();
  const form = useSchemaForm(inviteCodeSchema, {code: ''});

  function openDetailsIfRequired(error, {code}) {
    const areDetailsRequired = error.code === 'details_required';
    if (areDetailsRequired) {
      navigation.navigate('InviteDetails', {code, message: error.message, fieldNames: Object.keys(error.fields)});
    }
    return areDetailsRequired;
  }

  // Success changes `GET /me`, which replaces these screens with the member's.
  const submit = useSubmit(form, (values) => redeemInvite({redemptionRequest: values}), {
    onError: openDetailsIfRequired,
  });

  return (
    <BrandScreen
      title="Welcome to Fovea"
      message="Enter the code from your practice to join it."
      isFocused={isFocused}
      footer={
        <Row wrap justify="center" gap="xs">
          <Text variant="secondary">{account.email} ·</Text>
          <Button compact variant="text" label="Sign out" onPress={signOut} />
        </Row>
      }
    >
      <TextField
        control={form.control}
        name="code"
        label="Invite code"
        hint="No code yet? Ask your practice for one."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <SubmitButton control={form.control} label="Join practice" disabled={isSuccess} onPress={submit} />
      <Divider />
      <Column gap="sm">
        <Text color="textSecondary" align="center">
          Running your own practice?
        </Text>
        <Button variant="tonal" label="Create practice" onPress={() => navigation.navigate('CreatePractice')} />
      </Column>
    </BrandScreen>
  );
}
