import type { Biometrics, CrashReporter } from '../../src/services/security';

export const noopCrashReporter: CrashReporter = {
  setBusinessId: () => undefined,
  reportError: () => undefined,
};

export const acceptingBiometrics: Biometrics = {
  isAvailable: async () => true,
  authenticateUser: async () => true,
};
