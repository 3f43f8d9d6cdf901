import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import { Button, Text, useToast } from '../../components';
import { usePhotoDraft } from '../../hooks/photos/usePhotoDraft';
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
  const editor = usePhotoDraft(getReworkDraftKey(task.id), {
    returnTo: { name: 'TaskDetail', params: { taskId: task.id, isReporting: true } },
  });

  function leaveTask(): void {
    showToast({ message: t('report.saved'), tone: 'success' });
    navigation.goBack();
  }

  return (
    <>
      {editor.hasDraft && (
        <Text variant="secondary" color="warning" align="center">
          {t('report.draft')}
        </Text>
      )}
      <Button
        label={t('report.action')}
        icon="camera-outline"
        onPress={guardWrite(() => navigation.setParams({ isReporting: true }))}
      />
      {isReporting && editor.draft && (
        <ReportDoneSheet
          task={task}
          draft={editor.draft}
          editor={editor}
          onReported={leaveTask}
          onClose={() => navigation.setParams({ isReporting: false })}
        />
      )}
    </>
  );
}
