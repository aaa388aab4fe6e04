import { isAxiosError } from 'axios';

import { i18n } from '../i18n';
import type { ErrorResponse } from './generated';

type ApiErrorKind = 'network' | 'server' | 'unauthorized' | 'forbidden' | 'notFound' | 'rejected';

export interface ApiError {
  kind: ApiErrorKind;
  /** The `code` of the server's error response, if there was one. */
  code: string | null;
}

const ERROR_KINDS_BY_STATUS: Partial<Record<number, ApiErrorKind>> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
};

export function classifyError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    throw error;
  }
  if (!error.response) {
    return { kind: 'network', code: null };
  }
  const { status, data } = error.response;
  const kind = status >= 500 ? 'server' : (ERROR_KINDS_BY_STATUS[status] ?? 'rejected');
  return { kind, code: data?.code ?? null };
}

/** Narrows the error of a query or mutation, which can also be a serialized exception. */
export function toApiError(error: unknown): ApiError {
  const isApiError = typeof error === 'object' && error !== null && 'kind' in error;
  return isApiError ? (error as ApiError) : { kind: 'rejected', code: null };
}

/** True when the same request can succeed later. */
export function isTransientError(error: ApiError): boolean {
  return error.kind === 'network' || error.kind === 'server';
}

/** Returns the text for the user. `messagesByCode` words the codes that a screen expects. */
export function getErrorMessage(
  error: unknown,
  messagesByCode: Partial<Record<string, string>> = {},
): string {
  const { kind, code } = toApiError(error);
  const messages: Partial<Record<string, string>> = {
    too_many_attempts: i18n.t('errors.tooManyAttempts'),
    ...messagesByCode,
  };
  return messages[code ?? ''] ?? i18n.t(`errors.${kind}`);
}
