import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from './PasswordField';
import type { TextFieldProps } from './TextField';

export function NewPasswordField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return <PasswordField label={t('auth.newPassword')} autoComplete="new-password" {...props} />;
}
