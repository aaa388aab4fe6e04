import {
  buildQueryView,
  type QueryOptions,
  type QueryState,
  type QueryView,
  useCacheEntry,
} from './queryView';

interface QueryEndpoint<Args, Data> {
  name: string;
  Types: { QueryArg: Args; ResultType: Data };
  useQuery: NoInfer<(args: Args, options: QueryOptions) => QueryState<Data>>;
}

/** Runs a query and shows its cached response until the server answers. */
export function useCachedQuery<Args, Data>(
  { name, useQuery }: QueryEndpoint<Args, Data>,
  args: NoInfer<Args>,
  options: QueryOptions = {},
): QueryView<Data> {
  return buildQueryView<Data>(useQuery(args, options), useCacheEntry(name, args, options));
}
