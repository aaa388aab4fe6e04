import type { ReactElement } from 'react';
import { ActivityIndicator, SectionList, View } from 'react-native';

import { radii, spacing } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/ThemeContext';
import { Divider } from '../Divider';
import { SectionTitle } from './SectionTitle';
import { type RefreshHandler, usePageScrollProps } from '../layout/usePageScrollProps';

const INITIAL_ROW_COUNT = 14;
const WINDOW_SIZE_IN_SCREENS = 7;

export interface ListSection<Item> {
  key: string;
  title?: string;
  data: Item[];
}

interface GroupedListProps<Item> {
  sections: ListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Provides pull to refresh and, for a paged query, loading more at the end. */
  query?: { refetch: RefreshHandler; loadMore?: () => void; isLoadingMore?: boolean };
}

/** A virtualized list whose sections look like `ListGroup`. Empty sections are omitted. */
export function GroupedList<Item extends { id: string }>({
  sections,
  renderRow,
  emptyState,
  header,
  query,
}: GroupedListProps<Item>): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const scrollProps = usePageScrollProps(query?.refetch);
  return (
    <SectionList<Item, ListSection<Item>>
      {...scrollProps}
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={(item) => item.id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE_IN_SCREENS}
      onEndReached={query?.loadMore}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        query?.isLoadingMore ? <ActivityIndicator color={colors.accent} /> : null
      }
      renderSectionHeader={({ section }) =>
        section.title ? <SectionTitle title={section.title} /> : null
      }
      renderSectionFooter={() => <View style={styles.sectionGap} />}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === section.data.length - 1 && styles.lastCell,
          ]}
        >
          {index > 0 && <Divider isInset />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { marginBottom: spacing.md },
  sectionGap: { height: spacing.md },
  cell: { backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: radii.listGroup, borderTopRightRadius: radii.listGroup },
  lastCell: { borderBottomLeftRadius: radii.listGroup, borderBottomRightRadius: radii.listGroup },
}));
