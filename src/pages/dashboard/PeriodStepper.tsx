import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDashboardFilters } from './useDashboardFilters';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Stack';
import { ScalePressable } from '../../components/ScalePressable';
import { formatDateRange, formatDateWithWeekday, formatMonth } from '../../domain/dates';
import {
  type DateRange,
  getPeriodRange,
  type IsoDate,
  isInRange,
  type Period,
  shiftDate,
} from '../../domain/periods';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../services/ServicesContext';
import { ChevronLeftIcon, ChevronRightIcon } from '../../theme/icons';
import { sizes, spacing } from '../../theme/metrics';

interface DisplayedPeriod extends DateRange {
  period: Period;
}

function formatPeriod({ period, ...range }: DisplayedPeriod, today: IsoDate, t: TFunction): string {
  if (period === 'day') {
    const date = formatDateWithWeekday(range.from, today);
    return range.from === today ? `${t('dates.today')}, ${date}` : date;
  }
  if (period === 'week') {
    return isInRange(today, range) ? t('dates.thisWeek') : formatDateRange(range, today);
  }
  return formatMonth(range.from);
}

interface PeriodStepperProps {
  displayed: DisplayedPeriod;
  /** Omits the date after "Today". */
  isCompact?: boolean;
}

/** The label comes from the response, so cached figures of an earlier day never read "Today". */
export function PeriodStepper({ displayed, isCompact }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { period, date, today, selectDate } = useDashboardFilters();
  const picker = useDisclosure();
  const isToday = displayed.period === 'day' && displayed.from === today;
  const label = isCompact && isToday ? t('dates.today') : formatPeriod(displayed, today, t);
  const stepProps = { variant: 'plain', iconSize: sizes.iconSmall } as const;
  const stepPeriod = (count: number): void => selectDate(shiftDate(date ?? today, count, period));

  return (
    <Row style={styles.stepper}>
      <IconButton
        {...stepProps}
        icon={ChevronLeftIcon}
        label={t(`dashboard.previousPeriod.${period}`)}
        onPress={() => stepPeriod(-1)}
      />
      <ScalePressable
        aria-label={`${label}. ${t('dashboard.pickDate')}`}
        onPress={picker.open}
        style={styles.label}
      >
        <AppText variant="secondary" weight="semibold" align="center">
          {label}
        </AppText>
      </ScalePressable>
      <IconButton
        {...stepProps}
        icon={ChevronRightIcon}
        label={t(`dashboard.nextPeriod.${period}`)}
        isDisabled={isInRange(today, getPeriodRange(date ?? today, period))}
        onPress={() => stepPeriod(1)}
      />
      {picker.isOpen && (
        <DatePicker
          title={t('dashboard.pickDate')}
          value={date ?? today}
          maximumDate={today}
          onSelect={(pickedDate) => {
            picker.close();
            selectDate(pickedDate);
          }}
          onDismiss={picker.close}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Negative margins keep the 44-point touch targets from enlarging the card's title row.
  stepper: { flexShrink: 1, gap: 0, margin: -spacing.md },
  label: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: -spacing.xs,
  },
});
