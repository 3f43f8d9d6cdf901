import { NavigationContainer } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { SheetHost } from '../components/SheetHost';
import { useNavigationTheme } from './useNavigationTheme';

/** The themed navigation container. It hosts the sheets, so that they cover the tab bar. */
export function NavigationRoot({
  children,
  ...props
}: ComponentProps<typeof NavigationContainer<ReactNavigation.RootParamList>>): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme} {...props}>
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
