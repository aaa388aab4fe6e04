import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentDetail } from '../../api/generated';
import { Button } from '../../components/Button';
import { useFileSharing } from '../../hooks/useFileSharing';
import { ShareIcon } from '../../theme/icons';

export function ShareInvoiceButton({ invoice }: { invoice: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const { shareFile, isSharing } = useFileSharing(({ sharePdf }) =>
    sharePdf({ title: `${invoice.number} ${invoice.counterparty}`, html: invoice.viewHtml ?? '' }),
  );
  return (
    <Button
      isFlexible
      icon={ShareIcon}
      label={t('documents.sharePdf')}
      isLoading={isSharing}
      onPress={shareFile}
    />
  );
}
