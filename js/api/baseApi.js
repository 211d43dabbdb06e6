import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery} from './baseQuery';

const FRESH_DATA_SECONDS = 5;

export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  // The default holds back every invalidation until all requests settle, so one upload would stall live updates.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: FRESH_DATA_SECONDS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
