import type { InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSession } from '../hooks/useSession';
import { DataProvider } from '../providers/DataProvider';
import { AuthNavigator } from './AuthNavigator';
import { NavigationRoot } from './NavigationRoot';
import { RootNavigator } from './RootNavigator';

/** Shows the sign-in screens, or the member's app on that member's own data. */
export function AppNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const token = useSession((state) => state.session?.token);
  if (token === undefined) {
    return (
      <NavigationRoot>
        <AuthNavigator />
      </NavigationRoot>
    );
  }
  return (
    <DataProvider key={token}>
      <NavigationRoot initialState={initialState}>
        <RootNavigator />
      </NavigationRoot>
    </DataProvider>
  );
}
