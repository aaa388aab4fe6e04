import sortBy from 'lodash/sortBy';
import { memo, type ReactElement } from 'react';

import { BarCard, HeatMapCard, LineCard } from './AxisChartCards';
import { buildChartData, type ChartData, type ChartProps, summarizeItems } from './chartData';
import { ChartImage } from './ChartImage';
import { Card } from '../../../components/Card';
import { BarList, type BarListItem } from '../../../components/charts/BarList';
import { DonutChart, type DonutShare } from '../../../components/charts/DonutChart';
import { i18n } from '../../../i18n';
import type { CellFormatter } from '../result/cellFormat';
import { useCellFormatter } from '../result/useCellFormatter';

const MAX_RANKING_LENGTH = 5;
// A bar chart with more positions is drawn as a line, because its bars would be too narrow.
const MAX_BAR_COUNT = 45;

function buildChartTitle({ result: { columns }, chart }: ChartProps): string {
  const label = (columns[chart.labelColumn] ?? '').toLowerCase();
  const [value, ...otherValues] = chart.valueColumns.map((index) => columns[index]);
  return value && otherValues.length === 0
    ? i18n.t('reports.chart.title', { value, label })
    : i18n.t('reports.chart.titleWithoutValue', { label });
}

/** Ranks the first positions of a single series, or several series at their only position. */
function listRankingItems({ series, formatLabel }: ChartData): BarListItem[] {
  return series.flatMap(({ name, values, formatValue }) =>
    values.slice(0, MAX_RANKING_LENGTH).map((value, index) => ({
      key: `${name}:${index}`,
      label: series.length > 1 ? name : formatLabel(index),
      value,
      formattedValue: formatValue(index),
    })),
  );
}

function listDonutShares({ result, chart }: ChartProps, formatCell: CellFormatter): DonutShare[] {
  const [valueColumn = 0] = chart.valueColumns;
  const [firstRow = []] = result.rows;
  // A last slice that sums the remaining rows keeps its position.
  const hasRemainder = chart.slices.length < result.rows.length;
  const slices = hasRemainder ? chart.slices : sortBy(chart.slices, ({ value }) => -Number(value));
  return slices.map(({ label, value }) => {
    // The other cells of the first row supply the currency.
    const row = firstRow.map((cell, index) => (index === valueColumn ? value : cell));
    return {
      label,
      caption: label,
      value: Number(value),
      formattedValue: formatCell(row, valueColumn),
    };
  });
}

/** Draws the chart that the result describes. An unknown type or all-zero data has no chart. */
export const ChartCard = memo(function ChartCard(props: ChartProps): ReactElement | null {
  const { result, chart } = props;
  const formatCell = useCellFormatter(result);
  const data = buildChartData(props, formatCell);
  const positionCount = data.axisLabels.length;
  const title = buildChartTitle(props);

  if (data.series.every(({ values }) => values.every((value) => value === 0))) {
    return null;
  }
  if (chart.type === 'donut') {
    const shares = listDonutShares(props, formatCell);
    return (
      <Card title={title}>
        <ChartImage summary={summarizeItems(shares)}>
          <DonutChart shares={shares} />
        </ChartImage>
      </Card>
    );
  }
  if (chart.type === 'ranking' || (chart.type === 'line' && positionCount === 1)) {
    const items = listRankingItems(data);
    return (
      <Card title={title}>
        <ChartImage summary={summarizeItems(items)}>
          <BarList items={items} />
        </ChartImage>
      </Card>
    );
  }
  switch (chart.type) {
    case 'bar':
      return positionCount > MAX_BAR_COUNT ? (
        <LineCard title={title} data={data} />
      ) : (
        <BarCard title={title} data={data} />
      );
    case 'line':
      return <LineCard title={title} data={data} />;
    case 'heat_map':
      return <HeatMapCard title={title} data={data} />;
    default:
      return null;
  }
});
