import {View} from 'react-native';
import {ErrorState} from './EmptyState';
import {SkeletonList} from './Skeleton';

const ACCESS_LOST_STATUSES = [403, 404];

function hasNoResults(data) {
  return data.results?.length === 0;
}

/** A failed refetch leaves cached content in place, unless the resource is gone or no longer permitted. */
export function hasQueryFailed({currentData, error, isFetching}) {
  return Boolean(error) && !isFetching && (currentData === undefined || ACCESS_LOST_STATUSES.includes(error.status));
}

/**
 * Renders an RTK Query result as a skeleton, an error, `empty`, or `children(data)`.
 * It reads `currentData` because `data` still holds the previous argument's response while the next one loads.
 */
export function QueryState({query, skeleton = <SkeletonList />, empty, isEmpty = hasNoResults, compact, children}) {
  const {currentData, error, refetch} = query;
  if (hasQueryFailed(query)) {
    return <ErrorState error={error} onRetry={refetch} compact={compact} />;
  }
  if (currentData === undefined) {
    return (
      <View accessible role="progressbar" aria-label="Loading" aria-busy>
        {skeleton}
      </View>
    );
  }
  return empty && isEmpty(currentData) ? empty : children(currentData);
}
