import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { getGroupPosition, List, ListHeader, type MenuItem } from '../../../components';
import { ScreenLayoutContext } from '../../../components/Screen';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { spacing } from '../../../theme';
import { SortableRow } from './SortableRow';

/** Dragging needs every row mounted. A longer list is virtualized, and sorted by its row menus. */
const MAX_DRAGGABLE_COUNT = 100;

interface SortableListProps<Item> {
  items: Item[];
  header: ReactNode;
  getLabel: (item: Item) => string;
  /** Listed together with the actions that move the item. */
  getActions?: (item: Item) => MenuItem[];
  isSaving?: boolean;
  onReorder: (items: Item[]) => unknown;
}

/** The scrolling body of a `Screen`, with rows that move by drag, menu or screen reader action. */
export function SortableList<Item extends { id: string }>(
  props: SortableListProps<Item>,
): ReactElement {
  const { items, getLabel, getActions, isSaving = false, onReorder } = props;
  const { t } = useTranslation('properties');
  const { bottomInset } = useContext(ScreenLayoutContext);
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const guard = useWriteGuard();
  const isReadOnly = useIsReadOnly();
  const isDraggable = items.length <= MAX_DRAGGABLE_COUNT;

  function createMoveAction(
    item: Item,
    targetIndex: number,
  ): Pick<MenuItem, 'disabled' | 'onPress'> {
    return {
      disabled: isSaving || items[targetIndex] === undefined || items[targetIndex] === item,
      onPress: guard(() => {
        const reorderedItems = items.filter((other) => other !== item);
        reorderedItems.splice(targetIndex, 0, item);
        onReorder(reorderedItems);
        AccessibilityInfo.announceForAccessibility(
          t('sorting.position', { position: targetIndex + 1, total: items.length }),
        );
      }),
    };
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const itemActions = getActions?.(item) ?? [];
    const actions: MenuItem[] = [
      ...itemActions.filter((action) => !action.destructive),
      { label: t('sorting.moveUp'), icon: 'arrow-up', ...createMoveAction(item, index - 1) },
      { label: t('sorting.moveDown'), icon: 'arrow-down', ...createMoveAction(item, index + 1) },
      { label: t('sorting.moveToTop'), icon: 'arrow-collapse-up', ...createMoveAction(item, 0) },
      ...itemActions.filter((action) => action.destructive),
    ];
    return (
      <SortableRow
        label={getLabel(item)}
        number={index + 1}
        position={getGroupPosition(index, items.length)}
        actions={actions}
        hasHandle={isDraggable && !isReadOnly}
      />
    );
  }

  const header = <ListHeader>{props.header}</ListHeader>;
  const listProps = { data: items, renderItem, keyExtractor: (item: Item) => item.id };
  if (!isDraggable) return <List {...listProps} ListHeaderComponent={header} />;
  return (
    <Animated.ScrollView
      ref={scrollableRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: spacing.lg + bottomInset }}
    >
      {header}
      <Sortable.Grid
        {...listProps}
        customHandle
        activeItemScale={1}
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        inactiveItemOpacity={0.7}
        overDrag="vertical"
        scrollableRef={scrollableRef}
        sortEnabled={!isSaving}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) onReorder(data);
        }}
      />
    </Animated.ScrollView>
  );
}
