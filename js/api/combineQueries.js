/** Presents parallel `queries` to QueryState as one, whose `currentData` lists their responses once all have one. */
export function combineQueries(queries) {
  const responses = queries.map((query) => query.currentData);
  return {
    currentData: responses.includes(undefined) ? undefined : responses,
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
