import chunk from 'lodash/chunk';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { groupByBranch } from './branchSections';
import { TableTile } from './TableTile';
import { useLiveBranchId } from './useLiveBranchId';
import type { TableState } from '../../api/generated';
import { Column } from '../../components/layout/Stack';
import {
  type RefreshHandler,
  usePageScrollProps,
} from '../../components/layout/usePageScrollProps';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { EmptyState } from '../../components/states/EmptyState';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { TableIcon } from '../../theme/icons';
import { spacing } from '../../theme/metrics';

export const DEFAULT_COLUMN_COUNT = 3;
const MIN_COLUMN_COUNT = 2;
const TILE_MIN_WIDTH = 100;
const TILE_GAP = spacing.sm + spacing.xxs;

interface TableGridProps {
  tables: TableState[];
  /** Hidden while there is no table. */
  header: ReactElement;
  selectedTableId: string | undefined;
  onSelect: (table: TableState) => void;
  onRefresh: RefreshHandler;
}

function calculateColumnCount(listWidth: number, fontScale: number): number {
  const availableWidth = listWidth - 2 * spacing.screen + TILE_GAP;
  const columnWidth = TILE_MIN_WIDTH * fontScale + TILE_GAP;
  return Math.max(Math.floor(availableWidth / columnWidth), MIN_COLUMN_COUNT);
}

export function TableGrid({
  tables,
  header,
  selectedTableId,
  onSelect,
  onRefresh,
}: TableGridProps): ReactElement {
  const { t } = useTranslation();
  const scrollProps = usePageScrollProps(onRefresh);
  const hasBranchFilter = useLiveBranchId() !== null;
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth();
  const columnCount = width > 0 ? calculateColumnCount(width, fontScale) : DEFAULT_COLUMN_COUNT;
  const sections = groupByBranch(tables).map((section) => ({
    ...section,
    data: chunk(section.data, columnCount),
  }));

  function renderCell(table: TableState | undefined, columnIndex: number): ReactElement {
    return (
      <Column key={table?.id ?? columnIndex} isFlexible>
        {table && (
          <TableTile table={table} isSelected={table.id === selectedTableId} onSelect={onSelect} />
        )}
      </Column>
    );
  }

  return (
    <Column isFlexible onLayout={onLayout}>
      <SectionList
        {...scrollProps}
        sections={sections}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={tables.length > 0 ? header : null}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState
            icon={TableIcon}
            title={t('live.tables.emptyTitle')}
            message={t('live.tables.emptyMessage')}
          />
        }
        renderSectionHeader={({ section }) =>
          hasBranchFilter ? null : <SectionTitle title={section.title} />
        }
        renderItem={({ item: rowTables }) => (
          <View style={styles.row}>
            {range(columnCount).map((index) => renderCell(rowTables[index], index))}
          </View>
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  row: { flexDirection: 'row', gap: TILE_GAP, marginBottom: TILE_GAP },
});
