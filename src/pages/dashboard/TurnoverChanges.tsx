import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SalesSummary } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { ChangeLabel } from '../../components/ChangeLabel';
import { Row } from '../../components/layout/Stack';
import { formatWeekday } from '../../domain/dates';
import { isInRange } from '../../domain/periods';
import { useToday } from '../../hooks/useClock';

function Change({ percent, label }: { percent: string | null; label: string }): ReactElement {
  return (
    <Row accessible gap="xs">
      <ChangeLabel percent={percent} />
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}

export function TurnoverChanges({ summary }: { summary: SalesSummary }): ReactElement {
  const { t } = useTranslation();
  const isCurrent = isInRange(useToday(), summary);
  const labelGroup = isCurrent ? 'comparedWithCurrent' : 'comparedWithPast';
  return (
    <Row wraps>
      <Change
        percent={summary.changePercent}
        label={t(`dashboard.${labelGroup}.${summary.period}`)}
      />
      {summary.period === 'day' && (
        <Change
          percent={summary.lastWeekChangePercent}
          label={t(isCurrent ? 'dashboard.lastWeekday' : 'dashboard.weekdayBefore', {
            weekday: formatWeekday(summary.from),
          })}
        />
      )}
    </Row>
  );
}
