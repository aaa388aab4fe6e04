import { api, type AuditEventPage, type MarkReadRequest } from './generated';
import { type Cursor, CURSOR_PAGINATION } from './usePagedQuery';
import { getEventWindowStart } from '../domain/eventWindow';

export type EventFilters = Pick<MarkReadRequest, 'branchId' | 'type' | 'staffId'>;

export const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listEventPages: build.infiniteQuery<AuditEventPage, EventFilters, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => {
        const since = new Date(getEventWindowStart(Date.now())).toISOString();
        return { url: '/events', params: { ...queryArg, since, cursor: pageParam } };
      },
      providesTags: ['events'],
    }),
    // Declared as a mutation, so that its responses enter neither the query nor the offline cache.
    fetchEventsAfter: build.mutation<AuditEventPage, { afterSequence: number; cursor: Cursor }>({
      query: (params) => ({ url: '/events', params }),
    }),
  }),
});
