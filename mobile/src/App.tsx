import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import type { Adapters } from './adapters/types';
import { AppNavigator } from './navigation/AppNavigator';
import { AppProviders } from './providers/AppProviders';
import { fontAssets } from './theme/fontAssets';

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  // The native splash screen stays up until something renders.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders adapters={adapters}>
      <AppNavigator />
    </AppProviders>
  );
}
