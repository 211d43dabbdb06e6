import {
  useRenewGuardianshipMutation,
  useRevokeGuardianshipMutation,
  useSetCareAccessMutation,
} from '../api/generatedApi';
import {
  Button,
  CallButton,
  Card,
  Column,
  Divider,
  Notice,
  Row,
  SwitchRow,
  useConfirm,
  useMutationFeedback,
} from '../components';
import {createStyles} from '../theme';
import {AccessLine, describeEnd, PersonHeading, RevokeButton} from './GuardianshipParts';

function useGuardianshipActions({id: guardianshipId, guardianName, patientName, sharesEmail}) {
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();
  const [setCareAccess, {isLoading: isSavingCareAccess}] = useSetCareAccessMutation();
  const [renewGuardianship] = useRenewGuardianshipMutation();
  const [revokeGuardianship] = useRevokeGuardianshipMutation();

  async function changeCareAccess(canReadCare) {
    const question = {
      title: `Share ${patientName}’s care?`,
      message: `${guardianName} will be able to read their history, plans, prescriptions and messages.`,
      confirmLabel: 'Share care',
    };
    if (!canReadCare || (await confirm(question))) {
      const mutation = setCareAccess({guardianshipId, careAccessRequest: {canReadCare}});
      await runMutation(mutation, canReadCare ? 'Care shared' : 'Care no longer shared');
    }
  }

  async function renewAccess() {
    const isConfirmed = await confirm({
      title: `Renew ${guardianName}’s access?`,
      message: `They will act for ${patientName} as an adult, until you revoke it. Check that you have consent first.`,
      confirmLabel: 'Renew',
    });
    if (isConfirmed) {
      await runMutation(renewGuardianship({guardianshipId}), 'Access renewed');
    }
  }

  async function revokeAccess() {
    const emailOutcome = sharesEmail ? ' The email address on this record is theirs, so it will be removed.' : '';
    const isConfirmed = await confirm({
      title: `Revoke ${guardianName}’s access?`,
      message: `They will no longer see, book for or hear about ${patientName}. Visits stay booked.${emailOutcome}`,
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (isConfirmed) {
      await runMutation(revokeGuardianship({guardianshipId}), 'Access revoked');
    }
  }

  return {changeCareAccess, isSavingCareAccess, renewAccess, revokeAccess};
}

export function GuardianCard({guardianship}) {
  const styles = useStyles();
  const {guardianName, guardianEmail, guardianPhone, canReadCare, hasEnded, canRenew} = guardianship;
  const {changeCareAccess, isSavingCareAccess, renewAccess, revokeAccess} = useGuardianshipActions(guardianship);
  return (
    <Card>
      <Row>
        <Column flex={1}>
          <PersonHeading name={guardianName} detail={guardianEmail} />
        </Column>
        {!hasEnded && <CallButton name={guardianName} phoneNumber={guardianPhone} />}
      </Row>
      {hasEnded ? (
        <Notice tone="warning" icon="clock-outline" message={describeEnd(guardianship)} />
      ) : (
        <>
          <AccessLine icon="calendar-check-outline" text="Books visits and gets reminders" />
          <AccessLine icon="clock-outline" text={describeEnd(guardianship)} />
          <Column gap="none" style={styles.switchRow}>
            <Divider bold />
            <SwitchRow
              label="Can read care"
              hint="History, plans, prescriptions and messages"
              value={canReadCare}
              disabled={isSavingCareAccess}
              requiresConnection
              onValueChange={changeCareAccess}
            />
          </Column>
        </>
      )}
      {canRenew && <Button variant="tonal" compact label="Renew access" requiresConnection onPress={renewAccess} />}
      <RevokeButton label="Revoke access" onPress={revokeAccess} />
    </Card>
  );
}

// The row's own padding replaces the card's gap.
const useStyles = createStyles(({spacing}) => ({switchRow: {marginBottom: -spacing.md}}));
