import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import { Button, OptionSheet, Sheet, Text, type Option } from '../../components';
import { useReassignTask } from '../../hooks/tasks/useReassignTask';
import { useMember } from '../../hooks/useMember';
import { useMembers } from '../../hooks/useMembers';
import { useWriteGuard } from '../../hooks/useWriteGuard';

function NoForemenSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const isAdmin = useMember().role === 'admin';

  function openTeam(): void {
    onClose();
    navigation.navigate('Team');
  }

  return (
    <Sheet
      title={t('assign.action')}
      footer={isAdmin && <Button label={t('assign.openTeam')} onPress={openTeam} />}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('assign.noForemen')}</Text>
    </Sheet>
  );
}

/** The manager's footer of a task that awaits rework. */
export function AssignAction({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const guardWrite = useWriteGuard();
  const reassign = useReassignTask(task.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = (): void => setIsChoosing(false);
  const options = (useMembers().data ?? [])
    .filter((member) => member.role === 'foreman' && member.active)
    .map<Option<string | null>>(({ id, name }) => ({
      value: id,
      label: name,
      icon: 'account-hard-hat-outline',
    }));
  const isAssigned = task.foremanId !== null;
  if (isAssigned)
    options.push({ value: null, label: t('assign.nobody'), icon: 'account-off-outline' });
  return (
    <>
      <Button
        label={isAssigned ? t('assign.change') : t('assign.action')}
        icon="account-arrow-right-outline"
        variant={isAssigned ? 'outlined' : 'filled'}
        loading={reassign.isPending}
        onPress={guardWrite(() => setIsChoosing(true))}
      />
      {isChoosing && options.length === 0 && <NoForemenSheet onClose={closeSheet} />}
      {isChoosing && options.length > 0 && (
        <OptionSheet
          title={t('assign.action')}
          options={options}
          value={task.foremanId}
          onSelect={reassign.run}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
