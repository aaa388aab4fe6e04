import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { AuthLayout } from './AuthLayout';
import { useSignInForm } from './useSignInForm';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/forms/PasswordField';
import { TextField } from '../../components/forms/TextField';
import { Column } from '../../components/layout/Stack';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../redux/hooks';
import { InfoIcon, MailIcon } from '../../theme/icons';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSignInForm();
  const hasSessionExpired = useAppSelector((state) => state.session.hasExpired);
  const passwordInputRef = useRef<TextInput>(null);
  return (
    <AuthLayout title={t('auth.title')} tagline={t('auth.tagline')}>
      {hasSessionExpired && (
        <Notice tone="info" icon={InfoIcon} message={t('auth.sessionExpired')} />
      )}
      <Card>
        <Column gap="lg">
          <TextField
            {...form.emailField}
            label={t('auth.email')}
            icon={MailIcon}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInputRef.current?.focus()}
          />
          <PasswordField
            {...form.passwordField}
            ref={passwordInputRef}
            label={t('auth.password')}
            returnKeyType="go"
            onSubmitEditing={() => void form.submitForm()}
          />
          {form.requestError !== undefined && <Notice message={form.requestError} />}
          <Button
            label={t('auth.signIn')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </Column>
      </Card>
    </AuthLayout>
  );
}
