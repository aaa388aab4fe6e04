import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SalesSummary } from '../../api/generated';
import { Card } from '../../components/Card';
import { DonutChart } from '../../components/charts/DonutChart';
import { useFormatters } from '../../hooks/useFormatters';

const PAYMENT_TYPES = ['card', 'cash', 'other'] as const;

export function PaymentsCard({ summary }: { summary: SalesSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const shares = PAYMENT_TYPES.map((type) => ({
    label: t(`dashboard.payments.types.${type}`),
    caption: t(`dashboard.payments.largest.${type}`),
    value: Number(summary[type]),
    formattedValue: formatAmount(summary[type]),
  }));
  return (
    <Card title={t('dashboard.payments.title')}>
      <DonutChart shares={shares} />
    </Card>
  );
}
