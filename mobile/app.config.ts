import type { ConfigContext, ExpoConfig } from 'expo/config';

import english from './locales/en.json';

const FOREMAN_LINK_PATH_PREFIX = '/f/';

function readApiUrl(): URL {
  const value = process.env.REINBLICK_API_URL ?? '';
  if (!value.startsWith('https://')) {
    throw new Error(`REINBLICK_API_URL must be the server's https:// address, got "${value}"`);
  }
  return new URL(value);
}

/** Adds to app.json what depends on the server's address. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = readApiUrl();
  return {
    ...config,
    extra: { apiUrl: apiUrl.href.replace(/\/+$/, '') },
    ios: {
      ...config.ios,
      associatedDomains: [`applinks:${apiUrl.hostname}`],
      // iOS falls back to these texts for a language without a file in locales/.
      infoPlist: { ...config.ios?.infoPlist, ...english.ios },
    },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: apiUrl.hostname, pathPrefix: FOREMAN_LINK_PATH_PREFIX }],
        },
      ],
    },
  };
}
