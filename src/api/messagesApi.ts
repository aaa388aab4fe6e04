import { api, type StaffMessagePage } from './generated';
import { type Cursor, CURSOR_PAGINATION } from './usePagedQuery';

export const messagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMessagePages: build.infiniteQuery<StaffMessagePage, undefined, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/messages', params: { cursor: pageParam } }),
      providesTags: ['messages'],
    }),
  }),
});
