import maxBy from 'lodash/maxBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SalesBarCard } from './SalesBarCard';
import { getTradingHourBounds } from './salesSeries';
import { api, type HourlySalesPage } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { Skeleton } from '../../components/states/Skeleton';
import { formatHour } from '../../domain/dates';
import type { IsoDate } from '../../domain/periods';
import { useFormatters } from '../../hooks/useFormatters';

const SKELETON_HEIGHT = 150;

interface ChartProps {
  title: string;
  height?: number;
}

function HourlyChart({
  sales,
  ...chartProps
}: ChartProps & { sales: HourlySalesPage }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const [pressedHour, setPressedHour] = useState<number>();
  const items = sales.items.slice(
    ...getTradingHourBounds(sales.items.map((item) => Number(item.turnover) !== 0)),
  );
  const selectedItem =
    items.find((item) => item.hour === pressedHour) ??
    maxBy(items, (item) => Number(item.turnover));
  return (
    <SalesBarCard
      {...chartProps}
      intervals={items.map((item) => ({
        ...item,
        name: formatHour(item.hour),
        axisLabel: String(item.hour).padStart(2, '0'),
      }))}
      selectedIndex={items.findIndex((item) => item === selectedItem)}
      onSelect={(index) => setPressedHour(items[index]?.hour)}
    >
      {Number(sales.untimedTurnover) !== 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('dashboard.untimedSales', { amount: formatAmount(sales.untimedTurnover) })}
        </AppText>
      )}
    </SalesBarCard>
  );
}

interface HourlySalesCardProps extends ChartProps {
  date: IsoDate;
  branchId: string | null;
}

export function HourlySalesCard({
  date,
  branchId,
  ...chartProps
}: HourlySalesCardProps): ReactElement {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.listHourlySales, { date, branchId });
  const skeleton = (
    <Card title={chartProps.title}>
      <Skeleton height={SKELETON_HEIGHT} />
    </Card>
  );
  return (
    <QueryBoundary
      isInline
      query={query}
      skeleton={skeleton}
      errorMessage={t('dashboard.loadFailed')}
    >
      {(sales) => <HourlyChart {...chartProps} sales={sales} />}
    </QueryBoundary>
  );
}
