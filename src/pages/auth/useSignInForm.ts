import { modelName } from 'expo-device';

import { useLogInMutation } from '../../api/generated';
import type { MutationState } from '../../components/forms/SubmitButton';
import { validateEmail, validatePassword } from '../../domain/credentials';
import {
  type CredentialField,
  useCredentialField,
  validateFields,
} from '../../hooks/useCredentialField';
import { useAppDispatch } from '../../redux/hooks';
import { signedIn } from '../../redux/sessionSlice';

interface SignInForm {
  email: CredentialField;
  password: CredentialField;
  mutation: MutationState;
  submitForm: () => Promise<void>;
}

export function useSignInForm(): SignInForm {
  const dispatch = useAppDispatch();
  const [logIn, mutation] = useLogInMutation();
  const email = useCredentialField(validateEmail);
  const password = useCredentialField(validatePassword);

  async function submitForm(): Promise<void> {
    if (!validateFields(email, password) || mutation.isLoading) {
      return;
    }
    const { data } = await logIn({
      loginRequest: { email: email.value.trim(), password: password.value, deviceName: modelName },
    });
    if (data) {
      dispatch(signedIn(data));
    }
  }

  return { email, password, mutation, submitForm };
}
