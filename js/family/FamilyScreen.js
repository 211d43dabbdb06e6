import {useRevokeGuardianshipMutation} from '../api/generatedApi';
import {Button, Card, EmptyState, Screen, Text, useConfirm, useMutationFeedback} from '../components';
import {getToday} from '../utilities/DateTime';
import {formatAge} from '../utilities/Formatting';
import {useSession} from '../utilities/SessionContext';
import {usePatientId} from '../utilities/usePatientId';
import {AccessLine, describeEnd, PersonHeading, RevokeButton} from './GuardianshipParts';

function DependantCard({dependant}) {
  const {timeZone} = useSession();
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();
  const [revokeGuardianship] = useRevokeGuardianshipMutation();
  const {guardianshipId, fullName, dateOfBirth, canReadCare} = dependant;

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `Remove ${fullName}?`,
      message:
        'The practice keeps their record, and their visits stay booked. To add them again, you’ll need a guardian invite.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) {
      await runMutation(revokeGuardianship({guardianshipId}));
    }
  }

  return (
    <Card>
      <PersonHeading name={fullName} detail={formatAge(dateOfBirth, getToday(timeZone))} />
      <AccessLine icon="calendar-check-outline" text="You book their visits and get reminders" />
      <AccessLine
        icon={canReadCare ? 'eye-outline' : 'lock-outline'}
        text={canReadCare ? 'You can read their care' : 'Their care isn’t shared with you'}
      />
      <AccessLine icon="clock-outline" text={describeEnd(dependant)} />
      <RevokeButton label="Remove" aria-label={`Remove ${fullName}`} onPress={confirmRemoval} />
    </Card>
  );
}

export function FamilyScreen({navigation}) {
  const {dependants} = useSession();
  const canAddChild = usePatientId() !== null;
  return (
    <Screen
      title="Family"
      footer={
        <>
          {canAddChild && (
            <Button
              icon="plus"
              label="Add a child"
              requiresConnection
              onPress={() => navigation.navigate('AddChild')}
            />
          )}
          <Button
            variant={canAddChild ? 'text' : 'primary'}
            label="Enter an invite code"
            requiresConnection
            onPress={() => navigation.navigate('FamilyCode')}
          />
        </>
      }
    >
      {dependants.length === 0 ? (
        <EmptyState
          icon="account-multiple-outline"
          title="Book for your family"
          message={
            canAddChild
              ? 'Add a child who is new to the practice. For anyone who is already a patient, ask for a guardian invite.'
              : 'Ask the practice for an invite code to add someone.'
          }
        />
      ) : (
        <Text color="textSecondary">The people you book for as their parent or carer.</Text>
      )}
      {dependants.map((dependant) => (
        <DependantCard key={dependant.patientId} dependant={dependant} />
      ))}
    </Screen>
  );
}
