import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReceiptDetail, ReceiptLineItem } from '../../api/generated';
import { formatNumber } from '../../domain/numbers';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { DetailRow } from '../DetailRow';
import { Column, Row } from '../layout/Stack';
import { ListGroup } from '../lists/ListGroup';

function ReceiptLine({ line }: { line: ReceiptLineItem }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const isSold = line.status === 'sold';
  const color = isSold ? 'textPrimary' : 'textSecondary';
  return (
    <Row accessible style={styles.row}>
      <AppText variant="secondary" color="textSecondary" style={styles.quantity}>
        {formatNumber(line.quantity)} ×
      </AppText>
      <Column isFlexible>
        <AppText color={color}>{line.name}</AppText>
        {line.status !== 'sold' && (
          <AppText
            variant="caption"
            weight="semibold"
            color={line.status === 'deleted' ? 'error' : 'info'}
          >
            {t(`live.receipt.lineStatuses.${line.status}`)}
          </AppText>
        )}
      </Column>
      <AppText color={color} isTabular style={!isSold && styles.excluded}>
        {formatAmount(line.grossAmount)}
      </AppText>
    </Row>
  );
}

/** The lines of a receipt. The sold lines less the discount equal the total. */
export function ReceiptLines({ receipt }: { receipt: ReceiptDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const discount = Number(receipt.discountAmount);
  return (
    <ListGroup title={t('live.receipt.lines')}>
      {receipt.lines.map((line, index) => (
        <ReceiptLine key={index} line={line} />
      ))}
      <Column gap="sm" style={styles.row}>
        {discount !== 0 && (
          <DetailRow label={t('live.receipt.discount')} value={formatAmount(-discount)} />
        )}
        <DetailRow
          isTotal
          label={t('live.receipt.total')}
          value={formatAmount(receipt.totalAmount)}
        />
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  quantity: { minWidth: spacing.xl + spacing.xs },
  excluded: { textDecorationLine: 'line-through' },
});
