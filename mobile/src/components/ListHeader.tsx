import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from './layout';

/** Spaces its children, any of which may render nothing, from each other and from the rows. */
export function ListHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column>
      {children}
      <View />
    </Column>
  );
}
