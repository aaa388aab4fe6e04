export const DEV_API_PORT = 8000;

/** Returns EXPO_PUBLIC_API_URL, or the API on the computer that serves the bundle. */
export function getDevelopmentApiUrl(bundlerHost: string): string {
  const { hostname } = new URL(`http://${bundlerHost}`);
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_API_PORT}`;
}
