import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KpiCard } from './KpiCard';
import { ResultNotes } from './ResultNotes';
import { ResultSkeleton } from './ResultSkeleton';
import { useReportRun } from './useReportRun';
import type { CreateReportRunApiArg, ReportResult } from '../../../api/generated';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { Column } from '../../../components/layout/Stack';
import type { RefreshHandler } from '../../../components/layout/usePageScrollProps';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryBoundary } from '../../../components/states/QueryBoundary';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { ChartIcon, OfflineIcon } from '../../../theme/icons';
import { ChartCard } from '../chart/ChartCard';
import { ShareBar } from '../share/ShareBar';
import { ResultTable } from '../table/ResultTable';

interface ResultViewProps {
  result: ReportResult;
  onRefresh: RefreshHandler;
}

function ResultView({ result, onRefresh }: ResultViewProps): ReactElement {
  const { t } = useTranslation();
  if (result.rows.length === 0) {
    return (
      <ScrollPage onRefresh={onRefresh}>
        <EmptyState
          icon={ChartIcon}
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
        <ResultNotes result={result} />
      </ScrollPage>
    );
  }
  const summary = (
    <Column gap="md">
      <KpiCard result={result} />
      {result.chart && <ChartCard key={result.generatedAt} result={result} chart={result.chart} />}
      <ResultNotes result={result} />
    </Column>
  );
  return <ResultTable result={result} summary={summary} onRefresh={onRefresh} />;
}

/** Runs a report and shows its result, or the state that it is in, over the share buttons. */
export function ReportRun({ args }: { args: CreateReportRunApiArg }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useReportRun(args);
  if (!query) {
    return (
      <ScrollPage>
        <EmptyState
          icon={OfflineIcon}
          tone="warning"
          title={t('errors.network')}
          message={t('reports.offlineMessage')}
        />
      </ScrollPage>
    );
  }
  // Removing the refresh control while offline would remount the list on Android.
  const refreshResult = isOffline ? () => Promise.resolve() : query.refetch;
  return (
    <>
      <QueryBoundary
        query={query}
        skeleton={<ResultSkeleton />}
        errorMessage={t('reports.runFailed')}
      >
        {(result) => <ResultView result={result} onRefresh={refreshResult} />}
      </QueryBoundary>
      <ShareBar result={query.isStale ? undefined : query.data} />
    </>
  );
}
