import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import { Button, Text, useToast } from '../../components';
import { useDraft } from '../../hooks/useDraft';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { RootScreenProps } from '../../navigation/types';
import { getReworkDraftKey } from '../../storage/drafts';
import { ReportDoneSheet } from './ReportDoneSheet';

type ScreenProps = RootScreenProps<'TaskDetail'>;

/** The foreman's footer. */
export function ReportAction({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { isReporting } = useRoute<ScreenProps['route']>().params;
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const hasDraft = Boolean(useDraft(getReworkDraftKey(task.id)).data);

  function leaveTask(): void {
    showToast({ message: t('report.saved'), tone: 'success' });
    navigation.goBack();
  }

  return (
    <>
      {hasDraft && (
        <Text variant="secondary" color="warning" align="center">
          {t('report.draft')}
        </Text>
      )}
      <Button
        label={t('report.action')}
        icon="check"
        onPress={guardWrite(() => navigation.setParams({ isReporting: true }))}
      />
      {isReporting && (
        <ReportDoneSheet
          task={task}
          onReported={leaveTask}
          onClose={() => navigation.setParams({ isReporting: false })}
        />
      )}
    </>
  );
}
