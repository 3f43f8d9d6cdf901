import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { List, Text } from '../../components';
import { groupByApprovalMonth, groupByProperty, type TaskSummary } from '../../domain/taskList';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useFormat } from '../../i18n';
import { spacing } from '../../theme';
import { TaskCard } from './TaskCard';

interface Heading {
  id: string;
  title: string;
}

interface TaskListProps {
  tasks: TaskSummary[];
  grouping: 'property' | 'approvalMonth';
  /** The list scrolls to its top when this changes. */
  scrollKey: string;
  header: ReactElement;
  footer: ReactElement | null;
  emptyState: ReactElement | null;
}

function renderItem({ item }: { item: Heading | TaskSummary }): ReactElement {
  return (
    <View style={styles.item}>
      {'title' in item ? (
        <Text variant="section" role="heading" style={styles.heading}>
          {item.title}
        </Text>
      ) : (
        <TaskCard task={item} />
      )}
    </View>
  );
}

export function TaskList({ tasks, grouping, scrollKey, ...slots }: TaskListProps): ReactElement {
  const format = useFormat();
  const syncNow = useSyncNow();
  const listRef = useRef<FlashListRef<Heading | TaskSummary>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  const isByProperty = grouping === 'property';
  const groups = isByProperty ? groupByProperty(tasks) : groupByApprovalMonth(tasks);
  const items = [...groups].flatMap(([id, group]) => [
    { id, title: isByProperty ? group.at(-1)!.propertyName : format.monthYear(id) },
    ...group,
  ]);
  return (
    <List
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => ('title' in item ? 'heading' : 'task')}
      renderItem={renderItem}
      ListHeaderComponent={slots.header}
      ListFooterComponent={slots.footer}
      ListFooterComponentStyle={styles.item}
      ListEmptyComponent={slots.emptyState}
      onRefresh={syncNow}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.md },
  heading: { paddingTop: spacing.xs },
});
