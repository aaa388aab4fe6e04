import { type ReactElement, use } from 'react';
import { ActivityIndicator, type ScrollViewProps, SectionList, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { radii, sizes, spacing } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/ThemeContext';
import { Divider } from '../Divider';
import { SectionTitle } from './SectionTitle';
import { DetailPaneContext } from '../layout/TwoPane';
import { type RefreshHandler, usePageScrollProps } from '../layout/usePageScrollProps';

const INITIAL_ROW_COUNT = 14;
const WINDOW_SIZE_IN_SCREENS = 7;
// Keeps the rest of a multiline field and the submit button above the keyboard.
const KEYBOARD_CLEARANCE = sizes.button * 3.5;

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
  /** Set when `header` contains a text field. */
  avoidsKeyboard?: boolean;
  /** Provides pull to refresh and, for a paged query, loading more at the end. */
  query?: { refetch: RefreshHandler; loadMore?: () => void; isLoadingMore?: boolean };
}

function renderKeyboardAwareScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}

/** A virtualized list whose sections look like `ListGroup`. Empty sections are omitted. */
export function GroupedList<Item extends { id: string }>({
  sections,
  renderRow,
  emptyState,
  header,
  avoidsKeyboard,
  query,
}: GroupedListProps<Item>): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const scrollProps = usePageScrollProps(query?.refetch);
  const outlineWidth = use(DetailPaneContext) ? 1 : 0;
  return (
    <SectionList<Item, ListSection<Item>>
      {...scrollProps}
      sections={sections.filter((section) => section.data.length > 0)}
      renderScrollComponent={avoidsKeyboard ? renderKeyboardAwareScrollView : undefined}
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
            { borderLeftWidth: outlineWidth, borderRightWidth: outlineWidth },
            index === 0 && [styles.firstCell, { borderTopWidth: outlineWidth }],
            index === section.data.length - 1 && [
              styles.lastCell,
              { borderBottomWidth: outlineWidth },
            ],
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
  cell: { borderColor: colors.outline, backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: radii.listGroup, borderTopRightRadius: radii.listGroup },
  lastCell: { borderBottomLeftRadius: radii.listGroup, borderBottomRightRadius: radii.listGroup },
}));
