import {useNavigation} from '@react-navigation/native';
import {useRedeemInviteMutation} from '../api/generatedApi';
import {TextField, useSubmit} from '../components';

export function InviteCodeField(props) {
  return (
    <TextField
      name="code"
      label="Invite code"
      hint="No code yet? Ask your practice for one."
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}

/** `submit` redeems the form's `code`, or opens InviteDetails if the server needs more. */
export function useInviteCodeSubmit(form) {
  const navigation = useNavigation();
  const [redeemInvite, {isSuccess}] = useRedeemInviteMutation();

  function openDetailsIfRequired(error, {code}) {
    const areDetailsRequired = error.code === 'details_required';
    if (areDetailsRequired) {
      navigation.navigate('InviteDetails', {code, message: error.message, fieldNames: Object.keys(error.fields)});
    }
    return areDetailsRequired;
  }

  const submit = useSubmit(form, (values) => redeemInvite({redemptionRequest: values}), {
    onError: openDetailsIfRequired,
  });
  return {submit, isSuccess};
}
