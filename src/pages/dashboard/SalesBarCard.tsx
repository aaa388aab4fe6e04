import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { StatusLabel } from '../../components/StatusLabel';
import { formatCompact, formatCurrency } from '../../domain/numbers';
import { useBusiness } from '../../hooks/useBusiness';

interface SalesInterval {
  name: string;
  axisLabel: string;
  turnover: string;
  receiptCount: number;
}

interface SalesBarCardProps extends PropsWithChildren {
  title: string;
  intervals: SalesInterval[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  height?: number;
}

/** A bar per hour or day, with the figures of the selected bar beside the title. */
export function SalesBarCard({
  title,
  intervals,
  children,
  ...chartProps
}: SalesBarCardProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useBusiness();
  const bars = intervals.map(({ name, axisLabel, turnover, receiptCount }) => ({
    label: axisLabel,
    value: Number(turnover),
    accessibilityLabel: [
      name,
      formatCurrency(turnover, currency),
      t('dashboard.receiptCount', { count: receiptCount }),
    ].join(' · '),
  }));
  const selectedBar = bars[chartProps.selectedIndex];
  return (
    <Card
      title={title}
      accessory={
        selectedBar && <StatusLabel tone="primary" label={selectedBar.accessibilityLabel} />
      }
    >
      <BarChart {...chartProps} bars={bars} formatTick={(tick) => formatCompact(tick, currency)} />
      {children}
    </Card>
  );
}
