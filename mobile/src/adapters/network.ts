import NetInfo from '@react-native-community/netinfo';

import type { Network } from './types';

export function createNetwork(): Network {
  // By default NetInfo polls a Google address on iOS. Sync requests show whether the API answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let previousValue: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        // An unknown state (null) counts as connected, so that sync is attempted.
        const isConnected = state.isConnected !== false;
        if (isConnected === previousValue) return;
        previousValue = isConnected;
        listener(isConnected);
      });
    },
  };
}
