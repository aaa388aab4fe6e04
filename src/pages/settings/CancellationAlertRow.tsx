import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { Row } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { parsePrice } from '../../domain/prices';
import { useBusiness } from '../../hooks/useBusiness';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { AlertIcon } from '../../theme/icons';

interface AlertProps {
  /** Null while the alert is off. */
  amount: string | null;
  onChange: (amount: string | null) => unknown;
}

function AlertSheet({
  amount,
  onChange,
  onClose,
}: AlertProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { currency, currencyDecimals } = useBusiness();
  const isOffline = useIsOffline();
  const [text, setText] = useState(amount ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const parsedAmount = parsePrice(text, currencyDecimals).price;

  function applyAmount(newAmount: string | null): void {
    onClose();
    onChange(newAmount);
  }

  function submitForm(): void {
    setWasSubmitted(true);
    if (parsedAmount) {
      applyAmount(parsedAmount);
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
      <Row>
        {amount !== null && (
          <Button
            isFlexible
            variant="outlined"
            label={t('settings.mail.turnOff')}
            isDisabled={isOffline}
            onPress={() => applyAmount(null)}
          />
        )}
        <Button
          isFlexible
          label={t('settings.mail.save')}
          isDisabled={isOffline}
          onPress={submitForm}
        />
      </Row>
    </BottomSheet>
  );
}

export function CancellationAlertRow({ amount, onChange }: AlertProps): ReactElement {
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
      {sheet.isOpen && <AlertSheet amount={amount} onChange={onChange} onClose={sheet.close} />}
    </>
  );
}
