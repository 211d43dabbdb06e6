import {useDeleteAccountMutation, useGetPatientQuery} from '../api/generatedApi';
import {useCallPractice} from '../booking/useCallPractice';
import {Avatar, Button, ListRow, RowGroup, Screen, SectionHeader, useConfirm, useMutationFeedback} from '../components';
import {RecordExportSettings} from '../exports/RecordExportSettings';
import {formatPhoneNumber} from '../utilities/PhoneNumbers';
import {useSession} from '../utilities/SessionContext';
import {NotificationSettings} from './NotificationSettings';

const ROLE_NAMES = {admin: 'Admin', optometrist: 'Optometrist', patient: 'Patient'};

function getRoleName({role, isOwner, patientId}) {
  if (role === 'patient' && !patientId) {
    return 'Parent or carer';
  }
  return isOwner ? 'Owner' : ROLE_NAMES[role];
}

function AccountSettings({navigation}) {
  const {account, member, isStaff} = useSession();
  const {currentData: patient} = useGetPatientQuery({patientId: member.patientId}, {skip: !member.patientId});
  const roleName = getRoleName(member);
  return (
    <RowGroup>
      <ListRow
        title={patient?.fullName ?? roleName}
        subtitle={account.email}
        leading={patient ? <Avatar name={patient.fullName} /> : <Avatar icon="account-outline" tone="primary" />}
      />
      {!isStaff && (
        <ListRow
          icon="card-account-details-outline"
          title="Contact details"
          onPress={() => navigation.navigate(member.patientId ? 'ContactDetails' : 'GuardianPhone')}
        />
      )}
      {!isStaff && (
        <ListRow icon="account-multiple-outline" title="Family" onPress={() => navigation.navigate('Family')} />
      )}
      <ListRow icon="lock-outline" title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
    </RowGroup>
  );
}

function PracticeContact() {
  const {practice} = useSession();
  const callAction = useCallPractice();
  return (
    <>
      <SectionHeader title="Your practice" />
      <RowGroup>
        <ListRow icon="map-marker-outline" title={practice.name} subtitle={practice.address} />
        {callAction ? (
          <ListRow
            icon={callAction.icon}
            title={callAction.label}
            subtitle={formatPhoneNumber(practice.phone)}
            onPress={callAction.onPress}
          />
        ) : null}
      </RowGroup>
    </>
  );
}

function DeleteAccountButton() {
  const {member, practice, dependants, isStaff, signOut} = useSession();
  const [deleteAccount] = useDeleteAccountMutation();
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();

  async function confirmDeletion() {
    if (member.isOwner) {
      await confirm({
        title: 'You own this practice',
        message:
          'Make another admin the owner first, in Staff accounts under Practice. Then you can delete your account.',
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return;
    }
    const keptData =
      dependants.length > 0 ? 'your family’s records, and all appointments' : 'your record, and your appointments';
    const consequence = isStaff
      ? `You’ll lose access to ${practice.name}. The records you wrote stay with the practice.`
      : `${practice.name} keeps ${keptData} stay booked. To use Fovea again, you’ll need a new invite.`;
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: consequence,
      confirmLabel: 'Delete account',
      destructive: true,
    });
    if (isConfirmed && !(await runMutation(deleteAccount())).error) {
      await signOut();
    }
  }

  return <Button requiresConnection variant="destructive" label="Delete my account" onPress={confirmDeletion} />;
}

export function SettingsScreen({navigation}) {
  const {isStaff, signOut} = useSession();
  return (
    <Screen large title="Settings">
      <AccountSettings navigation={navigation} />
      {!isStaff && <NotificationSettings />}
      {!isStaff && <RecordExportSettings />}
      <PracticeContact />
      <Button variant="tonal" icon="logout" label="Sign out" onPress={signOut} />
      <DeleteAccountButton />
    </Screen>
  );
}
