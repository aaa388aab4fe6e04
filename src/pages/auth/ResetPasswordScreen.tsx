import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { AuthLayout } from './AuthLayout';
import type { EmailParams } from './ForgotPasswordScreen';
import { useConfirmPasswordResetMutation } from '../../api/generated';
import { Button } from '../../components/Button';
import { FormCard } from '../../components/forms/FormCard';
import { NewPasswordField } from '../../components/forms/NewPasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { validateNewPassword, validateResetCode } from '../../domain/credentials';
import { useCredentialField, validateFields } from '../../hooks/useCredentialField';
import { showSuccessToast } from '../../services/feedback';
import { KeyIcon } from '../../theme/icons';

export function ResetPasswordScreen({ route }: StaticScreenProps<EmailParams>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const code = useCredentialField(validateResetCode);
  const password = useCredentialField(validateNewPassword);
  const passwordInputRef = useRef<TextInput>(null);
  const [confirmReset, mutation] = useConfirmPasswordResetMutation();

  async function submitForm(): Promise<void> {
    if (!validateFields(code, password) || mutation.isLoading) {
      return;
    }
    const { error } = await confirmReset({
      passwordResetConfirmation: { email, code: code.value.trim(), newPassword: password.value },
    });
    if (!error) {
      showSuccessToast(t('auth.passwordChanged'));
      navigation.dispatch(StackActions.popToTop());
    }
  }

  return (
    <AuthLayout
      title={t('auth.reset.confirmTitle')}
      tagline={t('auth.reset.confirmTagline', { email })}
    >
      <FormCard>
        <TextField
          {...code.inputProps}
          label={t('auth.reset.code')}
          icon={KeyIcon}
          inputMode="numeric"
          autoComplete="one-time-code"
          nextInputRef={passwordInputRef}
        />
        <NewPasswordField
          {...password.inputProps}
          ref={passwordInputRef}
          onSubmitEditing={() => void submitForm()}
        />
        <SubmitButton
          label={t('auth.savePassword')}
          mutation={mutation}
          messagesByCode={{ invalid_code: t('auth.reset.invalidCode') }}
          onPress={submitForm}
        />
      </FormCard>
      <Button
        variant="text"
        label={t('auth.reset.requestAgain')}
        onPress={() => navigation.goBack()}
      />
    </AuthLayout>
  );
}
