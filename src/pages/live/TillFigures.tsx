import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeTillState } from './tillState';
import type { TillItem } from '../../api/generated';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Column } from '../../components/layout/Stack';
import { Notice } from '../../components/Notice';
import { AmountHeader } from '../../components/receipts/AmountHeader';
import { StatRow } from '../../components/StatRow';
import { formatNumber } from '../../domain/numbers';
import { useFormatters } from '../../hooks/useFormatters';
import { AlertIcon, TillIcon } from '../../theme/icons';

const PAYMENT_FIELDS = ['cash', 'card', 'other'] as const;
const TIME_FIELDS = ['openedAt', 'closedAt', 'lastSeenAt'] as const;
const DRAWER_FIELDS = ['openingFloat', 'expectedCash', 'countedCash', 'cashDifference'] as const;

type OptionalField = (typeof TIME_FIELDS | typeof DRAWER_FIELDS)[number];

/** The current or last shift of a till, with its cash drawer. */
export function TillFigures({ till }: { till: TillItem }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatRecentTime } = useFormatters();
  const state = describeTillState(till);

  function renderField(
    field: OptionalField,
    formatValue: (value: string) => string,
  ): ReactElement | null {
    const value = till[field];
    return value === null ? null : (
      <DetailRow key={field} label={t(`live.tills.fields.${field}`)} value={formatValue(value)} />
    );
  }

  return (
    <Column gap="md">
      {till.isSilent && (
        <Notice
          tone="warning"
          icon={AlertIcon}
          message={t('live.tills.silentTitle')}
          detail={t('live.tills.silentDetail')}
        />
      )}
      <AmountHeader
        icon={TillIcon}
        tone={state.tone}
        amount={till.total}
        caption={t(till.closedAt ? 'live.tills.lastShiftTotal' : 'live.tills.shiftTotal')}
      />
      <StatRow
        stats={PAYMENT_FIELDS.map((field) => ({
          label: t(`live.tills.fields.${field}`),
          value: formatAmount(till[field]),
        }))}
      />
      <Divider />
      <DetailRow label={t('live.status')} value={state.label} />
      {till.cashier !== null && (
        <DetailRow label={t('live.tills.fields.cashier')} value={till.cashier} />
      )}
      <DetailRow
        label={t('live.tills.fields.receiptCount')}
        value={formatNumber(till.receiptCount)}
      />
      {TIME_FIELDS.map((field) => renderField(field, formatRecentTime))}
      {till.expectedCash !== null && <Divider />}
      {DRAWER_FIELDS.map((field) => renderField(field, formatAmount))}
    </Column>
  );
}
