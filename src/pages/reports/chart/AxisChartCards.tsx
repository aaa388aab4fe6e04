import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { abbreviateWeekday, type ChartData, findPeak, summarizeSeries } from './chartData';
import { ChartImage } from './ChartImage';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { BarChart } from '../../../components/charts/BarChart';
import { HeatMap } from '../../../components/charts/HeatMap';
import { LegendRow } from '../../../components/charts/LegendRow';
import { LineChart } from '../../../components/charts/LineChart';
import { Column, Row } from '../../../components/layout/Stack';
import { StatusLabel } from '../../../components/StatusLabel';
import { chartSeries, getSeriesColor } from '../../../theme/colors';
import { useColors } from '../../../theme/ThemeContext';

const PLOT_HEIGHT = 148;

interface AxisChartCardProps {
  title: string;
  data: ChartData;
}

interface SelectionCardProps extends PropsWithChildren {
  title: string;
  /** The parts of the label that describes the selected point. */
  selection: (string | undefined)[];
}

/** The label has its own line, so that its length never moves the plot under the user's finger. */
function SelectionCard({ title, selection, children }: SelectionCardProps): ReactElement {
  return (
    <Card title={title}>
      <Row>
        <StatusLabel tone="primary" label={compact(selection).join(' · ')} />
      </Row>
      {children}
    </Card>
  );
}

export function BarCard({ title, data }: AxisChartCardProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(() => findPeak(data.series).index);
  const [series] = data.series;
  const bars = data.axisLabels.map((label, index) => ({
    label,
    value: series?.values[index] ?? 0,
    accessibilityLabel: data.formatLabel(index),
  }));
  return (
    <SelectionCard
      title={title}
      selection={[data.formatLabel(selectedIndex), series?.formatValue(selectedIndex)]}
    >
      <ChartImage summary={summarizeSeries(data)}>
        <BarChart
          bars={bars}
          height={PLOT_HEIGHT}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
          formatTick={data.formatTick}
        />
      </ChartImage>
    </SelectionCard>
  );
}

/** Draws the largest series, one per chart color. Several series get a legend with their values. */
export function LineCard({ title, data }: AxisChartCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [selectedIndex, setSelectedIndex] = useState(() => findPeak(data.series).index);
  const series = sortBy(data.series, ({ values }) => -sum(values)).slice(0, chartSeries.length);
  const [values = [], ...otherSeries] = series.map((line) => line.values);
  const hasLegend = series.length > 1;
  const selectedValue = hasLegend ? undefined : series[0]?.formatValue(selectedIndex);
  return (
    <SelectionCard title={title} selection={[data.formatLabel(selectedIndex), selectedValue]}>
      <LineChart
        labels={data.axisLabels}
        values={values}
        otherSeries={otherSeries}
        height={PLOT_HEIGHT}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        formatTick={data.formatTick}
        accessibilityLabel={summarizeSeries({ ...data, series })}
      />
      {hasLegend && (
        <Column gap="sm">
          {series.map(({ name, formatValue }, index) => (
            <LegendRow
              key={name}
              color={getSeriesColor(colors, index)}
              label={name}
              formattedValue={formatValue(selectedIndex)}
            />
          ))}
        </Column>
      )}
      {series.length < data.series.length && (
        <AppText variant="caption" color="textSecondary">
          {t('reports.chart.seriesLimit', { shown: series.length, total: data.series.length })}
        </AppText>
      )}
    </SelectionCard>
  );
}

export function HeatMapCard({ title, data }: AxisChartCardProps): ReactElement {
  const [cell, setCell] = useState(() => {
    const { seriesIndex, index } = findPeak(data.series);
    return { rowIndex: seriesIndex, columnIndex: index };
  });
  const series = data.series[cell.rowIndex];
  return (
    <SelectionCard
      title={title}
      selection={[
        series?.name,
        data.formatLabel(cell.columnIndex),
        series?.formatValue(cell.columnIndex),
      ]}
    >
      <ChartImage summary={summarizeSeries(data)}>
        <HeatMap
          rows={data.series.map(({ name, values }) => ({ label: abbreviateWeekday(name), values }))}
          columnLabels={data.axisLabels}
          selectedCell={cell}
          onSelect={setCell}
          formatTick={data.formatTick}
        />
      </ChartImage>
    </SelectionCard>
  );
}
