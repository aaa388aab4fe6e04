import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSalesCard } from './NoSalesCard';
import { OverviewFilters } from './OverviewFilters';
import { OverviewSkeleton } from './OverviewSkeleton';
import { PaymentsCard } from './PaymentsCard';
import { SalesCharts } from './SalesCharts';
import { hasSales } from './salesSeries';
import { Shortcuts } from './Shortcuts';
import { SilentTillNotice } from './SilentTillNotice';
import { TopProductsCard } from './TopProductsCard';
import { TurnoverCard } from './TurnoverCard';
import { useSalesRefresh, useSalesSummary } from './useSalesQueries';
import { FilterBar } from '../../components/filters/FilterBar';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { QueryBoundary } from '../../components/states/QueryBoundary';

const CURVE_HEIGHT = 76;

export function OverviewTab(): ReactElement {
  const { t } = useTranslation();
  const summaryQuery = useSalesSummary();
  const refreshSales = useSalesRefresh();
  return (
    <>
      <FilterBar>
        <OverviewFilters />
      </FilterBar>
      <QueryBoundary
        query={summaryQuery}
        skeleton={<OverviewSkeleton />}
        errorMessage={t('dashboard.loadFailed')}
      >
        {(summary) => (
          <ScrollPage onRefresh={refreshSales}>
            <SilentTillNotice tills={summary.silentTills} />
            <TurnoverCard summary={summary} curveHeight={CURVE_HEIGHT} />
            {!hasSales(summary) && <NoSalesCard lastSaleDate={summary.lastSaleDate} />}
            <Shortcuts />
            {hasSales(summary) && (
              <>
                <PaymentsCard summary={summary} />
                <SalesCharts summary={summary} />
                <TopProductsCard summary={summary} />
              </>
            )}
          </ScrollPage>
        )}
      </QueryBoundary>
    </>
  );
}
