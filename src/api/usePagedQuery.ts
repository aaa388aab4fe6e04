import { useMemo } from 'react';

import {
  buildQueryView,
  type QueryOptions,
  type QueryState,
  type QueryView,
  useCacheEntry,
} from './queryView';

export type Cursor = string | null;

interface Page {
  items: unknown[];
  nextCursor: Cursor;
}

interface PagedQueryState<PageData> extends QueryState<{ pages: PageData[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedEndpoint<Args, PageData> {
  name: string;
  Types: { QueryArg: Args; ResultType: PageData };
  useInfiniteQuery: NoInfer<(args: Args, options: QueryOptions) => PagedQueryState<PageData>>;
}

export interface PagedQueryView<Data> extends QueryView<Data> {
  isFetching: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** The `infiniteQueryOptions` of every list with keyset pagination. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page): Cursor => lastPage.nextCursor,
};

/** Returns the first page with the items of all pages. */
function useMergedPages<PageData extends Page>(pages?: PageData[]): PageData | undefined {
  return useMemo(
    () => pages?.[0] && { ...pages[0], items: pages.flatMap((page) => page.items) },
    [pages],
  );
}

/** Like `useCachedQuery` for an infinite query. The offline cache holds the first page. */
export function usePagedQuery<Args, PageData extends Page>(
  { name, useInfiniteQuery }: PagedEndpoint<Args, PageData>,
  args: NoInfer<Args>,
  options: QueryOptions = {},
): PagedQueryView<PageData> {
  const query = useInfiniteQuery(args, options);
  const data = useMergedPages<PageData>(query.data?.pages);
  const currentData = useMergedPages<PageData>(query.currentData?.pages);
  const cached = useCacheEntry<PageData>(name, args, options);
  return {
    ...buildQueryView({ ...query, data, currentData }, cached),
    isFetching: query.isFetching,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}
