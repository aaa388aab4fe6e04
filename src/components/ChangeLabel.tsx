import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusLabel } from './StatusLabel';
import { formatPercent, type Numeric } from '../domain/numbers';
import type { Tone } from '../theme/colors';

const DIRECTIONS = {
  up: { prefix: '↑ ', tone: 'success' },
  down: { prefix: '↓ ', tone: 'error' },
  flat: { prefix: '', tone: 'neutral' },
  unknown: { prefix: '', tone: 'neutral' },
} as const;

function getDirection(percent: Numeric | null): keyof typeof DIRECTIONS {
  if (percent === null) {
    return 'unknown';
  }
  if (Number(percent) === 0) {
    return 'flat';
  }
  return Number(percent) > 0 ? 'up' : 'down';
}

interface ChangeLabelProps {
  percent: Numeric | null;
  /** Overrides green and red where a rise is neither good nor bad. */
  tone?: Tone;
}

export function ChangeLabel({ percent, tone }: ChangeLabelProps): ReactElement {
  const { t } = useTranslation();
  const direction = getDirection(percent);
  const magnitude = formatPercent(percent === null ? null : Math.abs(Number(percent)));
  return (
    <StatusLabel
      label={DIRECTIONS[direction].prefix + magnitude}
      tone={tone ?? DIRECTIONS[direction].tone}
      accessibilityLabel={t(`common.change.${direction}`, { percent: magnitude })}
    />
  );
}
