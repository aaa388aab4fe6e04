import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SalesSummary } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useFormatters } from '../../hooks/useFormatters';

const DEDUCTIONS = ['discounts', 'complimentary', 'refunds'] as const;

interface BreakdownSheetProps {
  summary: SalesSummary;
  onClose: () => void;
}

export function BreakdownSheet({
  summary: { breakdown, turnover },
  onClose,
}: BreakdownSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <BottomSheet title={t('dashboard.breakdown.title')} onClose={onClose}>
      <DetailRow label={t('dashboard.breakdown.gross')} value={formatAmount(breakdown.gross)} />
      {DEDUCTIONS.map((name) => (
        <DetailRow
          key={name}
          label={t(`dashboard.breakdown.${name}`)}
          value={formatAmount(-Number(breakdown[name]))}
        />
      ))}
      <Divider />
      <DetailRow isTotal label={t('dashboard.metrics.turnover')} value={formatAmount(turnover)} />
      <DetailRow label={t('dashboard.breakdown.tax')} value={formatAmount(breakdown.tax)} />
      <DetailRow label={t('dashboard.breakdown.net')} value={formatAmount(breakdown.net)} />
      <AppText variant="secondary" color="textSecondary">
        {t('dashboard.breakdown.note')}
      </AppText>
    </BottomSheet>
  );
}
