import type { CreateReportRunApiArg, ReportResult } from '../../../api/generated';
import { buildQueryView, type QueryView } from '../../../api/queryView';
import { reportsApi } from '../../../api/reports';
import { useIsOffline } from '../../../hooks/useIsOffline';

const { useQuery, useQueryState } = reportsApi.endpoints.runReport;

/** Runs a report whenever `args` change. Returns null while offline with no result for `args`. */
export function useReportRun(args: CreateReportRunApiArg): QueryView<ReportResult> | null {
  const hasResult = useQueryState(args).currentData !== undefined;
  const skip = useIsOffline() && !hasResult;
  const query = useQuery(args, { skip });
  // The error of the previous attempt stays set during a retry.
  const error = query.isFetching ? undefined : query.error;
  return skip ? null : buildQueryView({ ...query, error }, null);
}
