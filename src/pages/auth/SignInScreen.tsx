import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { useSignInForm } from './useSignInForm';
import { Button } from '../../components/Button';
import { FormCard } from '../../components/forms/FormCard';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../redux/hooks';
import { InfoIcon } from '../../theme/icons';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, password, mutation, submitForm } = useSignInForm();
  const hasSessionExpired = useAppSelector((state) => state.session.hasExpired);
  const passwordInputRef = useRef<TextInput>(null);
  return (
    <AuthLayout title={t('auth.title')} tagline={t('auth.tagline')}>
      {hasSessionExpired && (
        <Notice tone="info" icon={InfoIcon} message={t('auth.sessionExpired')} />
      )}
      <FormCard>
        <EmailField {...email.inputProps} nextInputRef={passwordInputRef} />
        <PasswordField
          {...password.inputProps}
          ref={passwordInputRef}
          label={t('auth.password')}
          onSubmitEditing={() => void submitForm()}
        />
        <SubmitButton
          label={t('auth.signIn')}
          mutation={mutation}
          messagesByCode={{
            invalid_credentials: t('auth.wrongCredentials'),
            invalid_input: t('auth.invalidEmail'),
          }}
          onPress={submitForm}
        />
      </FormCard>
      <Button
        variant="text"
        label={t('auth.reset.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: email.value })}
      />
    </AuthLayout>
  );
}
