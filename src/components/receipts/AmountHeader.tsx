import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme/colors';
import type { Icon } from '../../theme/icons';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Column, Row } from '../layout/Stack';

interface AmountHeaderProps {
  icon: Icon;
  tone: Tone;
  amount: string;
  caption: string;
}

/** The main figure of a detail card. */
export function AmountHeader({ icon, tone, amount, caption }: AmountHeaderProps): ReactElement {
  const { formatAmount } = useFormatters();
  return (
    <Row accessible gap="md">
      <IconTile icon={icon} tone={tone} size="medium" />
      <Column isFlexible>
        <AppText variant="amount" fitsOneLine>
          {formatAmount(amount)}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {caption}
        </AppText>
      </Column>
    </Row>
  );
}
