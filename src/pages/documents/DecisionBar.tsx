import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDocumentAmount } from './documentAmounts';
import { RejectSheet } from './RejectSheet';
import { getErrorMessage } from '../../api/errors';
import {
  type DocumentDetail,
  useApproveDocumentMutation,
  useRejectDocumentMutation,
} from '../../api/generated';
import { Button } from '../../components/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showErrorToast, showSuccessToast } from '../../services/feedback';

export function DecisionBar({ invoice }: { invoice: DocumentDetail }): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'documents.decision' });
  const isOffline = useIsOffline();
  const [openForm, setOpenForm] = useState<'approve' | 'reject' | null>(null);
  const [reasonText, setReasonText] = useState('');
  const [approveDocument, approval] = useApproveDocumentMutation();
  const [rejectDocument, rejection] = useRejectDocumentMutation();
  const { id, counterparty } = invoice;

  // Each request refetches the invoice, so the loser of a simultaneous decision sees the outcome.
  function announceResult(error: unknown, successMessage: string): void {
    if (error) {
      showErrorToast(
        getErrorMessage(error, {
          already_decided: t('alreadyDecided'),
          not_pending_approval: t('alreadyDecided'),
        }),
      );
    } else {
      showSuccessToast(successMessage);
    }
  }

  async function approveInvoice(): Promise<void> {
    const { error } = await approveDocument({ id });
    setOpenForm(null);
    announceResult(error, t('approved'));
  }

  async function rejectInvoice(reason: string): Promise<void> {
    const { error } = await rejectDocument({ id, rejectionInput: { reason } });
    announceResult(error, t('rejected'));
  }

  if (approval.isSuccess || rejection.isSuccess) {
    return null;
  }
  return (
    <ActionBar>
      <Button
        isFlexible
        variant="outlined"
        label={t('reject')}
        isDisabled={isOffline}
        onPress={() => setOpenForm('reject')}
      />
      <Button
        isFlexible
        label={t('approve')}
        isDisabled={isOffline}
        onPress={() => setOpenForm('approve')}
      />
      {openForm === 'approve' && (
        <ConfirmDialog
          title={t('approveTitle')}
          message={t('approveMessage', {
            total: formatDocumentAmount(invoice.total, invoice),
            counterparty,
          })}
          confirmLabel={t('approve')}
          isLoading={approval.isLoading}
          onConfirm={approveInvoice}
          onCancel={() => setOpenForm(null)}
        />
      )}
      {openForm === 'reject' && (
        <RejectSheet
          invoice={invoice}
          text={reasonText}
          onChangeText={setReasonText}
          mutation={rejection}
          onReject={rejectInvoice}
          onClose={() => setOpenForm(null)}
        />
      )}
    </ActionBar>
  );
}
