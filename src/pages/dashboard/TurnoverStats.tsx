import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type SalesSummary } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { type Stat, StatRow } from '../../components/StatRow';
import { formatNumber } from '../../domain/numbers';
import { useFormatters } from '../../hooks/useFormatters';
import { usePermission } from '../../hooks/usePermissions';

export function TurnoverStats({ summary }: { summary: SalesSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { branchId, comparedUntil } = summary;
  const liveBranchIds = usePermission('live.view')?.branchIds;
  const canViewTables = liveBranchIds && (branchId === null || liveBranchIds.includes(branchId));
  const showsTables = canViewTables && comparedUntil !== null;
  const { data: tables, isStale } = useCachedQuery(
    api.endpoints.getTableTotals,
    { branchId },
    { skip: !showsTables },
  );

  const stats: Stat[] = [
    { label: t('dashboard.metrics.receiptCount'), value: formatNumber(summary.receiptCount) },
    { label: t('dashboard.averageReceipt'), value: formatAmount(summary.averageReceipt) },
  ];
  if (tables && tables.tableCount > 0) {
    // A stale amount belongs to the previously selected branch.
    const value = formatAmount(isStale ? null : tables.openAmount);
    stats.push({ label: t('dashboard.onOpenTables'), value });
  }
  return <StatRow stats={stats} />;
}
