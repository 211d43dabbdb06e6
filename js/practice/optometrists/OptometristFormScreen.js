import {useGetAvailabilityQuery, useListOptometristsQuery, useListServicesQuery} from '../../api/generatedApi';
import {QueryState, Screen, SkeletonCard} from '../../components';
import {OptometristForm} from './OptometristForm';

export function OptometristFormScreen({route}) {
  const optometristId = route.params?.optometristId;
  const servicesQuery = useListServicesQuery();
  const optometristsQuery = useListOptometristsQuery(undefined, {skip: !optometristId});
  const availabilityQuery = useGetAvailabilityQuery({optometristId}, {skip: !optometristId});
  const optometrist = optometristsQuery.currentData?.results.find(({id}) => id === optometristId);
  const title = optometristId ? 'Edit optometrist' : 'New optometrist';

  // A cached list can predate the profile, and a form without its profile would create another.
  const profileQuery = {...optometristsQuery, currentData: optometrist};
  const queries = optometristId ? [servicesQuery, availabilityQuery, profileQuery] : [servicesQuery];
  const pendingQuery = queries.find(({currentData}) => !currentData);
  if (pendingQuery) {
    return (
      <Screen title={title}>
        <QueryState query={pendingQuery} skeleton={<SkeletonCard detailCount={5} />} />
      </Screen>
    );
  }
  return (
    <OptometristForm
      title={title}
      services={servicesQuery.currentData.results}
      optometrist={optometrist}
      savedHours={availabilityQuery.currentData?.weeklyHours}
    />
  );
}
