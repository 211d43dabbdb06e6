import {hasQueryFailed, QueryState} from './QueryState';
import {Screen} from './Screen';
import {SkeletonCard} from './SkeletonCard';

/** Shows the skeleton or error of `query` under `title`, and then the whole screen that `children(data)` returns. */
export function QueryScreen({title, query, skeleton = <SkeletonCard />, children}) {
  if (query.currentData && !hasQueryFailed(query)) {
    return children(query.currentData);
  }
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={skeleton} />
    </Screen>
  );
}
