import { NavigationContainer } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { useNavigationTheme } from './useNavigationTheme';

/** The themed navigation container. It hosts the sheets, so that they cover the tab bar. */
export function NavigationRoot({
  children,
  ...props
}: ComponentProps<typeof NavigationContainer<ReactNavigation.RootParamList>>): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme} {...props}>
      <Portal.Host>{children}</Portal.Host>
    </NavigationContainer>
  );
}
