import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { TableHeader } from './TableHeader';
import { TableRow } from './TableRow';
import { useColumnPager } from './useColumnPager';
import { useResultTable } from './useResultTable';
import type { ReportResult } from '../../../api/generated';
import {
  type RefreshHandler,
  usePageScrollProps,
} from '../../../components/layout/usePageScrollProps';
import { spacing } from '../../../theme/metrics';

const INITIAL_ROW_COUNT = 20;
const WINDOW_SIZE_IN_SCREENS = 7;

interface ResultTableProps {
  result: ReportResult;
  /** Scrolls with the table, above its sticky header. */
  summary: ReactElement;
  onRefresh: RefreshHandler;
}

/** A virtualized, sortable table. Columns that do not fit slide in beside the first one. */
export function ResultTable({ result, summary, onRefresh }: ResultTableProps): ReactElement {
  const scrollProps = usePageScrollProps(onRefresh);
  const table = useResultTable(result);
  const pager = useColumnPager(table.layout);
  return (
    <GestureDetector gesture={pager.gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={table.onLayout} style={styles.container}>
        <SectionList
          {...scrollProps}
          sections={[{ data: table.rows }]}
          keyExtractor={({ kind, index }) => `${kind}:${index}`}
          stickySectionHeadersEnabled
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={WINDOW_SIZE_IN_SCREENS}
          ListHeaderComponent={summary}
          ListHeaderComponentStyle={styles.summary}
          renderSectionHeader={() => (
            <TableHeader table={table} pager={pager} rowCount={result.rows.length} />
          )}
          renderItem={({ item }) => (
            <TableRow
              row={item}
              isLast={item === table.rows.at(-1)}
              layout={table.layout}
              slideStyle={pager.slideStyle}
              formatCell={table.formatCell}
            />
          )}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  summary: { marginBottom: spacing.md },
});
