import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type ReceiptStatus } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { DetailFrame } from '../../components/layout/DetailFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { AmountHeader } from '../../components/receipts/AmountHeader';
import { ReceiptLines } from '../../components/receipts/ReceiptLines';
import { ReceiptSkeleton } from '../../components/receipts/ReceiptSkeleton';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { formatNumber } from '../../domain/numbers';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme/colors';
import { ReceiptIcon } from '../../theme/icons';

const STATUS_TONES: Record<ReceiptStatus, Tone> = {
  open: 'primary',
  bill_requested: 'error',
  closed: 'success',
  cancelled: 'neutral',
};

function Receipt({ receiptId }: { receiptId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const query = useCachedQuery(api.endpoints.getReceipt, { id: receiptId });
  return (
    <QueryBoundary
      isInline
      query={query}
      skeleton={<ReceiptSkeleton />}
      errorMessage={t('live.receipt.loadFailed')}
    >
      {(receipt) => (
        <>
          <Card>
            <AmountHeader
              icon={ReceiptIcon}
              tone={STATUS_TONES[receipt.status]}
              amount={receipt.totalAmount}
              caption={t('live.receipt.number', { number: receipt.number })}
            />
            <DetailRow
              label={t('live.status')}
              value={t(`live.receipt.statuses.${receipt.status}`)}
            />
            <DetailRow
              label={t('live.receipt.opened')}
              value={formatRecentTime(receipt.openedAt)}
            />
            {receipt.staffName !== null && (
              <DetailRow label={t('live.receipt.servedBy')} value={receipt.staffName} />
            )}
            {receipt.guestCount !== null && (
              <DetailRow
                label={t('live.receipt.guests')}
                value={formatNumber(receipt.guestCount)}
              />
            )}
          </Card>
          <ReceiptLines receipt={receipt} />
        </>
      )}
    </QueryBoundary>
  );
}

type ReceiptDetailProps = {
  title: string;
  subtitle: string;
  /** A table with a split bill has several receipts. */
  receiptIds: string[];
};

export function ReceiptDetail({ receiptIds, ...frameProps }: ReceiptDetailProps): ReactElement {
  return (
    <DetailFrame {...frameProps}>
      <ScrollPage>
        {receiptIds.map((receiptId) => (
          <Receipt key={receiptId} receiptId={receiptId} />
        ))}
      </ScrollPage>
    </DetailFrame>
  );
}
