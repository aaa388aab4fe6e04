import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboardFilters } from './useDashboardFilters';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/states/EmptyState';
import { formatDate } from '../../domain/dates';
import type { IsoDate } from '../../domain/periods';
import { CalendarIcon, ReceiptIcon } from '../../theme/icons';

export function NoSalesCard({ lastSaleDate }: { lastSaleDate: IsoDate | null }): ReactElement {
  const { t } = useTranslation();
  const { today, selectDate } = useDashboardFilters();
  const date = formatDate(lastSaleDate ?? today, today);
  return (
    <Card>
      <EmptyState
        icon={ReceiptIcon}
        title={t('dashboard.empty.title')}
        message={
          lastSaleDate ? t('dashboard.empty.lastSales', { date }) : t('dashboard.empty.message')
        }
      >
        {lastSaleDate !== null && (
          <Button
            variant="tonal"
            icon={CalendarIcon}
            label={t('dashboard.empty.showLastSales', { date })}
            onPress={() => selectDate(lastSaleDate)}
          />
        )}
      </EmptyState>
    </Card>
  );
}
