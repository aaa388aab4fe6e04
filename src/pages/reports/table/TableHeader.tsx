import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PagedCells } from './PagedCells';
import type { ColumnPager } from './useColumnPager';
import { type ResultTableModel, useTablePadding } from './useResultTable';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout/Stack';
import { SortHeader } from '../../../components/SortHeader';
import { ChevronLeftIcon, ChevronRightIcon } from '../../../theme/icons';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeContext';

interface TableHeaderProps {
  table: ResultTableModel;
  pager: ColumnPager;
  rowCount: number;
}

function PagerBar({ table, pager, rowCount }: TableHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pageIndex, setPageIndex } = pager;
  const { pages } = table.layout;
  // The fixed first column counts as part of the first page.
  const countColumnsBefore = (index: number): number =>
    index === 0 ? 0 : 1 + pages.slice(0, index).flat().length;
  const buttonProps = { variant: 'plain', iconSize: sizes.iconSmall } as const;
  return (
    <Row style={styles.pagerBar}>
      <Column isFlexible>
        <AppText variant="caption" color="textSecondary">
          {t('reports.table.rowCount', { count: rowCount })}
        </AppText>
      </Column>
      <IconButton
        {...buttonProps}
        icon={ChevronLeftIcon}
        label={t('reports.table.previousColumns')}
        isDisabled={pageIndex === 0}
        onPress={() => setPageIndex(pageIndex - 1)}
      />
      <AppText variant="caption" weight="semibold">
        {t('reports.table.columnPage', {
          range: uniq([countColumnsBefore(pageIndex) + 1, countColumnsBefore(pageIndex + 1)]).join(
            '–',
          ),
          total: countColumnsBefore(pages.length),
        })}
      </AppText>
      <IconButton
        {...buttonProps}
        icon={ChevronRightIcon}
        label={t('reports.table.nextColumns')}
        isDisabled={pageIndex === pages.length - 1}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
    </Row>
  );
}

export function TableHeader(props: TableHeaderProps): ReactElement {
  const styles = useStyles();
  const paddingHorizontal = useTablePadding();
  const { layout, sort, toggleSort } = props.table;
  return (
    <View style={[styles.header, paddingHorizontal > 0 && styles.rounded, { paddingHorizontal }]}>
      <View style={styles.content}>
        {layout.pages.length > 1 && <PagerBar {...props} />}
        <PagedCells
          layout={layout}
          slideStyle={props.pager.slideStyle}
          accessiblePageIndex={props.pager.pageIndex}
          renderCell={({ index, label, isNumeric }) => (
            <SortHeader
              label={label}
              align={isNumeric ? 'right' : 'left'}
              direction={index === sort?.columnIndex ? sort.direction : undefined}
              onPress={() => toggleSort(index)}
            />
          )}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { backgroundColor: colors.surface },
  rounded: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  pagerBar: { gap: 0, marginRight: -spacing.md },
  // The fill hides rows that scroll behind the corners. The border overlaps that of the first row.
  content: {
    marginBottom: -1,
    paddingTop: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
