import orderBy from 'lodash/orderBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BranchTable } from './BranchTable';
import { ComparisonCaption } from './ComparisonCaption';
import { PeriodStepper } from './PeriodStepper';
import type { BranchMetric, BranchSort } from './useBranchSort';
import { useBranchSummaries } from './useSalesQueries';
import type { BranchSummaryPage, TurnoverFigures } from '../../api/generated';
import { Card } from '../../components/Card';
import { ChangeLabel } from '../../components/ChangeLabel';
import { BarList } from '../../components/charts/BarList';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { formatNumber } from '../../domain/numbers';
import { useFormatters } from '../../hooks/useFormatters';

function BranchCards({ page, sort }: { page: BranchSummaryPage; sort: BranchSort }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const branches = orderBy(page.items, (branch) => Number(branch[sort.metric]), sort.direction);

  function formatMetric(figures: TurnoverFigures, metric: BranchMetric): string {
    return metric === 'receiptCount'
      ? formatNumber(figures.receiptCount)
      : formatAmount(figures[metric]);
  }

  return (
    <>
      <Card
        title={t(`dashboard.byBranch.${sort.metric}`)}
        accessory={<PeriodStepper isCompact displayed={page} />}
      >
        <BarList
          items={branches.map((branch) => ({
            key: branch.branchId,
            label: branch.name,
            value: Number(branch[sort.metric]),
            formattedValue: formatMetric(branch, sort.metric),
            accessory: sort.metric === 'turnover' && <ChangeLabel percent={branch.changePercent} />,
          }))}
        />
        {sort.metric === 'turnover' && (
          <ComparisonCaption period={page.period} comparedUntil={page.comparedUntil} />
        )}
      </Card>
      <BranchTable branches={branches} total={page.total} sort={sort} formatMetric={formatMetric} />
    </>
  );
}

export function BranchComparison({ sort }: { sort: BranchSort }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      isInline
      query={useBranchSummaries()}
      skeleton={<ListSkeleton hasIcons={false} />}
      errorMessage={t('dashboard.loadFailed')}
    >
      {(page) => <BranchCards page={page} sort={sort} />}
    </QueryBoundary>
  );
}
