import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useIsNarrowWindow } from '../components/useIsNarrowWindow';
import { useMember } from '../hooks/useMember';
import { useTaskCounts } from '../hooks/useTaskCounts';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { PropertiesScreen } from '../screens/properties/PropertiesScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { SettingsTabScreen } from '../screens/settings/SettingsScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { fontFamily, typography, useAppTheme } from '../theme';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'primary' : 'textSecondary'} />,
  };
}

/** A tab that fails to render leaves the other tabs and the sync running. */
function renderTabLayout({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  return {
    headerShown: false,
    tabBarAllowFontScaling: false,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarBadgeStyle: {
      end: -8,
      color: colors.onAccent,
      fontFamily: fontFamily.semiBold,
      fontSize: 11,
    },
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { ...typography.caption, fontSize: isNarrow ? 10 : 12 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
  };
}

/** The badge counts what waits for this member: rework for a foreman, reviews for the others. */
function useTasksTabOptions(isForeman: boolean): BottomTabNavigationOptions {
  const { t } = useTranslation('common');
  const { rework, inReview } = useTaskCounts();
  const count = isForeman ? rework : inReview;
  const options = createTabOptions(t('tabs.tasks'), 'clipboard-check-outline');
  if (count === 0) return options;
  return {
    ...options,
    tabBarBadge: count,
    tabBarAccessibilityLabel: t('tabs.taskCount', { count }),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation('common');
  const isForeman = useMember().role === 'foreman';
  const screenOptions = useTabBarOptions();
  const tasksOptions = useTasksTabOptions(isForeman);
  const tasksTab = <Tab.Screen name="Tasks" component={TasksScreen} options={tasksOptions} />;
  if (isForeman) {
    return (
      <Tab.Navigator screenOptions={screenOptions} screenLayout={renderTabLayout}>
        {tasksTab}
        <Tab.Screen
          name="SettingsTab"
          component={SettingsTabScreen}
          options={createTabOptions(t('tabs.settings'), 'cog-outline')}
        />
      </Tab.Navigator>
    );
  }
  return (
    <Tab.Navigator screenOptions={screenOptions} screenLayout={renderTabLayout}>
      <Tab.Screen
        name="Overview"
        component={OverviewScreen}
        options={createTabOptions(t('tabs.overview'), 'view-dashboard-outline')}
      />
      <Tab.Screen
        name="Properties"
        component={PropertiesScreen}
        options={createTabOptions(t('tabs.properties'), 'office-building-outline')}
      />
      {tasksTab}
      <Tab.Screen
        name="Reports"
        component={ReportsScreen}
        options={createTabOptions(t('tabs.reports'), 'file-chart-outline')}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={createTabOptions(t('tabs.more'), 'dots-horizontal')}
      />
    </Tab.Navigator>
  );
}
