import {radius} from '../theme';
import {hasQueryFailed, QueryState} from './QueryState';
import {Screen} from './Screen';
import {Skeleton} from './Skeleton';

/** Shows the skeleton or error of `query` under `title`, and then the whole screen that `children(data)` returns. */
export function QueryScreen({title, query, skeleton = <Skeleton height={280} borderRadius={radius.card} />, children}) {
  if (query.currentData && !hasQueryFailed(query)) {
    return children(query.currentData);
  }
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={skeleton} />
    </Screen>
  );
}
