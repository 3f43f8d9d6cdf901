import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ImportRoutes } from '../screens/import/routes';
import type { InsightsRoutes } from '../screens/insights/routes';
import type { InspectionRoutes } from '../screens/inspection/routes';
import type { PropertyRoutes } from '../screens/properties/routes';
import type { ReportRoutes } from '../screens/reports/routes';
import type { ScannerRoutes } from '../screens/scanner/routes';
import type { SettingsRoutes } from '../screens/settings/routes';
import type { SyncRoutes } from '../screens/sync/routes';
import type { TaskRoutes, TasksTabParams } from '../screens/tasks/routes';
import type { TeamRoutes } from '../screens/team/routes';
import type { TemplateRoutes } from '../screens/templates/routes';

export type TabParamList = {
  Overview: undefined;
  Properties: undefined;
  Tasks: TasksTabParams | undefined;
  Reports: undefined;
  More: undefined;
  SettingsTab: undefined;
};

export type FeatureRoutes = ImportRoutes &
  InsightsRoutes &
  InspectionRoutes &
  PropertyRoutes &
  ReportRoutes &
  ScannerRoutes &
  SettingsRoutes &
  SyncRoutes &
  TaskRoutes &
  TeamRoutes &
  TemplateRoutes;

export type RootStackParamList = FeatureRoutes & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
