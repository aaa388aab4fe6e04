import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useElapsedTime } from './elapsedTime';
import type { TableTotals } from '../../api/generated';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import { useFormatters } from '../../hooks/useFormatters';

export function TablesSummary({ totals }: { totals: TableTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const longestOpenTime = useElapsedTime(totals.earliestOpenedAt);
  const counts = { occupied: totals.occupiedCount, total: totals.tableCount };
  return (
    <Card>
      <StatRow
        stats={[
          { label: t('live.tables.openAmount'), value: formatAmount(totals.openAmount) },
          { label: t('live.tables.occupied'), value: t('live.tables.occupiedCount', counts) },
          { label: t('live.tables.longestOpen'), value: longestOpenTime },
        ]}
      />
    </Card>
  );
}
