import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BreakdownSheet } from './BreakdownSheet';
import { ComparisonCaption } from './ComparisonCaption';
import { PeriodStepper } from './PeriodStepper';
import { buildCurveSeries } from './salesSeries';
import { TurnoverChanges } from './TurnoverChanges';
import { TurnoverStats } from './TurnoverStats';
import type { SalesSummary } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/layout/Stack';
import { ScalePressable } from '../../components/ScalePressable';
import { useBusiness } from '../../hooks/useBusiness';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../hooks/useFormatters';
import { ChevronRightIcon } from '../../theme/icons';
import { sizes } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';

const MAX_DISPLAY_VARIANT_LENGTH = 11;

interface TurnoverCardProps {
  summary: SalesSummary;
  curveHeight: number;
}

export function TurnoverCard({ summary, curveHeight }: TurnoverCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { dayStartHour } = useBusiness();
  const { formatAmount } = useFormatters();
  const breakdownSheet = useDisclosure();
  const turnover = formatAmount(summary.turnover);
  return (
    <Card>
      <Column gap="xs">
        <Row isSpread>
          <AppText variant="secondary" color="textSecondary">
            {t('dashboard.metrics.turnover')}
          </AppText>
          <PeriodStepper displayed={summary} />
        </Row>
        <ScalePressable
          aria-label={t('dashboard.breakdown.open', { amount: turnover })}
          onPress={breakdownSheet.open}
          style={styles.turnover}
        >
          <Row gap="xs">
            <AppText
              variant={turnover.length > MAX_DISPLAY_VARIANT_LENGTH ? 'amount' : 'display'}
              fitsOneLine
              style={styles.amount}
            >
              {turnover}
            </AppText>
            <ChevronRightIcon size={sizes.iconSmall} color={colors.textSecondary} />
          </Row>
        </ScalePressable>
        <TurnoverChanges summary={summary} />
        <ComparisonCaption period={summary.period} comparedUntil={summary.comparedUntil} />
        <LineChart
          {...buildCurveSeries(summary, dayStartHour)}
          height={curveHeight}
          accessibilityLabel={t('dashboard.curveSummary', {
            current: turnover,
            previous: formatAmount(summary.prevTurnover),
          })}
        />
      </Column>
      <Divider />
      <TurnoverStats summary={summary} />
      {breakdownSheet.isOpen && <BreakdownSheet summary={summary} onClose={breakdownSheet.close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  turnover: { alignSelf: 'flex-start', maxWidth: '100%' },
  amount: { flexShrink: 1 },
});
