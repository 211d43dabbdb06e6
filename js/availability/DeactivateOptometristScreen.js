import {
  useListOptometristsQuery,
  useReassignUpcomingAppointmentsMutation,
  useUpdateOptometristMutation,
} from '../api/generatedApi';
import {createPagedQuery} from '../api/pagedQuery';
import {Button, EmptyState, Notice, Screen, useConfirm, useMutationFeedback, useSnackbar} from '../components';
import {useHasColleague} from '../schedule/useHasColleague';
import {formatCount} from '../utilities/Formatting';
import {VisitList} from './VisitList';

const useUpcomingVisitPages = createPagedQuery('listUpcomingAppointments');

function ReassignAllButton({optometristId}) {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const runMutation = useMutationFeedback();
  const [reassignAppointments] = useReassignUpcomingAppointmentsMutation();

  async function reassignAll() {
    const isConfirmed = await confirm({
      title: 'Reassign all visits?',
      message: 'Each visit keeps its time and goes to a colleague who is free. The rest stay in this list.',
      confirmLabel: 'Reassign visits',
      cancelLabel: 'Go back',
    });
    if (!isConfirmed) {
      return;
    }
    let totalCount = 0;
    let hasMore = true;
    while (hasMore) {
      const {data} = await runMutation(reassignAppointments({optometristId}));
      if (!data) {
        return;
      }
      totalCount += data.reassignedCount;
      hasMore = data.hasMore;
    }
    showSnackbar(
      totalCount > 0 ? `${formatCount(totalCount, 'visit')} reassigned` : 'No colleague is free at those times',
    );
  }

  return <Button label="Reassign all" icon="swap-horizontal" requiresConnection onPress={reassignAll} />;
}

export function DeactivateOptometristScreen({navigation, route}) {
  const {optometristId} = route.params;
  const query = useUpcomingVisitPages({optometristId});
  const optometrists = useListOptometristsQuery().currentData?.results;
  const [updateOptometrist] = useUpdateOptometristMutation();
  const runMutation = useMutationFeedback();
  const name = optometrists?.find(({id}) => id === optometristId)?.displayName ?? 'This optometrist';
  const hasColleague = useHasColleague(optometristId);
  const count = query.currentData?.count;

  async function deactivateOptometrist() {
    const request = updateOptometrist({optometristId, patchedOptometristValuesRequest: {active: false}});
    const {error} = await runMutation(request, `${name} is now inactive`);
    if (error) {
      query.refetch();
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title="Deactivate optometrist"
      scroll={false}
      footer={
        count > 0 && hasColleague ? (
          <ReassignAllButton optometristId={optometristId} />
        ) : (
          <Button
            variant="destructiveFilled"
            label="Deactivate"
            requiresConnection
            disabled={count !== 0}
            onPress={deactivateOptometrist}
          />
        )
      }
    >
      <VisitList
        query={query}
        header={
          count > 0 && (
            <Notice
              tone="warning"
              title={`${name} has ${formatCount(count, 'upcoming visit')}`}
              message={`${hasColleague ? 'Reassign or cancel' : 'Cancel'} each one. Then you can deactivate the profile.`}
            />
          )
        }
        empty={
          <EmptyState
            icon="account-off-outline"
            title="Ready to deactivate"
            message={`${name} has no upcoming visits and will no longer be bookable. Past visits and records are kept, and you can activate the profile again.`}
          />
        }
      />
    </Screen>
  );
}
