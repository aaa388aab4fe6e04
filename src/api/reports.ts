import type { ApiError } from './errors';
import {
  api,
  type CreateReportRunApiArg,
  type PickerPage,
  type ReportResult,
  type ReportRunItem,
  type ReportRunReference,
  type SearchReportOptionsApiArg,
} from './generated';
import type { ApiRequest, ApiResult } from './httpClient';
import { type Cursor, CURSOR_PAGINATION } from './usePagedQuery';

// The server fails a run after 20 seconds in the queue plus 40 seconds of execution.
const RUN_TIMEOUT_MS = 65_000;
// The server holds each poll for 2 seconds. The delay limits the rate if it answers earlier.
const POLL_DELAY_MS = 100;
const RUN_FAILED: ApiError = { kind: 'rejected', code: 'report_run_failed' };

type RequestSender = <Data>(request: ApiRequest) => Promise<ApiResult<Data>>;

async function waitForResult(
  runId: string,
  sendRequest: RequestSender,
): Promise<ApiResult<ReportResult>> {
  const deadline = Date.now() + RUN_TIMEOUT_MS;
  for (;;) {
    const { data: run, error } = await sendRequest<ReportRunItem>({ url: `/report-runs/${runId}` });
    if (error) {
      return { error };
    }
    if (run.status !== 'queued' || Date.now() >= deadline) {
      return run.result ? { data: run.result } : { error: RUN_FAILED };
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_DELAY_MS));
  }
}

async function runReport(
  { id, reportRunInput }: CreateReportRunApiArg,
  sendRequest: RequestSender,
): Promise<ApiResult<ReportResult>> {
  const { data: run, error } = await sendRequest<ReportRunReference>({
    url: `/reports/${id}/runs`,
    method: 'POST',
    body: reportRunInput,
  });
  return error ? { error } : waitForResult(run.id, sendRequest);
}

export const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A query is keyed by its arguments, so a slow run cannot replace the result of newer filters.
    runReport: build.query<ReportResult, CreateReportRunApiArg>({
      queryFn: (args, _api, _options, baseQuery) => runReport(args, baseQuery as RequestSender),
      extraOptions: { skipsOfflineCache: true },
      providesTags: ['reports'],
    }),
    listPickerPages: build.infiniteQuery<PickerPage, SearchReportOptionsApiArg, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { paramType, search }, pageParam }) => ({
        url: `/report-options/${paramType}`,
        params: { search, cursor: pageParam },
      }),
      extraOptions: { skipsOfflineCache: true },
      providesTags: ['reports'],
    }),
  }),
});
