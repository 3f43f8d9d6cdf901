import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconTile, ListRow, ProgressRing } from '../../components';
import { useSyncState } from '../../hooks/useSyncState';
import { useFormat } from '../../i18n';
import type { ChangeGroup } from '../../sync/outboxSummary';
import { describeChanges } from './describeChanges';

export function WaitingRow({ group }: { group: ChangeGroup }): ReactElement {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const percent = useSyncState(({ upload }) =>
    upload?.subjectId === group.subjectId ? Math.round(upload.fraction * 100) : null,
  );
  const isTask = group.changes.some((change) => 'taskId' in change);
  return (
    <ListRow
      title={group.subject.title}
      subtitle={describeChanges(t, group.changes)}
      leading={<IconTile icon={isTask ? 'broom' : 'clipboard-check-outline'} />}
      trailing={
        percent === null ? (
          <Icon name="clock-outline" size={22} color="warning" />
        ) : (
          <ProgressRing
            progress={percent / 100}
            label={format.number(percent)}
            size={44}
            accessibilityLabel={t('uploading', { percent })}
          />
        )
      }
    />
  );
}
