import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useSyncEngine } from '../../hooks/useSyncEngine';
import type { TaskNotice } from '../../sync/taskNotices';

/** Announces new, returned and reported tasks that a pull brings in. */
export function TaskNotices(): null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const showToast = useToast();
  const { state } = useSyncEngine();

  const announceNotices = useEffectEvent((notices: TaskNotice[]) => {
    const latest = notices.at(-1);
    if (!latest) return;
    const { kind, task } = latest;
    const count = notices.filter((notice) => notice.kind === kind).length;
    const openTasks = (): void => {
      if (count === 1) navigation.navigate('TaskDetail', { taskId: task.id });
      else navigation.navigate('Tabs', { screen: 'Tasks' }, { pop: true });
    };
    showToast({
      message: t(`notice.${kind}`, { count, title: task.pointLabel }),
      action: { label: t('notice.show'), onPress: openTasks },
    });
  });

  useEffect(
    () =>
      state.subscribe(({ notices }, previous) => {
        if (notices !== previous.notices) announceNotices(notices);
      }),
    [state],
  );
  return null;
}
