import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, type ReactElement, type Ref } from 'react';

import { spacing } from '../theme';
import { ScreenLayoutContext } from './Screen';
import type { PressHandler } from './useExclusivePress';
import { useRefreshControl } from './useRefreshControl';

export const IsInListContext = createContext(false);

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: PressHandler;
  /** Drops the top padding, which a leading `SectionHeader` brings itself. */
  startsWithHeading?: boolean;
}

/** The virtualized body of a `Screen`. */
export function List<Item>({
  onRefresh,
  startsWithHeading,
  ...props
}: ListProps<Item>): ReactElement {
  const { bottomInset } = useContext(ScreenLayoutContext);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <IsInListContext value>
      <FlashList
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Anchoring would scroll rows that a filter or a sync inserts at the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{
          paddingBottom: spacing.lg + bottomInset,
          paddingHorizontal: spacing.lg,
          paddingTop: startsWithHeading ? 0 : spacing.lg,
        }}
        {...props}
      />
    </IsInListContext>
  );
}
