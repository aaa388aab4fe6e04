import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportDetail } from './ReportDetail';
import { ResultSkeleton } from './result/ResultSkeleton';
import { api } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { DetailFrame } from '../../components/layout/DetailFrame';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ReportsIcon } from '../../theme/icons';

export type ReportParams = { reportId: string };

export function ReportScreen({ route }: StaticScreenProps<ReportParams>): ReactElement {
  const { t } = useTranslation();
  const catalogQuery = useCachedQuery(api.endpoints.listReports, undefined);
  const report = catalogQuery.data?.items.find(({ id }) => id === route.params.reportId);
  if (report) {
    return <ReportDetail report={report} />;
  }
  return (
    <DetailFrame title={t('reports.report')}>
      <QueryBoundary
        query={catalogQuery}
        skeleton={<ResultSkeleton />}
        errorMessage={t('reports.catalogFailed')}
      >
        {() => (
          <EmptyState
            icon={ReportsIcon}
            title={t('errors.notFound')}
            message={t('reports.unavailableMessage')}
          />
        )}
      </QueryBoundary>
    </DetailFrame>
  );
}
