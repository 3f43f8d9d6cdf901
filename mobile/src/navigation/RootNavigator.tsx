import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { importScreens } from '../screens/import/routes';
import { insightsScreens } from '../screens/insights/routes';
import { PendingPhotoRecovery } from '../screens/inspection/PendingPhotoRecovery';
import { inspectionScreens } from '../screens/inspection/routes';
import { propertyScreens } from '../screens/properties/routes';
import { reportScreens } from '../screens/reports/routes';
import { scannerScreens } from '../screens/scanner/routes';
import { settingsScreens } from '../screens/settings/routes';
import { syncScreens } from '../screens/sync/routes';
import { TaskNotices } from '../screens/sync/TaskNotices';
import { taskScreens } from '../screens/tasks/routes';
import { teamScreens } from '../screens/team/routes';
import { templateScreens } from '../screens/templates/routes';
import { TabNavigator } from './TabNavigator';
import type { FeatureRoutes, RootScreenProps, RootStackParamList } from './types';
import { useSignedInLinks } from './useSignedInLinks';

type FeatureScreens = { [Name in keyof FeatureRoutes]: ComponentType<RootScreenProps<Name>> };

const featureScreens: FeatureScreens = {
  ...importScreens,
  ...insightsScreens,
  ...inspectionScreens,
  ...propertyScreens,
  ...reportScreens,
  ...scannerScreens,
  ...settingsScreens,
  ...syncScreens,
  ...taskScreens,
  ...teamScreens,
  ...templateScreens,
};

// `Object.entries` loses the pairing of name and props that `FeatureScreens` has checked.
const screenEntries = Object.entries(featureScreens) as [keyof FeatureRoutes, ComponentType][];

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Stays mounted at the bottom of the stack, so it also hosts what navigates from any screen. */
function TabsScreen(): ReactElement {
  useSignedInLinks();
  return (
    <>
      <TabNavigator />
      <TaskNotices />
      <PendingPhotoRecovery />
    </>
  );
}

/** The signed-in app: the role's tabs, and every feature's screens stacked above them. */
export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabsScreen} />
      <Stack.Group
        screenLayout={({ navigation, children }) => (
          <ErrorBoundary onLeave={navigation.goBack}>{children}</ErrorBoundary>
        )}
      >
        {screenEntries.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
