import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestDeletionMutation, useWithdrawDeletionMutation } from '../../api/generated';
import { FormCard } from '../../components/forms/FormCard';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Notice } from '../../components/Notice';
import { validatePassword } from '../../domain/credentials';
import { useCredentialField } from '../../hooks/useCredentialField';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showSuccessToast } from '../../services/feedback';
import { ClockIcon } from '../../theme/icons';

export function DeletionRequestForm(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const password = useCredentialField(validatePassword);
  const [requestDeletion, mutation] = useRequestDeletionMutation();

  async function submitForm(): Promise<void> {
    if (!password.validateValue() || mutation.isLoading) {
      return;
    }
    const { error } = await requestDeletion({ passwordConfirmation: { password: password.value } });
    if (!error) {
      showSuccessToast(t('settings.deletion.requested'));
    }
  }

  return (
    <FormCard>
      <PasswordField
        {...password.inputProps}
        label={t('settings.deletion.passwordLabel')}
        onSubmitEditing={() => void submitForm()}
      />
      <SubmitButton
        variant="destructive"
        label={t('settings.deletion.submit')}
        mutation={mutation}
        messagesByCode={{ wrong_password: t('settings.password.wrong') }}
        isDisabled={isOffline}
        onPress={submitForm}
      />
    </FormCard>
  );
}

export function DeletionWithdrawalForm({ eraseAt }: { eraseAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isOffline = useIsOffline();
  const [withdrawDeletion, mutation] = useWithdrawDeletionMutation();

  async function submitForm(): Promise<void> {
    const { error } = await withdrawDeletion();
    if (!error) {
      showSuccessToast(t('settings.deletion.withdrawn'));
    }
  }

  return (
    <FormCard>
      <Notice
        tone="warning"
        icon={ClockIcon}
        message={t('settings.deletion.scheduled', { date: formatDay(eraseAt) })}
      />
      <SubmitButton
        label={t('settings.deletion.withdraw')}
        mutation={mutation}
        isDisabled={isOffline}
        onPress={submitForm}
      />
    </FormCard>
  );
}
