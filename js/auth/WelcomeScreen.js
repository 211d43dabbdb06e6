import {useIsFocused} from '@react-navigation/native';
import {Button, Column, Divider, FormError, Row, SubmitButton, Text, useSchemaForm} from '../components';
import {useSession} from '../utilities/SessionContext';
import {BrandScreen} from './BrandScreen';
import {InviteCodeField, useInviteCodeSubmit} from './inviteCode';
import {inviteCodeSchema} from './schemas';

export function WelcomeScreen({navigation}) {
  const {account, signOut} = useSession();
  const isFocused = useIsFocused();
  const form = useSchemaForm(inviteCodeSchema, {code: ''});

  // Success changes `GET /me`, which replaces these screens with the member's.
  const {submit, isSuccess} = useInviteCodeSubmit(form);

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
      <InviteCodeField control={form.control} onSubmitEditing={submit} />
      <FormError control={form.control} />
      <SubmitButton control={form.control} label="Join practice" disabled={isSuccess} onPress={submit} />
      <Divider />
      <Column gap="sm">
        <Text color="textSecondary" align="center">
          Running your own practice?
        </Text>
        <Button
          variant="tonal"
          label="Create practice"
          requiresConnection
          onPress={() => navigation.navigate('CreatePractice')}
        />
      </Column>
    </BrandScreen>
  );
}
