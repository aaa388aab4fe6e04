import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BRANCH_METRICS, type BranchMetric, type BranchSort } from './useBranchSort';
import type { BranchSummary, TurnoverFigures } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/layout/Stack';
import { SortHeader } from '../../components/SortHeader';
import { spacing } from '../../theme/metrics';

const CHARACTER_WIDTH = 8;
const MIN_COLUMN_WIDTH = 54;
const SORTED_MIN_COLUMN_WIDTH = 68;
const MIN_NAME_WIDTH = 84;

interface BranchTableProps {
  branches: BranchSummary[];
  total: TurnoverFigures;
  sort: BranchSort;
  formatMetric: (figures: TurnoverFigures, metric: BranchMetric) => string;
}

/** On a narrow screen the figures wrap below the branch name. */
export function BranchTable({
  branches,
  total,
  sort,
  formatMetric,
}: BranchTableProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const totalRow = { ...total, branchId: 'total', name: t('common.allBranches') };
  const rows = branches.length > 1 ? [...branches, totalRow] : branches;

  function getColumnStyle(metric: BranchMetric): { width: number } {
    const contentWidths = rows.map((row) => formatMetric(row, metric).length * CHARACTER_WIDTH);
    const minWidth = metric === sort.metric ? SORTED_MIN_COLUMN_WIDTH : MIN_COLUMN_WIDTH;
    return { width: Math.max(minWidth, ...contentWidths) * fontScale };
  }

  return (
    <Card style={styles.table}>
      <Row>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.nameHeader}
        >
          {t('common.branch')}
        </AppText>
        {BRANCH_METRICS.map((metric) => (
          <SortHeader
            key={metric}
            label={t(`dashboard.metrics.${metric}`)}
            direction={metric === sort.metric ? sort.direction : undefined}
            onPress={() => sort.toggleSort(metric)}
            style={[getColumnStyle(metric), metric === 'turnover' && styles.shrinking]}
          />
        ))}
      </Row>
      {rows.map((row) => {
        const textProps = {
          variant: 'secondary',
          weight: row === totalRow ? 'bold' : 'medium',
        } as const;
        return (
          <Fragment key={row.branchId}>
            <Divider />
            <Row accessible role="row" wraps style={styles.row}>
              <View style={styles.name}>
                <AppText {...textProps}>{row.name}</AppText>
              </View>
              <Row>
                {BRANCH_METRICS.map((metric) => (
                  <AppText
                    key={metric}
                    {...textProps}
                    align="right"
                    isTabular
                    fitsOneLine
                    style={getColumnStyle(metric)}
                  >
                    {formatMetric(row, metric)}
                  </AppText>
                ))}
              </Row>
            </Row>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: spacing.xxs },
  nameHeader: { flexGrow: 1, flexShrink: 0 },
  shrinking: { flexShrink: 1 },
  row: { justifyContent: 'flex-end', rowGap: spacing.xs, paddingVertical: spacing.md },
  name: { flex: 1, minWidth: MIN_NAME_WIDTH },
});
