import Constants from 'expo-constants';

import { createPhoneAdapters } from '../mobile/src/adapters/phoneAdapters';
import type { Adapters } from '../mobile/src/adapters/types';
import { getDevApiUrl } from './apiUrl';

export function createExpoGoAdapters(): Adapters {
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createPhoneAdapters(getDevApiUrl(metroUrl.hostname));
}
