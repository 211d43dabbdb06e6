import {createApi} from '@reduxjs/toolkit/query/react';

export const baseApi = createApi({
  baseQuery: (request, api) => api.extra.sendRequest(request, api),
  endpoints: () => ({}),
});
