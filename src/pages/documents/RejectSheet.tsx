import inRange from 'lodash/inRange';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentDetail } from '../../api/generated';
import { type MutationState, SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useIsOffline } from '../../hooks/useIsOffline';

const MIN_REASON_LENGTH = 3;
const MAX_REASON_LENGTH = 250;

interface RejectSheetProps {
  invoice: DocumentDetail;
  /** The parent holds the typed reason, so that closing the sheet keeps it. */
  text: string;
  onChangeText: (text: string) => void;
  mutation: MutationState;
  onReject: (reason: string) => unknown;
  onClose: () => void;
}

export function RejectSheet({
  invoice,
  text,
  onChangeText,
  mutation,
  onReject,
  onClose,
}: RejectSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const reason = text.trim();
  const isValid = inRange(Array.from(reason).length, MIN_REASON_LENGTH, MAX_REASON_LENGTH + 1);
  const title = t('documents.decision.rejectInvoice');

  function submitForm(): void {
    setWasSubmitted(true);
    if (isValid) {
      onReject(reason);
    }
  }

  return (
    <BottomSheet
      title={title}
      subtitle={`${invoice.counterparty} · ${invoice.number}`}
      onClose={onClose}
    >
      <TextField
        multiline
        autoFocus
        label={t('documents.reason')}
        value={text}
        onChangeText={onChangeText}
        error={wasSubmitted && !isValid ? t('documents.decision.invalidReason') : undefined}
      />
      <SubmitButton
        variant="destructive"
        label={title}
        mutation={mutation}
        isDisabled={isOffline}
        onPress={submitForm}
      />
    </BottomSheet>
  );
}
