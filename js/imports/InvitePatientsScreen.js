import {useState} from 'react';
import {
  useCancelInvitationsMutation,
  useGetInvitationSummaryQuery,
  useSendInvitationsMutation,
} from '../api/generatedApi';
import {
  Button,
  ChoiceRow,
  EmptyState,
  ListRow,
  Notice,
  QueryState,
  RowGroup,
  Screen,
  SkeletonCard,
  Text,
  useConfirm,
  useMutationFeedback,
} from '../components';
import {formatCount} from '../utilities/Formatting';

const POLLING_INTERVAL_MS = 5000;

function BookingReminder({isChecked, onChange, onOpenSchedule}) {
  return (
    <>
      <Notice
        tone="warning"
        title="Enter existing bookings first"
        message="Patients can book as soon as they join. A visit that’s only in your old diary looks like a free time."
      />
      <RowGroup>
        <ChoiceRow
          role="checkbox"
          title="Our bookings are in Fovea"
          checked={isChecked}
          onPress={() => onChange(!isChecked)}
        />
      </RowGroup>
      <Button variant="text" icon="calendar-outline" label="Open the schedule" onPress={onOpenSchedule} />
    </>
  );
}

function SentInvitations({summary: {sentCount, waitingCount, openCodeCount}}) {
  const confirm = useConfirm();
  const runMutation = useMutationFeedback();
  const [cancelInvitations] = useCancelInvitationsMutation();

  async function cancelAll() {
    const isConfirmed = await confirm({
      title: 'Cancel the emailed invites?',
      message:
        'Unused codes stop working and waiting emails aren’t sent. Patients who have joined keep their accounts.',
      confirmLabel: 'Cancel invites',
      cancelLabel: 'Keep them',
      destructive: true,
    });
    if (isConfirmed) {
      await runMutation(cancelInvitations(), 'Invites cancelled');
    }
  }

  const rows = [
    ['Sent', sentCount],
    ['Waiting to be sent', waitingCount],
    ['Codes not used yet', openCodeCount],
  ];
  return (
    <>
      <RowGroup>
        {rows.map(([title, count]) => (
          <ListRow key={title} title={title} trailing={<Text tabular>{count.toLocaleString()}</Text>} />
        ))}
      </RowGroup>
      {waitingCount + openCodeCount > 0 && (
        <Button variant="destructive" label="Cancel emailed invites" requiresConnection onPress={cancelAll} />
      )}
    </>
  );
}

function InvitationHeading({summary: {uninvitedCount, waitingCount, sentCount}, onImport}) {
  if (uninvitedCount > 0) {
    return (
      <EmptyState
        compact
        icon="email-outline"
        title={`${formatCount(uninvitedCount, 'patient')} to invite`}
        message="They have an email address and no account. Each gets their own code and the steps to join."
      />
    );
  }
  return waitingCount + sentCount > 0 ? (
    <EmptyState
      compact
      icon="email-check-outline"
      tone="success"
      title={waitingCount > 0 ? 'Invites are on their way' : 'Everyone is invited'}
      message="A code works for 7 days from its email. You can make a new one from the patient’s record."
    />
  ) : (
    <EmptyState
      icon="email-outline"
      title="Nobody to invite yet"
      message="Add or import patients with an email address, then invite them all from here."
      action={{label: 'Import a patient list', icon: 'file-upload-outline', onPress: onImport}}
    />
  );
}

export function InvitePatientsScreen({navigation}) {
  const runMutation = useMutationFeedback();
  const [areBookingsEntered, setAreBookingsEntered] = useState(false);
  const [sendInvitations] = useSendInvitationsMutation();
  const query = useGetInvitationSummaryQuery();
  const {uninvitedCount = 0, waitingCount = 0} = query.currentData ?? {};
  useGetInvitationSummaryQuery(undefined, {
    skip: waitingCount === 0,
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  return (
    <Screen
      title="Invite patients"
      footer={
        uninvitedCount > 0 && (
          <Button
            label={`Email ${formatCount(uninvitedCount, 'invite')}`}
            icon="send-outline"
            requiresConnection
            disabled={!areBookingsEntered}
            onPress={() => runMutation(sendInvitations(), 'Sending invites')}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<SkeletonCard />}>
        {(summary) => (
          <>
            <InvitationHeading summary={summary} onImport={() => navigation.navigate('ImportPatients')} />
            {uninvitedCount > 0 && (
              <BookingReminder
                isChecked={areBookingsEntered}
                onChange={setAreBookingsEntered}
                onOpenSchedule={() => navigation.popTo('Tabs', {screen: 'ScheduleTab'})}
              />
            )}
            {uninvitedCount + waitingCount > summary.remainingTodayCount && (
              <Notice
                message={`Your practice can send ${formatCount(summary.dailyLimit, 'email')} a day. The rest follow on the next days, with codes that start when they’re sent.`}
              />
            )}
            {summary.sentCount + waitingCount > 0 && <SentInvitations summary={summary} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
