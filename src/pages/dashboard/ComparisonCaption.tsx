import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { formatDayOfMonth, formatTime, formatWeekday } from '../../domain/dates';
import { getBusinessDate, type Period } from '../../domain/periods';
import { useBusiness } from '../../hooks/useBusiness';

interface ComparisonCaptionProps {
  period: Period;
  comparedUntil: string | null;
}

/** States that a period in progress is compared with the same part of the previous one. */
export function ComparisonCaption({
  period,
  comparedUntil,
}: ComparisonCaptionProps): ReactElement | null {
  const { t } = useTranslation();
  const business = useBusiness();
  if (comparedUntil === null) {
    return null;
  }
  const date = getBusinessDate(comparedUntil, business);
  return (
    <AppText variant="caption" color="textSecondary">
      {t(`dashboard.comparedUntil.${period}`, {
        time: formatTime(comparedUntil, business.timeZone),
        weekday: formatWeekday(date),
        dayOfMonth: formatDayOfMonth(date),
      })}
    </AppText>
  );
}
