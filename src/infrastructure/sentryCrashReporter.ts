import { captureException, type ErrorEvent, init, setTag } from '@sentry/react-native';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import type { CrashReporter } from '../services/security';

// Matches access tokens (JWTs) and refresh tokens (43 URL-safe characters).
const TOKEN_PATTERN = /eyJ[\w.-]+|[\w-]{43,}/g;

/** Keeps the exception and the device context, and drops everything that can hold user data. */
function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  const exceptions = event.exception?.values?.map((exception) => ({
    ...exception,
    value: exception.value?.replace(TOKEN_PATTERN, '[token]'),
  }));
  return {
    ...omit(event, 'breadcrumbs', 'extra', 'message', 'request', 'user'),
    exception: { values: exceptions },
    tags: pick(event.tags, 'businessId'),
  };
}

/** Without a DSN, Sentry is not started and its functions do nothing. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      // Native crashes bypass `beforeSend`, so breadcrumbs (URLs, console output) are never recorded.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: sanitizeEvent,
    });
  }
  return {
    setBusinessId: (businessId) => setTag('businessId', businessId),
    reportError: (error) => void captureException(error),
  };
}
