import { modelName } from 'expo-device';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { useLogInMutation } from '../../api/generated';
import { isValidEmail } from '../../domain/email';
import { useAppDispatch } from '../../redux/hooks';
import { signedIn } from '../../redux/sessionSlice';
import { playErrorHaptic } from '../../services/feedback';

interface FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

interface SignInForm {
  emailField: FieldProps;
  passwordField: FieldProps;
  requestError: string | undefined;
  isSubmitting: boolean;
  submitForm: () => Promise<void>;
}

export function useSignInForm(): SignInForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [logIn, { error, isLoading }] = useLogInMutation();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const emailError = isValidEmail(email) ? undefined : t('auth.invalidEmail');
  const passwordError = password === '' ? t('auth.emptyPassword') : undefined;

  async function submitForm(): Promise<void> {
    setWasSubmitted(true);
    if (emailError || passwordError || isLoading) {
      return;
    }
    const { data } = await logIn({
      loginRequest: { email: email.trim(), password, deviceName: modelName },
    });
    if (data) {
      dispatch(signedIn(data));
    } else {
      playErrorHaptic();
    }
  }

  return {
    emailField: {
      value: email,
      onChangeText: setEmail,
      error: wasSubmitted ? emailError : undefined,
    },
    passwordField: {
      value: password,
      onChangeText: setPassword,
      error: wasSubmitted ? passwordError : undefined,
    },
    requestError:
      error &&
      getErrorMessage(error, {
        invalid_credentials: t('auth.wrongCredentials'),
        invalid_input: t('auth.invalidEmail'),
      }),
    isSubmitting: isLoading,
    submitForm,
  };
}
