import {useListOptometristsQuery, useUpdateOptometristMutation} from '../api/generatedApi';
import {createPagedQuery} from '../api/pagedQuery';
import {Button, EmptyState, Notice, Screen, useMutationFeedback} from '../components';
import {formatCount} from '../utilities/Formatting';
import {VisitList} from './VisitList';

const useUpcomingVisitPages = createPagedQuery('listUpcomingAppointments');

export function DeactivateOptometristScreen({navigation, route}) {
  const {optometristId} = route.params;
  const query = useUpcomingVisitPages({optometristId});
  const optometrists = useListOptometristsQuery().currentData?.results;
  const [updateOptometrist] = useUpdateOptometristMutation();
  const runMutation = useMutationFeedback();
  const name = optometrists?.find(({id}) => id === optometristId)?.displayName ?? 'This optometrist';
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
        <Button
          variant="destructiveFilled"
          label="Deactivate"
          requiresConnection
          disabled={count !== 0}
          onPress={deactivateOptometrist}
        />
      }
    >
      <VisitList
        query={query}
        header={
          count > 0 && (
            <Notice
              tone="warning"
              title={`${name} has ${formatCount(count, 'upcoming visit')}`}
              message="Reassign or cancel each one. Then you can deactivate the profile."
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
