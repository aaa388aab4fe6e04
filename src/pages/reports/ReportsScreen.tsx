import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportCatalog } from './catalog/ReportCatalog';
import { ReportDetail } from './ReportDetail';
import { api, type ReportDef } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { Screen } from '../../components/layout/Screen';
import { TwoPane } from '../../components/layout/TwoPane';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton, Skeleton } from '../../components/states/Skeleton';
import { useBusiness } from '../../hooks/useBusiness';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { ReportsIcon } from '../../theme/icons';
import { radii, sizes } from '../../theme/metrics';

/** A tablet's detail pane. */
function ReportPane({ report }: { report: ReportDef | undefined }): ReactElement {
  const { t } = useTranslation();
  return report ? (
    <ReportDetail key={report.id} report={report} />
  ) : (
    <EmptyState
      icon={ReportsIcon}
      title={t('reports.placeholderTitle')}
      message={t('reports.placeholderMessage')}
    />
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const catalogQuery = useCachedQuery(api.endpoints.listReports, undefined);
  const [selectedId, selectReport] = useDetailSelection((reportId: string) =>
    navigation.navigate('Report', { reportId }),
  );
  return (
    <Screen title={t('navigation.Reports')} subtitle={business.name}>
      <QueryBoundary
        query={catalogQuery}
        errorMessage={t('reports.catalogFailed')}
        skeleton={
          <>
            <Skeleton height={sizes.input} radius={radii.input} />
            <ListSkeleton />
          </>
        }
      >
        {({ items }) => (
          // The detail is outside the sub-tabs, so a swipe on its table never changes the category.
          <TwoPane
            list={
              <ReportCatalog
                reports={items}
                selectedId={selectedId}
                onSelect={selectReport}
                onRefresh={catalogQuery.refetch}
              />
            }
            detail={<ReportPane report={items.find(({ id }) => id === selectedId)} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
