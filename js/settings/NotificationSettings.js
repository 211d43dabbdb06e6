import {useState} from 'react';
import {useUpdatePreferencesMutation} from '../api/generatedApi';
import {Notice, RowGroup, SectionHeader, SwitchRow, useMutationFeedback} from '../components';
import {useNotificationPermission} from '../notifications/useNotificationPermission';
import {useDevice} from '../utilities/DeviceContext';
import {useSession} from '../utilities/SessionContext';

/** The switch moves at once, and moves back if the save fails. */
function PreferenceSwitch({name, onEnable, ...rowProps}) {
  const {member} = useSession();
  const [updatePreferences, {isLoading}] = useUpdatePreferencesMutation();
  const runMutation = useMutationFeedback();
  const savedValue = member[name];
  const [pendingValue, setPendingValue] = useState(null);
  if (pendingValue === savedValue) {
    setPendingValue(null);
  }

  async function saveValue(value) {
    if (isLoading) {
      return;
    }
    setPendingValue(value);
    const {error} = await runMutation(updatePreferences({patchedPreferencesRequest: {[name]: value}}));
    if (error) {
      setPendingValue(null);
    } else if (value) {
      await onEnable?.();
    }
  }

  return <SwitchRow requiresConnection value={pendingValue ?? savedValue} onValueChange={saveValue} {...rowProps} />;
}

export function NotificationSettings() {
  const {member} = useSession();
  const device = useDevice();
  const {permission, requestPermission} = useNotificationPermission();
  return (
    <>
      <SectionHeader title="Reminders and messages" />
      <RowGroup>
        <PreferenceSwitch
          name="pushEnabled"
          icon="bell-outline"
          label="Push notifications"
          onEnable={permission === 'undetermined' ? requestPermission : undefined}
        />
        <PreferenceSwitch name="emailEnabled" icon="email-outline" label="Email" />
      </RowGroup>
      {permission === 'denied' && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title="Push off"
          message={`Your phone blocks Fovea’s notifications.${member.emailEnabled ? ' Emails still go out.' : ''}`}
          action={{label: 'Open settings', onPress: device.notifications.openSettings}}
        />
      )}
      {permission === 'undetermined' && member.pushEnabled && (
        <Notice
          icon="bell-outline"
          message="Allow notifications to get reminders on this phone."
          action={{label: 'Allow', onPress: requestPermission}}
        />
      )}
      {!member.pushEnabled && !member.emailEnabled && (
        <Notice tone="warning" message="With both off, you won’t be reminded of appointments." />
      )}
    </>
  );
}
