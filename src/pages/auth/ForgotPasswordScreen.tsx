import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { useRequestPasswordResetMutation } from '../../api/generated';
import { Button } from '../../components/Button';
import { FormCard } from '../../components/forms/FormCard';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { validateEmail } from '../../domain/credentials';
import { useCredentialField } from '../../hooks/useCredentialField';

export type EmailParams = { email: string };

export function ForgotPasswordScreen({ route }: StaticScreenProps<EmailParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const emailField = useCredentialField(validateEmail, route.params.email);
  const [requestReset, mutation] = useRequestPasswordResetMutation();

  async function submitForm(): Promise<void> {
    if (!emailField.validateValue() || mutation.isLoading) {
      return;
    }
    const email = emailField.value.trim();
    const { error } = await requestReset({ passwordResetRequest: { email } });
    if (!error) {
      navigation.navigate('ResetPassword', { email });
    }
  }

  return (
    <AuthLayout title={t('auth.reset.requestTitle')} tagline={t('auth.reset.requestTagline')}>
      <FormCard>
        <EmailField
          {...emailField.inputProps}
          returnKeyType="send"
          onSubmitEditing={() => void submitForm()}
        />
        <SubmitButton
          label={t('auth.reset.sendCode')}
          mutation={mutation}
          messagesByCode={{ invalid_input: t('auth.invalidEmail') }}
          onPress={submitForm}
        />
      </FormCard>
      <Button
        variant="text"
        label={t('auth.reset.backToSignIn')}
        onPress={() => navigation.goBack()}
      />
    </AuthLayout>
  );
}
