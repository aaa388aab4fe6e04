import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ReceiptDetailParams } from './ReceiptDetailScreen';
import { useLiveBranchId } from './useLiveBranchId';
import { api, type TablePage, type TableState, useGetTableTotalsQuery } from '../../api/generated';
import type { QueryView } from '../../api/queryView';
import { useCachedQuery } from '../../api/useCachedQuery';
import { useDetailSelection } from '../../hooks/useDetailSelection';

export function isTableOccupied(table: TableState): boolean {
  return table.receiptIds.length > 0;
}

export function buildReceiptParams(table: TableState): ReceiptDetailParams {
  return { title: table.name, subtitle: table.branchName, receiptIds: table.receiptIds };
}

/** Realtime events patch single tables, so the totals come from a query that they invalidate. */
export function useTablesQuery(): QueryView<TablePage> {
  const args = { branchId: useLiveBranchId() };
  const query = useCachedQuery(api.endpoints.listTables, args);
  const totalsQuery = useGetTableTotalsQuery(args);
  return {
    ...query,
    data: query.data && { ...query.data, totals: totalsQuery.currentData ?? query.data.totals },
    refetch: () => Promise.all([query.refetch(), totalsQuery.refetch()]),
  };
}

/** `selectTable` keeps its identity, so that unchanged tiles skip rendering. */
export function useTableSelection(): {
  selectedTableId: string | undefined;
  selectTable: (table: TableState) => void;
} {
  const navigation = useNavigation();
  const openReceipts = useCallback(
    (table: TableState) => navigation.navigate('ReceiptDetail', buildReceiptParams(table)),
    [navigation],
  );
  const [selection, selectTable] = useDetailSelection(openReceipts);
  return { selectedTableId: selection?.id, selectTable };
}
