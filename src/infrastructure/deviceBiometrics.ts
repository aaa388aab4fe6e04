import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { Biometrics } from '../services/security';

export const deviceBiometrics: Biometrics = {
  isAvailable: isEnrolledAsync,
  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    return result.success;
  },
};
