import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CellFormatter } from './cellFormat';
import { useCellFormatter } from './useCellFormatter';
import type { ReportResult } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/layout/Stack';
import { type Stat, StatRow } from '../../../components/StatRow';
import { useFormatters } from '../../../hooks/useFormatters';

// One figure would leave most of the row empty, and three amounts do not fit on a phone.
const SIDE_BY_SIDE_COUNT = 2;

/** Returns the key figures with the main one first: the first amount among the totals. */
function listTotalKpis(
  { columns, columnTypes, kpiColumns, totals }: ReportResult,
  formatCell: CellFormatter,
): Stat[] {
  const mainIndex = kpiColumns.find((index) => columnTypes[index] === 'money');
  return sortBy(kpiColumns, (index) => index !== mainIndex).map((index) => ({
    label: columns[index] ?? '',
    value: formatCell(totals ?? [], index),
  }));
}

/** Returns the subtotals of a statement with the main one first: its last line. */
function listSubtotalKpis({ rows, subtotalRows }: ReportResult, formatCell: CellFormatter): Stat[] {
  return sortBy(subtotalRows, (index) => index !== subtotalRows.at(-1)).map((index) => {
    const row = rows[index] ?? [];
    return { label: formatCell(row, 0), value: formatCell(row, 1) };
  });
}

export function KpiCard({ result }: { result: ReportResult }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const formatCell = useCellFormatter(result);
  const listKpis = result.totals ? listTotalKpis : listSubtotalKpis;
  const [mainKpi, ...otherKpis] = listKpis(result, formatCell);
  if (!mainKpi) {
    return null;
  }
  return (
    <Card>
      <View accessible aria-label={`${mainKpi.label}: ${mainKpi.value}`}>
        <Row isSpread wraps>
          <AppText variant="secondary" color="textSecondary">
            {mainKpi.label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('reports.generatedAt', { time: formatRecentTime(result.generatedAt) })}
          </AppText>
        </Row>
        <AppText variant="amount" fitsOneLine>
          {mainKpi.value}
        </AppText>
      </View>
      {otherKpis.length > 0 && (
        <>
          <Divider />
          {otherKpis.length === SIDE_BY_SIDE_COUNT ? (
            <StatRow stats={otherKpis} />
          ) : (
            <Column gap="sm">
              {otherKpis.map((kpi) => (
                <DetailRow key={kpi.label} {...kpi} />
              ))}
            </Column>
          )}
        </>
      )}
    </Card>
  );
}
