import type { CrashReporter } from '../services/security';

export function createSentryCrashReporter(_dsn: string | undefined): CrashReporter {
  return { setBusinessId: () => undefined, reportError: () => undefined };
}
