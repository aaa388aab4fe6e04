import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeTillState } from './tillState';
import type { TillItem } from '../../api/generated';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/lists/ListRow';
import { RowAmount } from '../../components/lists/RowAmount';
import { StatusLabel } from '../../components/StatusLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { TillIcon } from '../../theme/icons';

interface TillRowProps {
  till: TillItem;
  isSelected: boolean;
  onPress: () => void;
}

export function TillRow({ till, ...rowProps }: TillRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const state = describeTillState(till);
  const lastContact = till.lastSeenAt
    ? t('live.tills.lastSeenAt', { time: formatRecentTime(till.lastSeenAt) })
    : t('live.tills.neverSeen');
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={TillIcon} tone={state.tone} />}
      title={till.name}
      subtitle={`${till.cashier ?? t('live.tills.noCashier')}\n${lastContact}`}
      trailing={
        <>
          <RowAmount amount={till.total} />
          <StatusLabel {...state} />
        </>
      }
    />
  );
}
