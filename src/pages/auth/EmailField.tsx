import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../components/forms/TextField';
import { MailIcon } from '../../theme/icons';

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      icon={MailIcon}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
