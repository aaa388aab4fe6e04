import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useChangePasswordMutation } from '../../api/generated';
import { FormCard } from '../../components/forms/FormCard';
import { NewPasswordField } from '../../components/forms/NewPasswordField';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { validateNewPassword, validatePassword } from '../../domain/credentials';
import { useCredentialField, validateFields } from '../../hooks/useCredentialField';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showSuccessToast } from '../../services/feedback';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const currentPassword = useCredentialField(validatePassword);
  const newPassword = useCredentialField(validateNewPassword);
  const [changePassword, mutation] = useChangePasswordMutation();
  const newPasswordInputRef = useRef<TextInput>(null);

  async function submitForm(): Promise<void> {
    if (!validateFields(currentPassword, newPassword) || mutation.isLoading) {
      return;
    }
    const { error } = await changePassword({
      passwordChangeRequest: {
        currentPassword: currentPassword.value,
        newPassword: newPassword.value,
      },
    });
    if (!error) {
      showSuccessToast(t('auth.passwordChanged'));
      navigation.goBack();
    }
  }

  return (
    <Screen
      isNarrow
      title={t('settings.password.title')}
      subtitle={t('settings.password.subtitle')}
    >
      <ScrollPage>
        <FormCard>
          <PasswordField
            {...currentPassword.inputProps}
            label={t('settings.password.current')}
            nextInputRef={newPasswordInputRef}
          />
          <NewPasswordField
            {...newPassword.inputProps}
            ref={newPasswordInputRef}
            onSubmitEditing={() => void submitForm()}
          />
          <SubmitButton
            label={t('auth.savePassword')}
            mutation={mutation}
            messagesByCode={{ wrong_password: t('settings.password.wrong') }}
            isDisabled={isOffline}
            onPress={submitForm}
          />
        </FormCard>
      </ScrollPage>
    </Screen>
  );
}
