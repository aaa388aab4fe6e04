import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LivePane } from './LivePane';
import { ReceiptDetail } from './ReceiptDetail';
import { TableGrid } from './TableGrid';
import { TablesSkeleton } from './TablesSkeleton';
import { TablesSummary } from './TablesSummary';
import {
  buildReceiptParams,
  isTableOccupied,
  useTableSelection,
  useTablesQuery,
} from './useTables';
import { Chip } from '../../components/filters/Chip';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ReceiptIcon } from '../../theme/icons';

const TABLE_FILTERS = ['all', 'open'] as const;

export function TablesTab(): ReactElement {
  const { t } = useTranslation();
  const query = useTablesQuery();
  const { selectedTableId, selectTable } = useTableSelection();
  const [activeFilter, setActiveFilter] = useState<(typeof TABLE_FILTERS)[number]>('all');
  const allTables = query.data?.items ?? [];
  const tables = { all: allTables, open: allTables.filter(isTableOccupied) };
  const selectedTable = tables.open.find((table) => table.id === selectedTableId);

  return (
    <LivePane
      filters={TABLE_FILTERS.map((filter) => {
        const name = t(`live.tables.${filter}`);
        return (
          <Chip
            key={filter}
            label={query.data ? `${name} ${tables[filter].length}` : name}
            isSelected={filter === activeFilter}
            onPress={() => setActiveFilter(filter)}
          />
        );
      })}
      detail={
        selectedTable ? (
          <ReceiptDetail {...buildReceiptParams(selectedTable)} />
        ) : (
          <EmptyState
            icon={ReceiptIcon}
            title={t('live.tables.placeholderTitle')}
            message={t('live.tables.placeholderMessage')}
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<TablesSkeleton />}
        errorMessage={t('live.tables.loadFailed')}
      >
        {({ totals }) => (
          <TableGrid
            tables={tables[activeFilter]}
            header={<TablesSummary totals={totals} />}
            selectedTableId={selectedTable?.id}
            onSelect={selectTable}
            onRefresh={query.refetch}
          />
        )}
      </QueryBoundary>
    </LivePane>
  );
}
