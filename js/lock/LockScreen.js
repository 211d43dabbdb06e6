import {useEffect, useState} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';
import {useVerifyPasswordMutation} from '../api/generatedApi';
import {BrandScreen} from '../auth/BrandScreen';
import {unlockSchema} from '../auth/schemas';
import {Button, FormError, PasswordField, SubmitButton, useConfirm, useSchemaForm, useSubmit} from '../components';
import {useDevice} from '../utilities/DeviceContext';
import {useSession} from '../utilities/SessionContext';

const SIGN_OUT_QUESTION = {
  title: 'Sign out?',
  message: 'Anything you haven’t saved will be lost.',
  confirmLabel: 'Sign out',
  destructive: true,
};

/** Keeps the keyboard and Android's back button from acting on the screens under the lock. */
function useInputBlock() {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', () => true) : null;
    return () => subscription?.remove();
  }, []);
}

export function LockScreen({onUnlock}) {
  const {ownerAuthentication} = useDevice();
  const {account, signOut} = useSession();
  const confirm = useConfirm();
  const [canUsePhoneLock, setCanUsePhoneLock] = useState(false);
  const [verifyPassword] = useVerifyPasswordMutation();
  const form = useSchemaForm(unlockSchema, {password: ''});
  const submit = useSubmit(form, (values) => verifyPassword({passwordVerificationRequest: values}), {
    onSuccess: onUnlock,
  });
  useInputBlock();

  useEffect(() => {
    ownerAuthentication.isAvailable().then(setCanUsePhoneLock);
  }, [ownerAuthentication]);

  async function unlockWithPhone() {
    if (await ownerAuthentication.authenticate('Unlock Fovea')) {
      onUnlock();
    }
  }

  async function confirmSignOut() {
    if (await confirm(SIGN_OUT_QUESTION)) {
      await signOut();
    }
  }

  return (
    <BrandScreen
      title="Fovea is locked"
      message={'Patient records lock after 15 minutes without\u00a0use.'}
      footer={<Button variant="text" label="Sign out" onPress={confirmSignOut} />}
    >
      {canUsePhoneLock && <Button icon="fingerprint" label="Biometrics or passcode" onPress={unlockWithPhone} />}
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={`Signed in as ${account.email}`}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <SubmitButton
        control={form.control}
        variant={canUsePhoneLock ? 'tonal' : 'primary'}
        label="Unlock"
        onPress={submit}
      />
    </BrandScreen>
  );
}
