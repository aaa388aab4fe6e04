import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventRate, StaffActivity } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/layout/Stack';
import { formatPercent } from '../../domain/numbers';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';

function RateRow({ rate }: { rate: EventRate }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAmount } = useFormatters();
  const texts = {
    type: t(`events.typeGroups.${rate.type}`),
    rate: formatPercent(rate.ratePercent),
    colleagueRate: formatPercent(rate.colleagueRatePercent),
  };
  const highlight = rate.isHighlighted && t('events.staff.highlighted');
  const color = rate.isHighlighted ? 'warning' : 'textPrimary';
  return (
    <Row
      aria-label={compact([t('events.staff.rateLabel', texts), highlight]).join(', ')}
      style={[styles.rate, rate.isHighlighted && styles.highlighted]}
    >
      <Column isFlexible>
        <AppText variant="secondary" weight="semibold" color={color}>
          {texts.type}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('events.staff.eventCount', { count: rate.eventCount })} · {formatAmount(rate.amount)}
        </AppText>
        {rate.isHighlighted && (
          <AppText variant="caption" weight="semibold" color="warning">
            {highlight}
          </AppText>
        )}
      </Column>
      <AppText weight="semibold" color={color} isTabular style={styles.ownColumn}>
        {texts.rate}
      </AppText>
      <AppText color="textSecondary" isTabular style={styles.colleagueColumn}>
        {texts.colleagueRate}
      </AppText>
    </Row>
  );
}

interface StaffRatesProps {
  activity: StaffActivity;
  minReceiptCount: number;
}

/** A person's rate beside the colleagues' rate, for each event type that the person has. */
export function StaffRates({ activity, minReceiptCount }: StaffRatesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rates = activity.rates.filter((rate) => rate.eventCount > 0);
  if (rates.length === 0) {
    return (
      <AppText variant="secondary" color="textSecondary">
        {t('events.emptyTitle')}
      </AppText>
    );
  }
  return (
    <Column gap="xs">
      <Row aria-hidden style={styles.header}>
        <Column isFlexible>
          <AppText variant="caption" color="textSecondary">
            {t('events.type')}
          </AppText>
        </Column>
        <AppText variant="caption" color="textSecondary" style={styles.ownColumn}>
          {t('events.staff.ownColumn')}
        </AppText>
        <AppText variant="caption" color="textSecondary" fitsOneLine style={styles.colleagueColumn}>
          {t('events.staff.colleagueColumn')}
        </AppText>
      </Row>
      {rates.map((rate) => (
        <RateRow key={rate.type} rate={rate} />
      ))}
      {!activity.hasSufficientSample && (
        <AppText variant="caption" color="textSecondary">
          {t('events.staff.smallSample', { count: minReceiptCount })}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingBottom: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.outline },
  rate: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.segment,
  },
  highlighted: { backgroundColor: colors.warningContainer },
  ownColumn: { textAlign: 'right' },
  colleagueColumn: { width: '27%', textAlign: 'right' },
}));
