export interface CrashReporter {
  setBusinessId: (businessId: string | null) => void;
  reportError: (error: unknown) => void;
}

export interface Biometrics {
  isAvailable: () => Promise<boolean>;
  authenticateUser: (promptMessage: string) => Promise<boolean>;
}
