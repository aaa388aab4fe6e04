import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CredentialValidator } from '../domain/credentials';

export interface CredentialField {
  value: string;
  inputProps: { value: string; onChangeText: (text: string) => void; error: string | undefined };
  /** Reveals the field's error, if any, and returns whether the value is valid. */
  validateValue: () => boolean;
}

/** A text field whose error appears only after the first submit. */
export function useCredentialField(
  validator: CredentialValidator,
  initialValue = '',
): CredentialField {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const [wasValidated, setWasValidated] = useState(false);
  const error = validator(value);
  return {
    value,
    inputProps: {
      value,
      onChangeText: setValue,
      error: wasValidated && error ? t(`auth.${error}`) : undefined,
    },
    validateValue: () => {
      setWasValidated(true);
      return error === undefined;
    },
  };
}

/** Validates every field, so that all errors appear at once. */
export function validateFields(...fields: CredentialField[]): boolean {
  return fields.map((field) => field.validateValue()).every(Boolean);
}
