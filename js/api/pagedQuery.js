import {useCallback, useMemo} from 'react';
import {api, endpointDefinitions} from './endpointDefinitions';

function joinPages(pages) {
  // A row that moves between two page requests would otherwise appear twice.
  const rows = pages.flatMap((page) => page.results);
  return [...new Map(rows.map((row) => [row.id ?? row, row])).values()];
}

/**
 * Returns a hook that pages through the `{results, next}` list of `operationId`. Call it at module level.
 *
 * The hook takes the generated hook's arguments and returns its result, with `data` and `currentData` as one
 * `{results, next}` that holds every loaded row, plus `loadMore` and `isLoadingMore`. An invalidation refetches the
 * loaded pages from the first, following the new cursors.
 */
export function createPagedQuery(operationId) {
  const {query, providesTags} = endpointDefinitions[operationId];
  const endpointName = `${operationId}Pages`;
  if (!api.endpoints[endpointName]) {
    api.injectEndpoints({
      endpoints: (build) => ({
        [endpointName]: build.infiniteQuery({
          infiniteQueryOptions: {initialPageParam: '', getNextPageParam: (lastPage) => lastPage.next},
          query: ({queryArg, pageParam}) => query({...queryArg, cursor: pageParam || undefined}),
          providesTags,
        }),
      }),
    });
  }
  const {useInfiniteQuery} = api.endpoints[endpointName];

  return function usePagedQuery(queryArgument = {}, options = {}) {
    const result = useInfiniteQuery(queryArgument, options);
    const {currentData, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage} = result;
    const list = useMemo(
      () =>
        currentData && {
          ...currentData.pages[0],
          results: joinPages(currentData.pages),
          next: currentData.pages.at(-1).next,
        },
      [currentData],
    );
    const loadMore = useCallback(() => {
      if (hasNextPage && !isFetching) {
        fetchNextPage();
      }
    }, [hasNextPage, isFetching, fetchNextPage]);

    return {...result, data: list, currentData: list, loadMore, isLoadingMore: isFetchingNextPage};
  };
}
