import {createPagedQuery} from '../api/pagedQuery';
import {EmptyState, Notice, Screen} from '../components';
import {formatAffectedCount} from './TimeOffCard';
import {VisitList} from './VisitList';

const useAffectedVisitPages = createPagedQuery('listAffectedAppointments');

export function AffectedVisitsScreen({navigation, route}) {
  const query = useAffectedVisitPages({optometristId: route.params.optometristId});
  const count = query.currentData?.count;
  return (
    <Screen title="Visits to review" scroll={false}>
      <VisitList
        query={query}
        header={
          count > 0 && (
            <Notice
              tone="warning"
              title={`${formatAffectedCount(count)} outside working time`}
              message="Each stays booked until you change or cancel it."
            />
          )
        }
        empty={
          <EmptyState
            icon="calendar-check-outline"
            title="Nothing left to review"
            message="Every booked visit falls within working time."
            action={{label: 'Done', onPress: () => navigation.goBack()}}
          />
        }
      />
    </Screen>
  );
}
