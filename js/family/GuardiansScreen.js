import {useGetPatientRecordQuery} from '../api/generatedApi';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  SectionHeader,
  SkeletonList,
} from '../components';
import {useInviteSheet} from '../practice/invites/useInviteSheet';
import {GuardianCard} from './GuardianCard';
import {describeEnd} from './GuardianshipParts';

function Guardianships({record: {patient, guardianships}, onOpenDependant}) {
  const guardianLinks = guardianships.filter(({patientId}) => patientId === patient.id);
  const dependantLinks = guardianships.filter(({patientId}) => patientId !== patient.id);
  return (
    <>
      <SectionHeader title={`Guardians of ${patient.fullName}`} />
      {guardianLinks.map((guardianship) => (
        <GuardianCard key={guardianship.id} guardianship={guardianship} />
      ))}
      {guardianLinks.length === 0 && (
        <Card padded={false}>
          <EmptyState
            compact
            icon="account-multiple-outline"
            title="No guardians"
            message="Invite a parent or carer to book for this patient and get their reminders."
          />
        </Card>
      )}
      {dependantLinks.length > 0 && (
        <>
          <SectionHeader title="Dependants" />
          <RowGroup>
            {dependantLinks.map((link) => (
              <ListRow
                key={link.id}
                leading={<Avatar name={link.patientName} />}
                title={link.patientName}
                subtitle={describeEnd(link)}
                onPress={() => onOpenDependant(link.patientId)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

export function GuardiansScreen({navigation, route}) {
  const {patientId} = route.params;
  const query = useGetPatientRecordQuery({patientId});
  const {createInvite, inviteSheet} = useInviteSheet();
  const canInvite = query.currentData?.patient.archived === false;

  return (
    <Screen
      title="Family access"
      onRefresh={query.refetch}
      footer={
        canInvite && (
          <Button
            icon="account-plus-outline"
            label="Invite a guardian"
            requiresConnection
            onPress={() => createInvite({role: 'patient', targetId: patientId, forGuardian: true})}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<SkeletonList rowCount={2} hasAvatar />}>
        {(record) => (
          <Guardianships record={record} onOpenDependant={(id) => navigation.push('Guardians', {patientId: id})} />
        )}
      </QueryState>
      {inviteSheet}
    </Screen>
  );
}
