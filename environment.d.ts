declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  }
}
