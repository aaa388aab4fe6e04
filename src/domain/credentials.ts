const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const RESET_CODE_PATTERN = /^\d{8}$/;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

export type CredentialError =
  'invalidEmail' | 'emptyPassword' | 'shortPassword' | 'longPassword' | 'malformedCode';

export type CredentialValidator = (text: string) => CredentialError | undefined;

export const validateEmail: CredentialValidator = (email) =>
  EMAIL_PATTERN.test(email.trim()) ? undefined : 'invalidEmail';

export const validatePassword: CredentialValidator = (password) =>
  password === '' ? 'emptyPassword' : undefined;

export const validateResetCode: CredentialValidator = (code) =>
  RESET_CODE_PATTERN.test(code.trim()) ? undefined : 'malformedCode';

export const validateNewPassword: CredentialValidator = (password) => {
  if (Array.from(password).length < MIN_PASSWORD_LENGTH) {
    return 'shortPassword';
  }
  return new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES
    ? 'longPassword'
    : undefined;
};
