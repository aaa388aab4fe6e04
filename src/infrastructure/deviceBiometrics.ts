import type { Biometrics } from '../services/security';

export const deviceBiometrics: Biometrics = {
  isAvailable: async () => false,
  authenticateUser: async () => false,
};
