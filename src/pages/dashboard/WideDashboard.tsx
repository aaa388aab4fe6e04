import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BranchComparison } from './BranchComparison';
import { NoSalesCard } from './NoSalesCard';
import { OverviewSkeleton } from './OverviewSkeleton';
import { PaymentsCard } from './PaymentsCard';
import { SalesCharts } from './SalesCharts';
import { hasSales } from './salesSeries';
import { Shortcuts } from './Shortcuts';
import { SilentTillNotice } from './SilentTillNotice';
import { TopProductsCard } from './TopProductsCard';
import { TurnoverCard } from './TurnoverCard';
import { useBranchSort } from './useBranchSort';
import { useSalesRefresh, useSalesSummary } from './useSalesQueries';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { Column, Row } from '../../components/layout/Stack';
import { QueryBoundary } from '../../components/states/QueryBoundary';

const CURVE_HEIGHT = 160;
const BAR_CHART_HEIGHT = 200;

/** The overview and the branch comparison in two columns. */
export function WideDashboard(): ReactElement {
  const { t } = useTranslation();
  const summaryQuery = useSalesSummary();
  const refreshSales = useSalesRefresh();
  const branchSort = useBranchSort();
  return (
    <QueryBoundary
      query={summaryQuery}
      skeleton={<OverviewSkeleton />}
      errorMessage={t('dashboard.loadFailed')}
    >
      {(summary) => (
        <ScrollPage onRefresh={refreshSales}>
          <SilentTillNotice tills={summary.silentTills} />
          <Row gap="md" style={styles.columns}>
            <Column gap="md" style={styles.mainColumn}>
              <TurnoverCard summary={summary} curveHeight={CURVE_HEIGHT} />
              {hasSales(summary) ? (
                <>
                  <SalesCharts summary={summary} chartHeight={BAR_CHART_HEIGHT} />
                  <TopProductsCard summary={summary} />
                </>
              ) : (
                <NoSalesCard lastSaleDate={summary.lastSaleDate} />
              )}
            </Column>
            <Column gap="md" style={styles.sideColumn}>
              <Shortcuts />
              {hasSales(summary) && <PaymentsCard summary={summary} />}
              <BranchComparison sort={branchSort} />
            </Column>
          </Row>
        </ScrollPage>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  mainColumn: { flex: 1 },
  sideColumn: { width: '41%', minWidth: 330 },
});
