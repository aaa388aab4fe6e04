import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import {
  type NotificationSettings,
  useUpdateNotificationSettingsMutation,
} from '../../api/generated';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { Row } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { parsePrice } from '../../domain/prices';
import { useBusiness } from '../../hooks/useBusiness';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { AlertIcon } from '../../theme/icons';

interface AlertProps {
  settings: NotificationSettings;
}

function AlertSheet({ settings, onClose }: AlertProps & { onClose: () => void }): ReactElement {
  const amount = settings.cancellationAlertAmount;
  const { t } = useTranslation();
  const { currency, currencyDecimals } = useBusiness();
  const isOffline = useIsOffline();
  const [updateSettings, { error, isLoading }] = useUpdateNotificationSettingsMutation();
  const [text, setText] = useState(amount ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const parsedAmount = parsePrice(text, currencyDecimals).price;

  async function saveAmount(cancellationAlertAmount: string | null): Promise<void> {
    const result = await updateSettings({
      notificationSettings: { ...settings, cancellationAlertAmount },
    });
    if (!result.error) {
      onClose();
    }
  }

  function submitForm(): void {
    setWasSubmitted(true);
    if (parsedAmount && !isLoading) {
      void saveAmount(parsedAmount);
    }
  }

  return (
    <BottomSheet
      title={t('settings.mail.alert')}
      subtitle={t('settings.mail.alertDetail')}
      onClose={onClose}
    >
      <TextField
        label={t('settings.mail.alertAmount', { currency })}
        inputMode="decimal"
        value={text}
        error={wasSubmitted && !parsedAmount ? t('settings.mail.invalidAmount') : undefined}
        onChangeText={setText}
        onSubmitEditing={submitForm}
      />
      {error !== undefined && <Notice message={getErrorMessage(error)} />}
      <Row>
        {amount !== null && (
          <Button
            isFlexible
            variant="outlined"
            label={t('settings.mail.turnOff')}
            isDisabled={isOffline || isLoading}
            onPress={() => saveAmount(null)}
          />
        )}
        <Button
          isFlexible
          label={t('settings.mail.save')}
          isDisabled={isOffline}
          isLoading={isLoading}
          onPress={submitForm}
        />
      </Row>
    </BottomSheet>
  );
}

export function CancellationAlertRow({ settings }: AlertProps): ReactElement {
  const amount = settings.cancellationAlertAmount;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={AlertIcon}
        title={t('settings.mail.alert')}
        subtitle={
          amount === null
            ? t('settings.mail.alertOff')
            : t('settings.mail.alertAbove', { amount: formatAmount(amount) })
        }
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && <AlertSheet settings={settings} onClose={sheet.close} />}
    </>
  );
}
