import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDocumentAmount } from './documentAmounts';
import { useOpenDocument } from './useOpenDocument';
import type { DocumentDetail } from '../../api/generated';
import { Notice } from '../../components/Notice';
import { abbreviateAccounts } from '../../domain/bankAccounts';
import { formatDate } from '../../domain/dates';
import { formatNumber } from '../../domain/numbers';
import { useToday } from '../../hooks/useClock';
import { AlertIcon, BankIcon, DocumentIcon, TrendUpIcon } from '../../theme/icons';

interface InvoiceCheckProps {
  check: DocumentDetail['checks'][number];
  invoice: DocumentDetail;
}

/** A warning with its evidence. Where the evidence is another invoice, a tap opens it. */
export function InvoiceCheck({ check, invoice }: InvoiceCheckProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'documents.checks' });
  const today = useToday();
  const openDocument = useOpenDocument();

  switch (check.type) {
    case 'price_increase': {
      const price = formatDocumentAmount(check.unitPrice, invoice);
      return (
        <Notice
          tone="warning"
          icon={TrendUpIcon}
          message={t('priceIncrease', {
            product: check.productName,
            percent: formatNumber(check.changePercent),
          })}
          detail={t('priceIncreaseDetail', {
            price: check.unit ? t('pricePerUnit', { price, unit: check.unit }) : price,
            previousPrice: formatDocumentAmount(check.previousUnitPrice, invoice),
            date: formatDate(check.previousDocument.date, today),
          })}
          onPress={() => openDocument(check.previousDocument.id)}
        />
      );
    }
    case 'probable_duplicate': {
      const { id, number, date, total } = check.otherDocument;
      const evidence = {
        number,
        date: formatDate(date, today),
        total: formatDocumentAmount(total, check.otherDocument),
      };
      return (
        <Notice
          tone="warning"
          icon={DocumentIcon}
          message={t('duplicate')}
          detail={t(`duplicateDetail.${check.match}`, evidence)}
          onPress={() => openDocument(id)}
        />
      );
    }
    case 'bank_account_changed': {
      const [ending = '', ...previousEndings] = abbreviateAccounts([
        check.bankAccount,
        ...check.previousBankAccounts,
      ]);
      const detail = t('bankAccountDetail', {
        ending,
        previousEndings: previousEndings.join(', '),
      });
      return <Notice tone="warning" icon={BankIcon} message={t('bankAccount')} detail={detail} />;
    }
    case 'totals_mismatch': {
      const detail = t('totalsMismatchDetail', {
        field: t(`totalFields.${check.field}`),
        stated: formatDocumentAmount(check.statedAmount, invoice),
        calculated: formatDocumentAmount(check.calculatedAmount, invoice),
      });
      return (
        <Notice tone="warning" icon={AlertIcon} message={t('totalsMismatch')} detail={detail} />
      );
    }
  }
}
