import Constants from 'expo-constants';

/** Returns the HTTPS address that app.config.ts validated and embedded at build time. */
export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('The app config has no extra.apiUrl');
  return apiUrl;
}
