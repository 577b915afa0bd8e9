export interface AppConfig {
  /** Has no trailing slash. */
  apiUrl: string;
  sentryDsn: string | undefined;
}

/** Expo inlines `process.env.EXPO_PUBLIC_*` at build time, and only in this dotted form. */
export function readAppConfig(): AppConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl || !/^https?:\/\/./.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTP or HTTPS URL, received ${String(apiUrl)}`);
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN };
}
