import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';

/** An amount in the business's currency, at the end of a `ListRow`. */
export function RowAmount({ amount }: { amount: string }): ReactElement {
  const { formatAmount } = useFormatters();
  return (
    <AppText weight="semibold" isTabular fitsOneLine>
      {formatAmount(amount)}
    </AppText>
  );
}
