import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PriceChangeRecord, PriceChanges } from './usePriceChanges';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { StatusLabel } from '../../components/StatusLabel';
import { TextLink } from '../../components/TextLink';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showErrorToast } from '../../services/feedback';

const STATUS_TONES = { sent: 'warning', applied: 'success', failed: 'error' } as const;

interface HistoryActionProps {
  record: PriceChangeRecord;
  changes: PriceChanges;
}

/** Reverts an applied change, or sends any other change again. */
function HistoryAction({ record, changes }: HistoryActionProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { productId, productName, oldPrice, newPrice, status } = record;
  const label = t(
    status === 'applied' ? 'prices.history.actions.undo' : 'prices.history.actions.retry',
  );

  async function runAction(): Promise<void> {
    const reversal = { productId, productName, oldPrice: newPrice, newPrice: oldPrice };
    const result = await changes.savePrice(status === 'applied' ? reversal : record);
    if (!result.isApplied) {
      showErrorToast(result.message);
    }
  }

  return (
    <TextLink
      label={label}
      accessibilityLabel={`${label}: ${productName}`}
      isDisabled={isOffline || changes.isSaving}
      onPress={runAction}
    />
  );
}

export function PriceHistory({ changes }: { changes: PriceChanges }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatRecentTime } = useFormatters();
  // Only a product's latest change has an action, and a price of 0 cannot be restored.
  const actionableRecords = uniqBy(changes.history, (record) => record.productId).filter(
    ({ status, oldPrice }) => status !== 'applied' || Number(oldPrice) > 0,
  );
  return (
    <ListGroup title={t('prices.history.title')}>
      {changes.history.map((record) => (
        <ListRow
          key={record.id}
          title={record.productName}
          subtitle={`${formatAmount(record.oldPrice)} → ${formatAmount(record.newPrice)} · ${formatRecentTime(record.at)}`}
          trailing={
            <>
              <StatusLabel
                label={t(`prices.history.statuses.${record.status}`)}
                tone={STATUS_TONES[record.status]}
              />
              {actionableRecords.includes(record) && (
                <HistoryAction record={record} changes={changes} />
              )}
            </>
          }
        />
      ))}
    </ListGroup>
  );
}
